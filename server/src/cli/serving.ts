import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { InvalidArgumentError, Option } from 'commander';
import { WEB_APP_PATH } from '@congress/core/contract/paths';
import type { Context } from '../context';

export const LOOPBACK = '127.0.0.1';
const ON_LOCALHOST = [LOOPBACK, '::1', '0.0.0.0', '::'];

interface Addresses {
  listening: string;
  /** Where users open the web app. */
  app: string;
}

/** The package holds the web build beside its bundled code; a checkout has it in the app's folder. */
const WEB_ROOT = fileURLToPath(
  new URL(
    import.meta.url.endsWith('.ts') ? '../../../app/dist' : 'web',
    import.meta.url,
  ),
);

export const portOption = () =>
  new Option('--port <number>', 'the port to listen on; 0 takes a free one')
    .default(3000)
    .argParser(value => {
      if (!/^\d+$/.test(value) || Number(value) > 65_535) {
        throw new InvalidArgumentError('A port is a number from 0 to 65535.');
      }
      return Number(value);
    });

/** Serves until Ctrl+C or SIGTERM, then lets the requests under way finish. */
export async function serveUntilStopped(
  context: Context,
  { port, host }: { port: number; host: string },
  onListening: (addresses: Addresses) => Promise<void> | void,
) {
  const { startServer } = await import('../http/server');
  const hasWebApp = existsSync(join(WEB_ROOT, 'index.html'));
  const server = await startServer(context, {
    port,
    host,
    webRoot: hasWebApp ? WEB_ROOT : undefined,
  });
  // Listening for good, since npm passes Ctrl+C on and so it arrives twice.
  const stopping = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => stopping.abort());
  }
  const stopped = once(stopping.signal, 'abort');
  try {
    if (!hasWebApp) {
      context.print(
        'The web app isn\'t built, so only the API is served. "npm run build" builds it.',
      );
    }
    const originAt = (name: string) =>
      `http://${isIPv6(name) ? `[${name}]` : name}:${server.port}`;
    // Passkeys can't be bound to an IP address.
    const forUsers = originAt(ON_LOCALHOST.includes(host) ? 'localhost' : host);
    await onListening({
      listening: originAt(host),
      app: new URL(WEB_APP_PATH, context.settings.PUBLIC_URL ?? forUsers).href,
    });
    await stopped;
  } finally {
    await server.close();
  }
}
