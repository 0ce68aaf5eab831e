import type { WebSocket } from 'ws';
import {
  clientEvent,
  type ClientEvent,
  type ServerEvent,
} from '@congress/core/contract/events';
import { SOCKET_UNAUTHORIZED } from '@congress/core/contract/paths';
import type { Gate } from '../auth/gate';
import type { Bearer } from '../auth/tokens';
import type { Context } from '../context';
import type { Background } from '../http/background';
import { Refusal } from '../refusal';

export interface Client extends Bearer {
  socket: WebSocket;
  congressIds: string[];
  /** Set while `congressIds` is being read again. */
  readingAccess?: Promise<void>;
  heardAt: number;
}

type Handler<Type extends ClientEvent['type']> = (
  event: Extract<ClientEvent, { type: Type }>,
  caller: { userId: string; reply(event: ServerEvent): void },
) => Promise<void> | void;

export type Hub = ReturnType<typeof createHub>;

/** A client that reads this little of what we send is dropped; it catches up on reconnecting. */
const MOST_BUFFERED_BYTES = 2 ** 20;
const MOST_WAITING_FRAMES = 1000;

const frameOf = (event: ServerEvent) => Buffer.from(JSON.stringify(event));

function parseFrame(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    return null;
  }
}

/** This process's open sockets: who gets which event, and who handles theirs. */
export function createHub(
  context: Context,
  gate: Gate,
  { inBackground }: Background,
) {
  const byUser = new Map<string, Set<Client>>();
  const handlers = new Map<string, Handler<ClientEvent['type']>>();
  let probes = 0;
  const clients = () => [...byUser.values()].flatMap(devices => [...devices]);
  const clientsOf = (userId: string) => byUser.get(userId) ?? [];

  function send({ socket, expiresAt }: Client, frame: Buffer) {
    if (expiresAt <= context.now()) {
      socket.close(SOCKET_UNAUTHORIZED);
    } else if (socket.bufferedAmount > MOST_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(frame, { binary: false });
    }
  }

  function readAccess(client: Client) {
    const reading = Promise.resolve(client.readingAccess)
      .then(() => gate.membershipsOf(client.userId))
      .then(memberships => {
        client.congressIds = (memberships ?? [])
          .filter(each => each.status !== 'revoked')
          .map(each => each.congressId);
        if (!memberships) {
          client.socket.close(SOCKET_UNAUTHORIZED);
        }
      })
      .catch(() => client.socket.terminate())
      .finally(() => {
        if (client.readingAccess === reading) {
          client.readingAccess = undefined;
        }
      });
    client.readingAccess = reading;
    return reading;
  }

  /** An event about a congress waits until we know whether the client's ticket still holds. */
  function deliver(client: Client, frame: Buffer, congressId?: string) {
    if (congressId && client.readingAccess) {
      void client.readingAccess.then(() => deliver(client, frame, congressId));
    } else if (!congressId || client.congressIds.includes(congressId)) {
      send(client, frame);
    }
  }

  context.events.subscribe(({ audience, event }) => {
    const receivers =
      'userId' in audience ? clientsOf(audience.userId) : clients();
    const { congressId } = { congressId: undefined, ...event, ...audience };
    const frame = frameOf(event);
    for (const client of receivers) {
      deliver(client, frame, congressId);
      if (event.type === 'access.changed') {
        void readAccess(client);
      }
    }
  });

  async function handle(client: Client, frame: string) {
    const reply = (event: ServerEvent) => send(client, frameOf(event));
    if (client.expiresAt <= context.now()) {
      client.socket.close(SOCKET_UNAUTHORIZED);
    }
    if (client.socket.readyState !== client.socket.OPEN) {
      return;
    }
    const sent = parseFrame(frame);
    try {
      const { data: event, error } = clientEvent.safeParse(sent);
      if (error) {
        throw new Refusal(
          'invalid',
          error.issues
            .map(issue => `${issue.path.join('.')}: ${issue.message}`)
            .join('; '),
        );
      }
      await handlers.get(event.type)?.(event, { userId: client.userId, reply });
    } catch (error) {
      if (!(error instanceof Refusal)) {
        // Later frames must not overtake this one; the client resends them all in order.
        client.socket.close(1011);
        throw error;
      }
      const clientId = (sent as { clientId?: unknown } | null)?.clientId;
      reply({
        type: 'refused',
        code: error.code,
        message: error.message,
        ...(typeof clientId === 'string' && { clientId }),
      });
    }
  }

  async function admit(socket: WebSocket, token: string | undefined) {
    const bearer = await gate.identify(token).catch((error: unknown) => {
      socket.close(error instanceof Refusal ? SOCKET_UNAUTHORIZED : 1011);
    });
    if (!bearer || socket.readyState !== socket.OPEN) {
      return null;
    }
    const client: Client = {
      ...bearer,
      socket,
      congressIds: [],
      heardAt: context.now(),
    };
    const devices = byUser.get(client.userId) ?? new Set();
    byUser.set(client.userId, devices.add(client));
    socket.once(
      'close',
      () =>
        devices.delete(client) &&
        devices.size === 0 &&
        byUser.delete(client.userId),
    );
    await readAccess(client);
    send(client, frameOf({ type: 'ready' }));
    return client;
  }

  return {
    clients,
    /**
     * Calls back if one of the user's sockets here has received all that was sent so far.
     * An open socket alone proves nothing: a suspended phone's looks open for a minute.
     */
    whenReceived(userId: string, received: () => void) {
      for (const { socket } of clientsOf(userId)) {
        const probe = ++probes;
        socket.on('pong', function onPong(answer) {
          if (Number(String(answer)) >= probe) {
            socket.off('pong', onPong);
            received();
          }
        });
        socket.setMaxListeners(0).ping(String(probe));
      }
    },
    on<Type extends ClientEvent['type']>(type: Type, handler: Handler<Type>) {
      handlers.set(type, handler as unknown as Handler<ClientEvent['type']>);
    },
    /** A socket's frames are handled one at a time, in order. */
    accept(socket: WebSocket, token: string | undefined) {
      const admitted = admit(socket, token).catch(() => socket.close(1011));
      let queue: Promise<unknown> = admitted;
      let waiting = 0;
      socket.on('message', frame => {
        if (++waiting > MOST_WAITING_FRAMES) {
          socket.terminate();
          return;
        }
        queue = queue.then(async () => {
          const client = await admitted;
          if (client) {
            client.heardAt = context.now();
            await inBackground('A socket event', () =>
              handle(client, String(frame)),
            );
          }
          waiting--;
        });
      });
    },
  };
}
