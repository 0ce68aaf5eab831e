import { Duration } from 'luxon';
import { fold } from '@congress/core/text/fold';
import { DAY, HOUR, MINUTE, SECOND } from '@congress/core/time/zone';
import { takeDates, type WrittenDate } from './dates';

/** What a cell says: up to two dates and two times, for a range. Times are milliseconds since midnight. */
export interface When {
  dates: WrittenDate[];
  times: number[];
  zone?: string;
  /** Written like "2:30", which a 12-hour clock would show in the afternoon. */
  smallHour?: boolean;
}

const LONGEST_CELL = 120;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);

/** People write CET all year, so an abbreviation stands for its region. */
const ZONES: [RegExp, string][] = [
  [/\b(?:utc|gmt)\b|(?<=\d)z\b/g, 'UTC'],
  [/\b(?:ces?t|mes?z)\b/g, 'Europe/Paris'],
  [/\bees?t\b/g, 'Europe/Athens'],
  [/\bbst\b/g, 'Europe/London'],
  [/\be[sd]t\b/g, 'America/New_York'],
  [/\bp[sd]t\b/g, 'America/Los_Angeles'],
];
/** A minus is an offset only where it can't be the dash of a range. */
const OFFSET =
  /(?:(?:utc|gmt) ?(?=[+-])|(?=\+)|(?<=t\d\d:\d\d|:\d\d:\d\d(?:\.\d+)?) ?)([+-])(\d\d?)(?::?(\d\d))?(?![\d:])/g;

export function takeZone(text: string) {
  let zone: string | undefined;
  let rest = text.replace(OFFSET, (_all, sign, hours, minutes = '00') => {
    zone ??= `UTC${sign}${Number(hours)}:${minutes}`;
    return ' ';
  });
  for (const [pattern, name] of ZONES) {
    rest = rest.replace(pattern, () => {
      zone ??= name;
      return ' ';
    });
  }
  return { zone, rest };
}

const TIME =
  /(?<!\d)(\d\d?)(?:(?:[:.,]| ?h ?)?(\d\d)(?::(\d\d)(?:\.\d+)?)?)?(?!\d) ?(?:([ap])\.? ?m\b\.?)?/g;
const RANGE_MARK = /[-~/]|\b(?:to|until|bis|a|au|al|hasta)\b/;
const FILLER =
  /[-~/\s,.:()|@]|\b(?:t|to|until|bis|a|au|al|hasta|at|from|on|um|von|ab|am|den|le|de|du|el|las?|h|hrs?|hs|uhr|heures?|horas?)\b/g;

function takeTimes(text: string) {
  const found = [...text.matchAll(TIME)];
  const [first, second] = found;
  const between =
    first && second && text.slice(first.index + first[0].length, second.index);
  if (
    found.length > 2 ||
    (between !== undefined && !RANGE_MARK.test(between)) ||
    text.replace(TIME, ' ').replace(FILLER, '') !== ''
  ) {
    return null;
  }
  const times = found.map(([, hours, minutes = 0, seconds = 0, own]) => {
    const half = own ?? (Number(hours) <= 12 ? second?.[4] : undefined);
    const hour =
      half && Number(hours) <= 12
        ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
        : Number(hours);
    return Number(minutes) > 59 || Number(seconds) > 59
      ? NaN
      : hour * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND;
  });
  const [from = 0, to = 0] = times;
  // "11:30 – 1:00 pm" starts in the morning, and "2:00 pm – 3:00" ends in the afternoon.
  if (from > to && second?.[4] === 'p' && !first?.[4]) {
    times[0] = from - 12 * HOUR;
  } else if (
    from > to &&
    second &&
    !second[4] &&
    first?.[4] &&
    to + 12 * HOUR > from
  ) {
    times[1] = to + 12 * HOUR;
  }
  const smallHour =
    /^[1-6]$/.test(first?.[1] ?? '') && !found.some(time => time[4]);
  return times.every(time => time >= 0 && time <= DAY)
    ? { times, smallHour }
    : null;
}

const toMinutes = (days: number) => Math.round((days * DAY) / MINUTE) * MINUTE;

