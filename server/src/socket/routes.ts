import { SOCKET_PATH, SOCKET_PROTOCOL } from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import { bearerTokenIn } from '../auth/tokens';
import type { Feature } from '../http/feature';

export const socketFeature: Feature = ({ fastify, hub, every }) => {
  fastify.get(SOCKET_PATH, { websocket: true }, (socket, { headers }) => {
    const offered = headers['sec-websocket-protocol']
      ?.split(/\s*,\s*/)
      .find(protocol => protocol !== SOCKET_PROTOCOL);
    hub.accept(socket, offered ?? bearerTokenIn(headers));
  });

  hub.on('ping', (_event, { reply }) => reply({ type: 'pong' }));

  every(5 * SECOND, 'Closing stale sockets', async () => hub.closeStale());
};
