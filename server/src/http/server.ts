import type { AddressInfo } from 'node:net';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  SERVER_TIME_HEADER,
  SOCKET_PROTOCOL,
} from '@congress/core/contract/paths';
import { LIMITS } from '@congress/core/limits';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { createGate } from '../auth/gate';
import type { Context } from '../context';
import { createMailer } from '../mail/mailer';
import { Refusal } from '../refusal';
import { createHub } from '../socket/hub';
import { createBackground } from './background';
import { readBodies } from './bodies';
import { answerError } from './errors';
import { FEATURES } from './features';
import { createRouter } from './router';
import { checkSchemas } from './schemas';
import { serveWebApp } from './webApp';

/** How long requests under way may take to finish at shutdown. */
const SHUTDOWN_GRACE_MS = 3000;
/** A whole venue connects at once after a change. Those who don't fit in this queue wait for seconds. */
const CONNECTIONS_WAITING = 65_535;

export function createFastify({ settings }: Context) {
  return Fastify({
    logger: {
      level: settings.LOG_LEVEL,
      serializers: {
        req: ({ method, routeOptions }) => ({ method, url: routeOptions.url }),
      },
    },
    frameworkErrors: answerError,
    bodyLimit: LIMITS.jsonBodyBytes,
    // These end a transfer that has stalled, and an upload that only trickles.
    connectionTimeout: 3 * MINUTE,
    requestTimeout: HOUR,
    trustProxy: settings.TRUST_PROXY.length > 0 && settings.TRUST_PROXY,
  });
}

export async function addApi(fastify: FastifyInstance, context: Context) {
  readBodies(fastify);
  checkSchemas(fastify);
  fastify.setErrorHandler(answerError);
  fastify.setNotFoundHandler(() => {
    throw new Refusal('not_found', 'There is no such route.');
  });
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply
      .header(SERVER_TIME_HEADER, context.now())
      .header('cache-control', 'no-store')
      .header('x-content-type-options', 'nosniff');
    done();
  });
  await fastify.register(websocket, {
    // ws has closed the socket by then, and a client's broken frame is no fault of ours.
    errorHandler: () => {},
    options: {
      // One frame a turn of the event loop, so that a flood on one socket can't hold the others up.
      allowSynchronousEvents: false,
      maxPayload: LIMITS.socketFrameBytes,
      handleProtocols: offered =>
        offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
    },
  });

  const background = createBackground(fastify.log);
  fastify.addHook('onClose', background.stop);
  const gate = createGate(context);
  const { route, unserved } = createRouter(fastify, gate);
  const kit = {
    ...background,
    context,
    fastify,
    gate,
    route,
    hub: createHub(context, gate, background),
    mailer: createMailer(context.settings),
  };
  route('health', async () => ({ status: 'ok' }));
  FEATURES.forEach(feature => feature(kit));
  if (unserved.size > 0) {
    throw new Error(
      `The contract has routes with no handler: ${[...unserved].join(', ')}.`,
    );
  }
}

function explainListenError(
  error: NodeJS.ErrnoException,
  host: string,
  port: number,
) {
  const causes: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use by another program. Choose another with --port.`,
    EACCES: `This user may not listen on port ${port}. Choose another with --port.`,
    EADDRNOTAVAIL: `${host} isn't an address of this machine. Choose another with --host.`,
    ENOTFOUND: `The host name ${host} is unknown. Choose another with --host.`,
  };
  const cause = causes[error.code ?? ''];
  return cause ? new Refusal('invalid', cause) : error;
}

export interface ServerOptions {
  port: number;
  host?: string;
  /** The folder of the app's web build. */
  webRoot?: string;
}

export async function startServer(
  context: Context,
  { port, host = '127.0.0.1', webRoot }: ServerOptions,
) {
  const fastify = createFastify(context);
  await addApi(fastify, context);
  if (webRoot) {
    await serveWebApp(fastify, webRoot);
  }
  await fastify
    .listen({ port, host, backlog: CONNECTIONS_WAITING })
    .catch(async (error: NodeJS.ErrnoException) => {
      await fastify.close();
      throw explainListenError(error, host, port);
    });
  return {
    port: (fastify.server.address() as AddressInfo).port,
    async close() {
      const cutOff = setTimeout(() => {
        fastify.server.closeAllConnections();
        fastify.websocketServer.clients.forEach(socket => socket.terminate());
      }, SHUTDOWN_GRACE_MS);
      await fastify.close();
      clearTimeout(cutOff);
    },
  };
}
