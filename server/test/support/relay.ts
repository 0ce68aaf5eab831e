import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

type Mode = 'up' | 'down' | 'silent';

/** Stands between a server and a service of the test's own, so that the service can go away and come back. */
export async function startRelay(port: number, host = '127.0.0.1') {
  const sockets = new Set<Socket>();
  let mode: Mode = 'up';
  const keep = (socket: Socket) => {
    sockets.add(socket.setNoDelay());
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };
  const relay = createServer(client => {
    keep(client);
    if (mode === 'down') {
      client.resetAndDestroy();
    } else if (mode === 'up') {
      const service = keep(connect(port, host));
      client.on('close', () => service.destroy()).pipe(service);
      service.on('close', () => client.destroy()).pipe(client);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  /** Cuts every open connection. A `silent` service accepts new ones and never answers. */
  function turn(next: Mode) {
    mode = next;
    sockets.forEach(socket => socket.destroy());
  }
  return {
    port: (relay.address() as AddressInfo).port,
    openSockets: () => sockets.size,
    turn,
    close() {
      turn('down');
      relay.close();
    },
  };
}
