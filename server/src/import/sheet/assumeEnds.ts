import { groupBy } from '@congress/core/collections';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import type { Fault, Problems } from '../problems';
import { titleKey } from '../tidy';
import type { SheetRow } from './rows';
import type { Slot } from './slots';

/** After a longer gap, the next start says nothing of when a session ends. */
const LONGEST_SESSION = 4 * HOUR;

interface Start {
  startsAt: number;
  room?: string;
}

/** Each start's successor among `starts`. */
function successors(starts: Start[]) {
  const times = [...new Set(starts.map(start => start.startsAt))].sort(
    (a, b) => a - b,
  );
  return new Map(times.map((time, index) => [time, times[index + 1]]));
}

/** Measures the time to the next start in the same room. A row with no room, such as a break, is in all. */
function gapMeter(starts: Start[]) {
  const nextAnywhere = successors(starts);
  const nextInRoom = new Map(
    [...groupBy(starts, ({ room = '' }) => titleKey(room))].map(
      ([room, inRoom]) => [room, successors(inRoom)],
    ),
  );
  const breaks = [...(nextInRoom.get('')?.keys() ?? [])];
  const nextBreak = new Map<number, number | undefined>();
  for (const time of nextAnywhere.keys()) {
    while (breaks[0] !== undefined && breaks[0] <= time) {
      breaks.shift();
    }
    nextBreak.set(time, breaks[0]);
  }

  return ({ startsAt, room }: Start) => {
    const candidates = room
      ? [nextInRoom.get(titleKey(room)), nextBreak]
      : [nextAnywhere];
    const next = Math.min(
      ...candidates.map(times => times?.get(startsAt) ?? Infinity),
    );
    return next - startsAt <= LONGEST_SESSION ? next - startsAt : undefined;
  };
}

/** If no row has an end, gives each one, says so, and answers true. */
export function assumeEnds(
  rows: (SheetRow & { slot: Slot | Fault })[],
  problems: Problems,
) {
  const starts = rows.flatMap(({ place, cells: { room }, slot }) =>
    'fault' in slot ? [] : { place, room, slot, startsAt: slot.startsAt },
  );
  if (!starts[0] || starts.some(({ slot }) => slot.endsAt !== null)) {
    return false;
  }
  const gaps = starts.map(gapMeter(starts));
  const known = gaps.filter(gap => gap !== undefined).sort((a, b) => a - b);
  const usual = known[Math.floor(known.length / 2)] ?? HOUR;
  starts.forEach(({ slot }, index) => {
    slot.endsAt = slot.startsAt + (gaps[index] ?? usual);
  });
  problems.add(starts[0].place, {
    fault: 'no_ends',
    value: String(Math.round(usual / MINUTE)),
  });
  return true;
}
