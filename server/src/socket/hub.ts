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
  const clients = () => [...byUser.values()].flatMap(devices => [...devices]);

  function send({ socket, expiresAt }: Client, frame: string) {
    if (expiresAt <= context.now()) {
      socket.close(SOCKET_UNAUTHORIZED);
    } else if (socket.bufferedAmount > MOST_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(frame);
    }
  }

  async function readAccess(client: Client) {
    client.congressIds = [];
    const memberships = await gate.membershipsOf(client.userId);
    if (!memberships) {
      client.socket.close(SOCKET_UNAUTHORIZED);
      return;
    }
    client.congressIds = memberships
      .filter(each => each.status !== 'revoked')
      .map(each => each.congressId);
  }

  context.events.subscribe(({ audience, event }) => {
    const frame = JSON.stringify(event);
    const receivers =
      'userId' in audience
        ? (byUser.get(audience.userId) ?? [])
        : clients().filter(client =>
            client.congressIds.includes(audience.congressId),
          );
    for (const client of receivers) {
      send(client, frame);
      if (event.type === 'access.changed') {
        readAccess(client).catch(() => client.socket.terminate());
      }
    }
  });

  async function handle(client: Client, frame: string) {
    const reply = (event: ServerEvent) => send(client, JSON.stringify(event));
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
    send(client, JSON.stringify({ type: 'ready' } satisfies ServerEvent));
    return client;
  }

  return {
    clients,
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
