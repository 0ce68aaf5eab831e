import {
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  SOCKET_UNAUTHORIZED,
} from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import type { Feature } from '../http/feature';

/** Clients ping more often than this. */
const SILENCE_LIMIT = 75 * SECOND;

export const socketFeature: Feature = ({ fastify, hub, context, every }) => {
  fastify.get(SOCKET_PATH, { websocket: true }, (socket, { headers }) => {
    const offered = headers['sec-websocket-protocol']
      ?.split(/\s*,\s*/)
      .find(protocol => protocol !== SOCKET_PROTOCOL);
    hub.accept(
      socket,
      offered ?? headers.authorization?.replace(/^Bearer /i, ''),
    );
  });

  hub.on('ping', (_event, { reply }) => reply({ type: 'pong' }));

  every(5 * SECOND, 'Closing stale sockets', async () => {
    const now = context.now();
    for (const { socket, expiresAt, heardAt } of hub.clients()) {
      if (expiresAt <= now) {
        socket.close(SOCKET_UNAUTHORIZED);
      } else if (now - heardAt > SILENCE_LIMIT) {
        socket.terminate();
      }
    }
  });
};
