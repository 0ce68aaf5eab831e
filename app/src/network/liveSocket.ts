import type { ClientEvent, ServerEvent } from '@congress/core/contract/events';
import {
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  SOCKET_UNAUTHORIZED,
} from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import type { Connection, OpenSocket } from '../shared/services/socket/types';
import { Refused, Unreachable } from './errors';
import type { Session } from './session';

const PING_EVERY = 25 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;
const LONGEST_BACKOFF = 30 * SECOND;

interface LiveSocketOptions {
  openSocket: OpenSocket;
  session: Session;
  serverUrl(): string;
  onEvent(event: ServerEvent): void;
}

export type LiveSocket = ReturnType<typeof createLiveSocket>;
type Timer = ReturnType<typeof setTimeout> | undefined;

/** The app's one socket, with a heartbeat, and backoff between attempts. */
export function createLiveSocket(options: LiveSocketOptions) {
  /** Each hears every event, and null when the connection is lost. */
  const waiters = new Set<(event: ServerEvent | null) => void>();
  let connection: Connection | undefined;
  let attempt = 0;
  let failures = 0;
  let isReady = false;
  let isWanted = false;
  let rejectedToken: string | undefined;
  let nextStep: Timer;
  let deadline: Timer;

  function drop() {
    attempt++;
    isReady = false;
    clearTimeout(nextStep);
    clearTimeout(deadline);
    connection?.close();
    connection = undefined;
    waiters.forEach(waiter => waiter(null));
  }

  function retry() {
    drop();
    const backoff = Math.min(LONGEST_BACKOFF, SECOND * 2 ** failures++);
    nextStep = setTimeout(connect, backoff * (0.5 + Math.random() / 2));
  }

  function expectAnswer() {
    clearTimeout(deadline);
    deadline = setTimeout(retry, ANSWER_WITHIN);
  }

  function send(event: ClientEvent) {
    if (isReady) {
      connection?.send(JSON.stringify(event));
    }
    return isReady;
  }

  function ping() {
    expectAnswer();
    send({ type: 'ping' });
  }

  function hear(event: ServerEvent) {
    if (event.type === 'ready' || event.type === 'pong') {
      clearTimeout(deadline);
      isReady = true;
      failures = 0;
      clearTimeout(nextStep);
      nextStep = setTimeout(ping, PING_EVERY);
    }
    waiters.forEach(waiter => waiter(event));
    options.onEvent(event);
  }

  async function connect() {
    drop();
    const own = attempt;
    const isCurrent = () => own === attempt;
    try {
      const token = await options.session.accessToken(rejectedToken);
      if (!isCurrent()) {
        return;
      }
      expectAnswer();
      connection = options.openSocket(
        options.serverUrl().replace(/^http/i, 'ws') + SOCKET_PATH,
        [SOCKET_PROTOCOL, token],
        {
          onFrame: frame => isCurrent() && hear(JSON.parse(frame)),
          onClose(code) {
            if (isCurrent()) {
              rejectedToken = code === SOCKET_UNAUTHORIZED ? token : undefined;
              retry();
            }
          },
        },
      );
    } catch {
      if (isCurrent()) {
        retry();
      }
    }
  }

  return {
    send,
    isReady: () => isReady,
    start() {
      isWanted = true;
      void connect();
    },
    stop() {
      isWanted = false;
      drop();
    },
    /** Skips the backoff, or checks a connection that a suspension may have killed. */
    wake() {
      if (isReady) {
        ping();
      } else if (isWanted && !connection) {
        void connect();
      }
    },
    /** Sends an event, and answers the server's event that carries the same `clientId`. */
    request: (event: ClientEvent & { clientId: string }) =>
      new Promise<ServerEvent>((resolve, reject) => {
        if (!send(event)) {
          throw new Unreachable();
        }
        const timeout = setTimeout(retry, ANSWER_WITHIN);
        waiters.add(function waiter(answer) {
          if (
            answer &&
            !('clientId' in answer && answer.clientId === event.clientId)
          ) {
            return;
          }
          clearTimeout(timeout);
          waiters.delete(waiter);
          if (!answer) {
            reject(new Unreachable());
          } else if (answer.type === 'refused') {
            reject(new Refused(answer.code, 400, answer.message));
          } else {
            resolve(answer);
          }
        });
      }),
  };
}
