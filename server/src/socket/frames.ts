import type { WebSocket } from 'ws';
import {
  clientEvent,
  type ClientEvent,
  type ServerEvent,
} from '@congress/core/contract/events';
import { Refusal } from '../refusal';
import { frameOf, SOCKET_SERVER_ERROR, type Client } from './client';

export type Handler<Type extends ClientEvent['type'] = ClientEvent['type']> = (
  event: Extract<ClientEvent, { type: Type }>,
  caller: { userId: string; reply(event: ServerEvent): void },
) => Promise<void> | void;

/** With this many frames waiting, the socket isn't read, so the rest stay with their sender. */
const MOST_WAITING = 16;

/** Hands a socket's frames over one at a time, in order. `handle` never rejects. */
export function readInOrder(
  socket: WebSocket,
  handle: (frame: string) => Promise<void>,
) {
  let queue = Promise.resolve();
  let waiting = 0;
  socket.on('message', frame => {
    if (++waiting === MOST_WAITING) {
      socket.pause();
    }
    queue = queue.then(async () => {
      await handle(String(frame));
      if (--waiting === 0 && socket.isPaused) {
        socket.resume();
      }
    });
  });
}

function parseJson(frame: string): unknown {
  try {
    return JSON.parse(frame);
  } catch {
    return null;
  }
}

function eventIn(sent: unknown) {
  const { data, error } = clientEvent.safeParse(sent);
  if (error) {
    throw new Refusal(
      'invalid',
      error.issues
        .map(issue => `${issue.path.join('.')}: ${issue.message}`)
        .join('; '),
    );
  }
  return data;
}

/** Runs a frame's handler. A refusal is answered; any other failure closes the socket. */
export async function handleFrame(
  client: Client,
  frame: string,
  handlers: Map<string, Handler>,
) {
  if (!client.staysOpen()) {
    return;
  }
  const reply = (event: ServerEvent) => client.send(frameOf(event));
  const sent = parseJson(frame);
  try {
    const event = eventIn(sent);
    const { userId } = client.bearer;
    await handlers.get(event.type)?.(event, { userId, reply });
  } catch (error) {
    if (!(error instanceof Refusal)) {
      // Later frames must not overtake this one; the client resends them all in order.
      client.socket.close(SOCKET_SERVER_ERROR);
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
