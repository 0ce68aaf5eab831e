/** A route's path with its parameters filled in. */
export const fillPath = (path: string, params: Record<string, string> = {}) =>
  path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );

/** Where the web app and its links live. */
export const WEB_APP_PATH = '/app/';

/** Every API reply carries the server's clock here, in milliseconds; a captive portal's doesn't. */
export const SERVER_TIME_HEADER = 'x-server-time';

export const SOCKET_PATH = '/ws';
/** The handshake offers this subprotocol and the access token as a second one. */
export const SOCKET_PROTOCOL = 'congress.v1';
/** The close code for a missing, wrong or expired token. */
export const SOCKET_UNAUTHORIZED = 4401;
