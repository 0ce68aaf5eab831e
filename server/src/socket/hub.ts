import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { WebSocket } from 'ws';
import type { ClientEvent, ServerEvent } from '@congress/core/contract/events';
import { SOCKET_UNAUTHORIZED } from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import type { Gate } from '../auth/gate';
import type { Context } from '../context';
import type { Background } from '../http/background';
import { Refusal } from '../refusal';
import {
  Client,
  dropIfNotReading,
  frameOf,
  SOCKET_SERVER_ERROR,
} from './client';
import { handleFrame, readInOrder, type Handler } from './frames';
import { inWaves } from './waves';

export type Hub = ReturnType<typeof createHub>;

/** One more takes the place of the oldest. */
export const MOST_SOCKETS_A_USER = 20;
export const SENDS_A_TURN = 500;
/** A device syncs when it hears of a new programme. Told all at once, most of a large congress would time out. */
const SYNC_WAVES = { size: 500, pauseMs: SECOND };

/** This process's open sockets: who gets which event, and who handles theirs. */
export function createHub(
  context: Context,
  gate: Gate,
  { inBackground }: Background,
) {
  const clients = new Set<Client>();
  const byUser = new Map<string, Client[]>();
  const handlers = new Map<string, Handler>();
  const clientsOf = (userId: string) => byUser.get(userId) ?? [];
  const inSyncWaves = inWaves<Client>(SYNC_WAVES, { inBackground });
  let broadcasts = Promise.resolve();

  function add(client: Client) {
    const { userId } = client.bearer;
    clientsOf(userId).at(-MOST_SOCKETS_A_USER)?.socket.terminate();
    clients.add(client);
    byUser.set(userId, [...clientsOf(userId), client]);
    client.socket.once('close', () => {
      clients.delete(client);
      const others = clientsOf(userId).filter(each => each !== client);
      if (others.length > 0) {
        byUser.set(userId, others);
      } else {
        byUser.delete(userId);
      }
    });
  }

  /** Chat and requests go on while thousands are being told. */
  async function broadcast(frame: Buffer, congressId: string) {
    let count = 0;
    for (const client of clients) {
      client.send(frame, congressId);
      if (++count % SENDS_A_TURN === 0) {
        await letOthersRun();
      }
    }
  }

  function tellCongress(congressId: string, event: ServerEvent) {
    const frame = frameOf(event);
    if (event.type === 'programme.changed') {
      inSyncWaves(
        [...clients].filter(client => client.mayBelongTo(congressId)),
        congressId,
        client => client.send(frame, congressId),
      );
    } else {
      broadcasts = broadcasts.then(() =>
        inBackground('Sending an event', () => broadcast(frame, congressId)),
      );
    }
  }

  function tellUser(userId: string, event: ServerEvent) {
    const congressId = 'congressId' in event ? event.congressId : undefined;
    for (const client of clientsOf(userId)) {
      client.send(frameOf(event), congressId);
      if (event.type === 'access.changed') {
        void client.readAccess(gate);
      }
    }
  }

  context.events.subscribe(({ audience, event }) =>
    'userId' in audience
      ? tellUser(audience.userId, event)
      : tellCongress(audience.congressId, event),
  );

  async function admit(socket: WebSocket, token: string | undefined) {
    const bearer = await gate.identify(token).catch((error: unknown) => {
      socket.close(
        error instanceof Refusal ? SOCKET_UNAUTHORIZED : SOCKET_SERVER_ERROR,
      );
    });
    if (!bearer || socket.readyState !== socket.OPEN) {
      return null;
    }
    const client = new Client(socket, bearer, context.now);
    add(client);
    void client.readAccess(gate);
    client.send(frameOf({ type: 'ready' }));
    return client;
  }

  return {
    accept(socket: WebSocket, token: string | undefined) {
      const admitted = admit(socket, token);
      // ws answers these by itself, and the answers could pile up unread.
      socket.on('ping', () => dropIfNotReading(socket));
      readInOrder(socket, async frame => {
        const client = await admitted;
        if (client) {
          await inBackground('A socket event', () =>
            handleFrame(client, frame, handlers),
          );
        }
      });
    },
    on<Type extends ClientEvent['type']>(type: Type, handler: Handler<Type>) {
      handlers.set(type, handler as unknown as Handler);
    },
    /**
     * Calls back if one of the user's sockets here has received all that was sent so far.
     * An open socket alone proves nothing: a suspended phone's looks open for a minute.
     */
    whenReceived(userId: string, received: () => void) {
      clientsOf(userId).forEach(client => client.whenReceived(received));
    },
    closeStale() {
      clients.forEach(client => client.closeIfStale());
    },
  };
}
