import type { AxiosAdapter, AxiosInstance, AxiosRequestConfig } from 'axios';
import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import { BadAnswer, Refused, Unreachable } from './errors';
import type { ServerClock } from './serverClock';

export interface TransportOptions {
  serverUrl(): string;
  clock: ServerClock;
  onReachable(isReachable: boolean): void;
  adapter?: AxiosAdapter;
}

export type Transport = ReturnType<typeof createTransport>;

export function parseReply(text: string): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    throw new BadAnswer('The reply was cut or malformed.');
  }
}

/** Sends one request and answers the reply's text, or throws `Refused` or `Unreachable`. */
export function createTransport(options: TransportOptions) {
  let http: AxiosInstance | undefined;

  async function send(request: AxiosRequestConfig) {
    // Loaded on first use, which keeps it off the start-up path.
    http ??= (await import('axios')).default.create({
      timeout: 10 * SECOND,
      responseType: 'text',
      transformRequest: [],
      transformResponse: [],
      validateStatus: null,
      ...(options.adapter && { adapter: options.adapter }),
    });
    return http.request<string>({ baseURL: options.serverUrl(), ...request });
  }

  return async (request: AxiosRequestConfig) => {
    const reply = await send(request).catch(() => null);
    const serverTime = Number(reply?.headers[SERVER_TIME_HEADER]);
    if (!reply || !serverTime || reply.status >= 500) {
      options.onReachable(false);
      throw serverTime ? new BadAnswer() : new Unreachable();
    }
    // A transfer that is given more time may end minutes after the server stamped it.
    if (!request.timeout) {
      options.clock.learn(serverTime);
    }
    options.onReachable(true);
    if (reply.status < 400) {
      return reply.data;
    }
    const body = parseReply(reply.data) as Partial<Refused> | undefined;
    throw body?.code
      ? new Refused(body.code, reply.status, body.message, body.details)
      : new BadAnswer();
  };
}
