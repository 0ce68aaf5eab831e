import type { Day, Instant, Zone } from '../programme/model';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A programme day runs from 04:00 to 04:00, so a late session stays with its evening. */
export const DAY_STARTS_AT = 4 * HOUR;

function offsetAt(instant: Instant, zone: Zone) {
  let { offset } = zone;
  for (const transition of zone.transitions) {
    if (transition.at > instant) {
      break;
    }
    offset = transition.offset;
  }
  return offset;
}

/** What the zone's clocks show, as a time to be read in UTC. */
export const wallClock = (instant: Instant, zone: Zone) =>
  instant + offsetAt(instant, zone);

export const toIso = (instant: Instant) => new Date(instant).toISOString();

const dayOfWallClock = (wall: number): Day => toIso(wall).slice(0, 10);

export const midnightUtc = (day: Day) => Date.parse(`${day}T00:00:00Z`);

export const calendarDayOf = (instant: Instant, zone: Zone) =>
  dayOfWallClock(wallClock(instant, zone));

export const programmeDayOf = (instant: Instant, zone: Zone) =>
  dayOfWallClock(wallClock(instant, zone) - DAY_STARTS_AT);

export const addDays = (day: Day, count: number) =>
  dayOfWallClock(midnightUtc(day) + count * DAY);

export function daysFromTo(first: Day, last: Day) {
  const days: Day[] = [];
  for (let day = first; day <= last; day = addDays(day, 1)) {
    days.push(day);
  }
  return days;
}

/** When the zone's clocks show this time. A repeated time is its first; a skipped one moves forward. */
export function instantAt(
  day: Day,
  sinceMidnight: number,
  zone: Zone,
): Instant {
  const wall = midnightUtc(day) + sinceMidnight;
  const withEarlierOffset = wall - offsetAt(wall - DAY, zone);
  const withLaterOffset = wall - offsetAt(wall + DAY, zone);
  return wallClock(withEarlierOffset, zone) !== wall &&
    wallClock(withLaterOffset, zone) === wall
    ? withLaterOffset
    : withEarlierOffset;
}

/** `HH:MM` on the zone's clocks, for files and form fields. Screens use the locale's format. */
export const clockTime = (instant: Instant, zone: Zone) =>
  toIso(wallClock(instant, zone)).slice(11, 16);
