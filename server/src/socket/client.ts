import type { WebSocket } from 'ws';
import type { ServerEvent } from '@congress/core/contract/events';
import { SOCKET_UNAUTHORIZED } from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import { openCongressIds, type Gate } from '../auth/gate';
import type { Bearer } from '../auth/tokens';

/** The close code for a fault of ours. The app reconnects and resends. */
export const SOCKET_SERVER_ERROR = 1011;

/** Clients ping more often than this. */
const SILENCE_LIMIT = 75 * SECOND;
// Past any of these a client is dropped. It catches up on reconnecting.
const MOST_BUFFERED_BYTES = 2 ** 20;
const MOST_HELD_BACK = 1000;
const MOST_UNANSWERED_PROBES = 100;

export const frameOf = (event: ServerEvent) =>
  Buffer.from(JSON.stringify(event));

/** One signed-in device's socket. It gets its frames in order, and a congress's only while its ticket holds. */
export class Client {
  private congressIds: string[] = [];
  /** What is to be sent once the tickets have been read. Null while they are known. */
  private heldBack: (() => void)[] | null = null;
  private accessReads = 0;
  private probes: { number: number; received(): void }[] = [];
  private probesSent = 0;
  private heardAt: number;

  constructor(
    readonly socket: WebSocket,
    readonly bearer: Bearer,
    private readonly now: () => number,
  ) {
    this.heardAt = now();
    socket
      .on('message', () => (this.heardAt = now()))
      .on('pong', answer => this.hearPong(Number(String(answer))));
  }

  /** Closes a socket whose token has run out, and says whether it is still open. */
  staysOpen() {
    if (this.bearer.expiresAt <= this.now()) {
      this.socket.close(SOCKET_UNAUTHORIZED);
    }
    return this.socket.readyState === this.socket.OPEN;
  }

  closeIfStale() {
    if (this.staysOpen() && this.now() - this.heardAt > SILENCE_LIMIT) {
      this.socket.terminate();
    }
  }

  mayBelongTo(congressId: string) {
    return this.heldBack !== null || this.congressIds.includes(congressId);
  }

  send(frame: Buffer, congressId?: string) {
    this.inTurn(() => {
      const mayKnow = !congressId || this.congressIds.includes(congressId);
      if (mayKnow && this.staysOpen()) {
        this.socket.send(frame, { binary: false });
        dropIfNotReading(this.socket);
      }
    });
  }

  /** Calls back once the device has received all that was sent so far. */
  whenReceived(received: () => void) {
    this.inTurn(() => {
      const number = ++this.probesSent;
      if (this.probes.push({ number, received }) > MOST_UNANSWERED_PROBES) {
        this.socket.terminate();
      } else {
        this.socket.ping(String(number));
      }
    });
  }

  /** Sends nothing until it knows which tickets hold now. */
  async readAccess(gate: Gate) {
    const own = ++this.accessReads;
    const heldBack = (this.heldBack ??= []);
    const memberships = await gate
      .membershipsOf(this.bearer.userId)
      .catch(() => this.socket.close(SOCKET_SERVER_ERROR));
    if (own !== this.accessReads) {
      return;
    }
    if (!memberships) {
      this.socket.close(SOCKET_UNAUTHORIZED);
    }
    this.congressIds = openCongressIds(memberships || []);
    this.heldBack = null;
    heldBack.forEach(send => send());
  }

  private inTurn(send: () => void) {
    if (!this.heldBack) {
      send();
    } else if (this.heldBack.push(send) > MOST_HELD_BACK) {
      this.socket.terminate();
    }
  }

  /** A pong may skip earlier pings, and so answers those too. */
  private hearPong(number: number) {
    while (this.probes[0] && this.probes[0].number <= number) {
      this.probes.shift()?.received();
    }
  }
}

export function dropIfNotReading(socket: WebSocket) {
  if (socket.bufferedAmount > MOST_BUFFERED_BYTES) {
    socket.terminate();
  }
}
