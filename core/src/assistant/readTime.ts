import type { Day } from '../programme/model';
import type { Programme } from '../programme/programme';
import {
  addDays,
  DAY_STARTS_AT,
  DAY,
  daysFromTo,
  HOUR,
  midnightUtc,
  MINUTE,
} from '../time/zone';
import type { Reader } from './reader';
import * as words from './vocabulary';

/** Milliseconds after midnight: a moment that a session covers, or a range in which it starts. */
export type Hours = { at: number } | { from: number; before: number };

const CLOCK =
  '(?:las? )?(\\d\\d?)(?: ?h ?(\\d\\d)?)?(?: ?(am|pm|uhr|heures?|o clock))?';

/** Nobody asks about 3 in the night, so a small hour without "am" is in the afternoon. */
function clockOf([hour, minute, suffix]: (string | undefined)[]) {
  const typed = Number(hour);
  const isLater =
    suffix === 'pm'
      ? typed < 12
      : suffix !== 'am' && typed < 8 && hour?.[0] !== '0';
  return (typed + (isLater ? 12 : 0)) * HOUR + Number(minute ?? 0) * MINUTE;
}

export function readDayPart(reader: Reader): Hours | undefined {
  const part = words.DAY_PARTS.find(([pattern]) => reader.take(pattern));
  return part && { from: part[1] * HOUR, before: part[2] * HOUR };
}

export function readClock(reader: Reader): Hours | undefined {
  const range = reader.take(
    `(?:${words.BETWEEN}) ${CLOCK} (?:and|to|et|a|und|bis|y) ${CLOCK}`,
  );
  if (range) {
    return { from: clockOf(range.slice(1)), before: clockOf(range.slice(4)) };
  }
  const after = reader.take(`(?:${words.AFTER}) ${CLOCK}`);
  const before = reader.take(`(?:${words.BEFORE}) ${CLOCK}`);
  if (after || before) {
    return {
      from: after ? clockOf(after.slice(1)) : DAY_STARTS_AT,
      before: before ? clockOf(before.slice(1)) : DAY + DAY_STARTS_AT,
    };
  }
  const at =
    reader.take(`(?:${words.AT}) ${CLOCK}`) ??
    reader.take(`(?=\\d+ ?(?:h\\d* |am |pm |uhr ))${CLOCK}`);
  return at ? { at: clockOf(at.slice(1)) } : undefined;
}

/** Null when the question names no day; empty when it names only days that the congress lacks. */
export function readDays(reader: Reader, programme: Programme, today: Day) {
  const [first = today] = programme.days;
  const all = daysFromTo(first, programme.days.at(-1) ?? first);
  const named: (Day | undefined)[] = [];
  const ORDINAL = '(\\d\\d?)(?:st|nd|rd|th|er|e|eme)?';
  const numbered = (number: string) =>
    reader.take(`(?:${words.DAY_WORD}) (?:${number})`) ??
    reader.take(`(?:${number}) (?:${words.DAY_WORD})`);

  words.MONTHS.forEach((month, index) => {
    const date =
      reader.take(`${ORDINAL} (?:of |de )?(?:${month})(?: \\d{4})?`) ??
      reader.take(`(?:${month}) ${ORDINAL}(?: \\d{4})?`);
    if (date) {
      const ending = [index + 1, date[1]].map(n => String(n).padStart(2, '0'));
      named.push(all.find(day => day.endsWith(ending.join('-'))));
    }
  });
  for (const [pattern, offset] of words.RELATIVE_DAYS) {
    if (reader.take(pattern)) {
      named.push(addDays(today, offset));
    }
  }
  for (let match; (match = numbered(ORDINAL));) {
    named.push(programme.days[Number(match[1]) - 1]);
  }
  words.NUMBER_WORDS.forEach((number, index) => {
    if (numbered(number)) {
      named.push(programme.days[index]);
    }
  });
  const ofMonth = reader.take('the (\\d\\d?)(?:st|nd|rd|th)');
  if (ofMonth) {
    named.push(all.find(day => Number(day.slice(8)) === Number(ofMonth[1])));
  }
  if (numbered(words.LAST)) {
    named.push(programme.days.at(-1));
  }
  words.WEEKDAYS.forEach((name, weekday) => {
    if (reader.take(`(?:next )?(?:${name})(?: prochain)?`)) {
      const days = all.filter(
        day => new Date(midnightUtc(day)).getUTCDay() === weekday,
      );
      named.push(days.find(day => day >= today) ?? days[0]);
    }
  });
  return named.length > 0
    ? [...new Set(named.flatMap(day => day ?? []))]
    : null;
}