/** A spreadsheet's count of days, as a cell shows it once its format is lost. */
function readSerial(text: string): When | null {
  const [, days, fraction] = /^(0|[2-7]\d{4})(?:[.,](\d+))?$/.exec(text) ?? [];
  if (!days || /^0[.,](?!25)[0-5][05]$/.test(text)) {
    return null;
  }
  const date = new Date(SPREADSHEET_EPOCH + Number(days) * DAY);
  return {
    dates:
      days === '0'
        ? []
        : [
            {
              year: date.getUTCFullYear(),
              month: date.getUTCMonth() + 1,
              day: date.getUTCDate(),
            },
          ],
    times:
      fraction || days === '0' ? [toMinutes(Number(`0.${fraction ?? 0}`))] : [],
  };
}

/** In a column of dates, "11.04" is a date and "2" is the second day; elsewhere both are times. */
export function readWhen(cell: string, column: 'date' | 'time'): When | null {
  if (cell.length > LONGEST_CELL) {
    return null;
  }
  let text = fold(cell)
    .replace(/[‐-―−]/g, '-')
    .replace(/\s+/g, ' ')
    .replace(/\b(?:12(?::00)? )?(?:noon|midi|mediodia)\b/, '12:00')
    .replace(
      /\b(?:12(?::00)? )?(?:midnight|minuit|mitternacht|medianoche)\b/,
      '00:00',
    )
    .replace(/^(\d{4})(\d\d)(\d\d)(?=t|$)/, '$1-$2-$3')
    .replace(/(?<=\dt)(\d\d)(\d\d)(\d\d)/, '$1:$2:$3');
  if (column === 'date') {
    text = text
      .replace(/^\d\d?$/, 'day $&')
      .replace(/(?<=^[a-z., ]*)\d\d?\.\d\d?$/, '$&.');
  }
  const serial = readSerial(text);
  if (serial) {
    return serial;
  }
  const { zone, rest } = takeZone(text);
  const { dates, rest: clock } = takeDates(rest);
  const times = takeTimes(clock);
  return times && dates.length <= 2 ? { dates, zone, ...times } : null;
}

const HOURS = 'h|hrs?|hours?|heures?|std|stunden?|horas?';
const MINUTES = "m|mn|mins?|minutes?|minuten|minutos?|'";
const SPOKEN_DURATION = new RegExp(
  String.raw`^(?:(\d+(?:\.\d+)?) ?(?:${HOURS})\.? ?)?(?:(\d+) ?(?:${MINUTES})?\.?)?$`,
);

export const countsHours = (header: string) =>
  new RegExp(String.raw`\b(?:${HOURS})\b(?!:)`).test(fold(header));

/** A bare number is minutes, unless `inHours`. Null if the text isn't a duration. */
export function readDuration(cell: string, inHours = false) {
  const text = fold(cell.slice(0, LONGEST_CELL)).replace(',', '.').trim();
  const clock = /^(?:(\d+):(?=\d+:\d+:))?(\d+):([0-5]\d)(?::([0-5]\d))?$/.exec(
    text,
  );
  if (clock) {
    const [, days = 0, hours, minutes, seconds = 0] = clock;
    return (
      Number(days) * DAY +
      Number(hours) * HOUR +
      Number(minutes) * MINUTE +
      Number(seconds) * SECOND
    );
  }
  if (inHours && /^\d+(\.\d+)?$/.test(text)) {
    return toMinutes(Number(text) / 24);
  }
  if (/^0\.(0\d+|\d{3,})$/.test(text)) {
    return toMinutes(Number(text));
  }
  // Whole minutes from a column of decimals: 45.0 or 4.5E+01.
  if (/^\d+(\.0+|(\.\d+)?e\+?\d\d?)$/.test(text)) {
    return Math.round(Number(text)) * MINUTE;
  }
  if (/^pt?\d/.test(text)) {
    const iso = Duration.fromISO(text.toUpperCase());
    return iso.isValid ? iso.toMillis() : null;
  }
  const [, hours, minutes] = SPOKEN_DURATION.exec(text) ?? [];
  return hours || minutes
    ? Math.round(Number(hours ?? 0) * 60 + Number(minutes ?? 0)) * MINUTE
    : null;
}
