import type { Zone } from '@congress/core/programme/model';
import { programmeDayOf } from '@congress/core/time/zone';
import type { CongressFields } from '../congresses/congresses';
import { zoneOf } from '../congresses/zone';
import { dateIn } from './clock';
import type { Plan } from './plan/planImport';

type Dates = Pick<CongressFields, 'startDate' | 'endDate'>;

function startsOf(sessions: { startsAt: number; cancelled?: number }[]) {
  const starts = Float64Array.from(
    sessions.filter(row => !row.cancelled),
    row => row.startsAt,
  ).sort();
  const [first, last] = [starts[0], starts.at(-1)];
  return first === undefined || last === undefined
    ? null
    : ([first, last] as const);
}

/** The zone's offsets around a file's sessions. */
export function zoneAround(timezone: string, sessions: { startsAt: number }[]) {
  const [first, last] = startsOf(sessions) ?? [0, 0];
  return zoneOf({
    timezone,
    startDate: dateIn(timezone, first),
    endDate: dateIn(timezone, last),
  });
}

/** Dates that followed the sessions keep following them. Dates that the organizer set wider stay. */
export function datesAfter(
  { before, after }: Plan,
  zone: Zone,
  present: Dates | undefined,
): Dates {
  const daysOf = (sessions: Plan['after']['sessions']) =>
    startsOf(sessions)?.map(start => programmeDayOf(start, zone)) ?? [];
  const [wasFirst, wasLast] = daysOf(before.sessions);
  const [first = present?.startDate ?? '', last = present?.endDate ?? ''] =
    daysOf(after.sessions);
  if (!present || present.endDate < first || present.startDate > last) {
    return { startDate: first, endDate: last };
  }
  const { startDate, endDate } = present;
  return {
    startDate: startDate === wasFirst || first < startDate ? first : startDate,
    endDate: endDate === wasLast || last > endDate ? last : endDate,
  };
}
