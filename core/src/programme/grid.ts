import { compareText, groupBy } from '../collections';
import { naturalKey } from '../text/naturalKey';
import { HOUR, wallClock } from '../time/zone';
import type { Instant, Session } from './model';
import { roomNameOf, type Programme, type Span } from './programme';

export interface GridBlock extends Span {
  session: Session;
  /** Counted across all rooms. */
  lane: number;
}

/** Lays out sessions, given in time order, by room and time. No block is shorter than `shortest`, and none covers another. */
export function layOutGrid(
  programme: Programme,
  sessions: readonly Session[],
  shortest: number,
) {
  const rooms = [...groupBy(sessions, one => roomNameOf(programme, one))].sort(
    ([a], [b]) =>
      Number(a === null) - Number(b === null) ||
      compareText(naturalKey(a ?? ''), naturalKey(b ?? '')),
  );
  const blocks: GridBlock[] = [];
  /** Each lane's room. A room has several where its sessions overlap. */
  const lanes: (string | null)[] = [];
  for (const [room, inRoom] of rooms) {
    const freeFrom: Instant[] = [];
    for (const session of inRoom) {
      const { startsAt } = session;
      const endsAt = Math.max(session.endsAt, startsAt + shortest);
      const free = freeFrom.findIndex(time => time <= startsAt);
      const lane = free < 0 ? freeFrom.length : free;
      freeFrom[lane] = endsAt;
      blocks.push({ session, startsAt, endsAt, lane: lanes.length + lane });
    }
    lanes.push(...freeFrom.map(() => room));
  }

  const first = sessions[0]?.startsAt ?? 0;
  const startsAt = first - (wallClock(first, programme.zone) % HOUR);
  const last = blocks.reduce((end, one) => Math.max(end, one.endsAt), first);
  const hours = Array.from(
    { length: Math.ceil((last - startsAt) / HOUR) },
    (_, hour) => startsAt + hour * HOUR,
  );
  return { blocks, lanes, startsAt, hours };
}
