import { groupBy } from '@congress/core/collections';

import { HOUR, MINUTE } from '@congress/core/time/zone';
import { titleKey } from '../tidy';
import type { SheetRow } from './rows';
import type { Slot } from './slots';

export interface ScheduledRow extends SheetRow {
  slot: Slot & { endsAt: number };
  /** Whether `slot` may be the talk's own time. If not, it is the session's. */
  mayBeTalkTime: boolean;
}

/** The rows of one session. */
export interface Group {
  rows: ScheduledRow[];
  startsAt: number;
  endsAt: number;
}

const NAMING = ['id', 'code', 'session', 'room'] as const;

/** Several talks that share a slot this long are a session of their own. */
const SHORTEST_BLOCK = 45 * MINUTE;
/** Timed talks under one title are one session across a break up to this long. */
const LONGEST_BREAK = 2 * HOUR;

export const hasOwnTime = (
  { slot }: ScheduledRow,
  { startsAt, endsAt }: Group,
) => slot.startsAt !== startsAt || slot.endsAt !== endsAt;

function isBlock({ rows, startsAt, endsAt }: Group) {
  const talks = rows.filter(row => row.cells.talk).length;
  return talks === 0 || (talks > 1 && endsAt - startsAt >= SHORTEST_BLOCK);
}

/** Whether `next` holds more of a session's timed talks, or is another session of the same name. */
function belongsTo(session: Group, last: Group, next: Group) {
  const [lastRow, nextRow] = [last.rows[0], next.rows[0]];
  if (
    !lastRow?.mayBeTalkTime ||
    !nextRow?.mayBeTalkTime ||
    lastRow.cells.talk === nextRow.cells.talk
  ) {
    return false;
  }
  const blocks = Number(isBlock(last)) + Number(isBlock(next));
  const gap = next.startsAt - session.endsAt;
  return blocks === 0
    ? gap <= LONGEST_BREAK
    : blocks === 1
      ? gap <= 0
      : gap < 0 && !lastRow.cells.talk;
}

function joinTimedTalks(rows: ScheduledRow[]) {
  const slots = [
    ...groupBy(rows, ({ slot }) => `${slot.startsAt} ${slot.endsAt}`).values(),
  ]
    .map((together): Group => ({
      rows: together,
      startsAt: together[0]?.slot.startsAt ?? 0,
      endsAt: together[0]?.slot.endsAt ?? 0,
    }))
    .sort((a, b) => a.startsAt - b.startsAt || b.endsAt - a.endsAt);
  const sessions: Group[] = [];
  slots.forEach((next, index) => {
    const [session, last] = [sessions.at(-1), slots[index - 1]];
    if (session && last && belongsTo(session, last, next)) {
      next.rows.forEach(row => session.rows.push(row));
      session.endsAt = Math.max(session.endsAt, next.endsAt);
    } else {
      sessions.push({ ...next, rows: [...next.rows] });
    }
  });
  return sessions;
}

/** In a sheet of sessions, a repeated row is another session, unless it only names other people. */
function splitRepeats(group: Group): Group[] {
  const people = group.rows.map(({ cells }) =>
    [cells.speakers, cells.firstName, cells.lastName, cells.chairs].join(),
  );
  return new Set(people).size === people.length
    ? [group]
    : group.rows.map(row => ({ ...group, rows: [row] }));
}

export function groupRows(rows: ScheduledRow[]) {
  // By the exact text first, since most rows repeat it and folding is slow.
  const spellings = groupBy(rows, ({ cells }) =>
    NAMING.map(field => cells[field]).join('\0'),
  );
  const named = groupBy(spellings, ([spelling]) =>
    spelling.split('\0').map(titleKey).join('\0'),
  );
  const groups = [...named.values()].flatMap(alike =>
    joinTimedTalks(
      alike
        .flatMap(([, some]) => some)
        .sort((a, b) => (a.place.row ?? 0) - (b.place.row ?? 0)),
    ),
  );
  return rows[0]?.cells.talk === undefined
    ? groups.flatMap(splitRepeats)
    : groups;
}
