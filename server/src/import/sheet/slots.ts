import type { ColumnField } from '@congress/core/contract/imports';
import { fold } from '@congress/core/text/fold';
import { DAY, HOUR, midnightUtc } from '@congress/core/time/zone';
import { instantIn } from '../clock';
import type { Fault } from '../problems';
import type { Reading } from '../records';
import { dateOrderOf, midnightOf, type WrittenDate } from './dates';
import type { Cells } from './rows';
import {
  countsHours,
  readDuration,
  readWhen,
  takeZone,
  type When,
} from './times';

export interface Slot {
  startsAt: number;
  endsAt: number | null;
  /** Of the day on which it starts, read in UTC. */
  midnight: number;
}

const FIELDS = {
  session: { start: 'start', end: 'end', duration: 'duration' },
  talk: { start: 'talkStart', end: 'talkEnd', duration: 'talkDuration' },
} as const;
const DATED = [
  'date',
  'endDate',
  'start',
  'end',
  'talkStart',
  'talkEnd',
] as const;
const NOTHING: When = { dates: [], times: [] };

/** An end earlier in the day than its start is after midnight, if that makes it no longer than this. */
const LONGEST_NIGHT = 12 * HOUR;

/** Reads a sheet's dates and times. What one cell leaves open, the others may settle. */
export function slotReader(
  rows: Cells[],
  headerOf: (field: ColumnField) => string,
  timezone: string,
  reading: Reading,
) {
  const known = {
    date: new Map<string, When | null>(),
    time: new Map<string, When | null>(),
  };
  function whenOf(cells: Cells, field: (typeof DATED)[number]) {
    const text = cells[field];
    if (!text) {
      return NOTHING;
    }
    const column = field === 'date' || field === 'endDate' ? 'date' : 'time';
    if (!known[column].has(text)) {
      known[column].set(text, readWhen(text, column));
    }
    return known[column].get(text) ?? null;
  }

  rows.forEach(cells => DATED.forEach(field => whenOf(cells, field)));
  const all = [...known.date.values(), ...known.time.values()].flatMap(
    when => when ?? [],
  );
  const order = dateOrderOf(
    all.flatMap(when => when.dates),
    reading,
  );
  const showsAfternoons = all.some(when =>
    when.times.some(time => time >= 13 * HOUR),
  );
  const dayOf = (date: WrittenDate) => midnightOf(date, order, reading);
  const headerZone = takeZone(fold(headerOf('start'))).zone;
  const inHours = {
    session: countsHours(headerOf('duration')),
    talk: countsHours(headerOf('talkDuration')),
  };

  /** A talk with no date of its own falls on the day of `within`, or the night after. */
  return function slotOf(
    cells: Cells,
    kind: keyof typeof FIELDS,
    within?: Slot,
  ): Slot | Fault {
    const fields = FIELDS[kind];
    const date = whenOf(cells, 'date');
    const start = whenOf(cells, fields.start);
    const end = whenOf(cells, fields.end);
    const endDate = kind === 'session' ? whenOf(cells, 'endDate') : NOTHING;
    if (!date || !endDate) {
      return { fault: 'bad_date', value: date ? cells.endDate : cells.date };
    }
    if (!start || !end) {
      return {
        fault: 'bad_time',
        value: cells[start ? fields.end : fields.start],
      };
    }

    const from = start.times.length > 0 || kind === 'talk' ? start : date;
    const startDay = start.dates[0] ?? (within ? undefined : date.dates[0]);
    const usualDay =
      within?.midnight ??
      (reading.onlyDate && cells.date === undefined
        ? midnightUtc(reading.onlyDate)
        : undefined);
    let midnight = startDay ? dayOf(startDay) : usualDay;
    const [startTime] = from.times;
    if (midnight === undefined || startTime === undefined) {
      return { fault: midnight === undefined ? 'no_date' : 'no_start' };
    }
    if (midnight === null) {
      return {
        fault: 'bad_date',
        value: start.dates[0] ? cells[fields.start] : cells.date,
      };
    }
    if (from.smallHour && !showsAfternoons) {
      return { fault: 'unclear_hour', value: cells[fields.start] };
    }
    const zone =
      from.zone ??
      (end.dates[0] ? undefined : end.zone) ??
      headerZone ??
      timezone;
    if (
      within &&
      !startDay &&
      instantIn(zone, midnight + startTime) < within.startsAt - LONGEST_NIGHT
    ) {
      midnight += DAY;
    }
    const startsAt = instantIn(zone, midnight + startTime);

    const endTime = end.times[0] ?? from.times[1] ?? endDate.times[0];
    if (endTime === undefined) {
      const value = cells[fields.duration];
      const duration = value ? readDuration(value, inHours[kind]) : undefined;
      return duration === null
        ? { fault: 'bad_time', value }
        : {
            startsAt,
            endsAt: duration === undefined ? null : startsAt + duration,
            midnight,
          };
    }
    const endDay = end.dates[0] ?? from.dates[1] ?? endDate.dates[0];
    const endMidnight = endDay ? dayOf(endDay) : midnight;
    const value = cells[fields.end] || cells[fields.start] || cells.date;
    if (endMidnight === null) {
      return { fault: 'bad_date', value: cells.endDate || value };
    }
    const endOn = (day: number) =>
      instantIn(end.zone ?? endDate.zone ?? zone, day + endTime);
    const overnight =
      !endDay &&
      endTime < startTime &&
      endTime + DAY - startTime <= LONGEST_NIGHT;
    const endsAt = endOn(overnight ? endMidnight + DAY : endMidnight);
    return endsAt < startsAt
      ? { fault: 'end_before_start', value }
      : { startsAt, endsAt, midnight };
  };
}
