import { DAY, midnightUtc } from '@congress/core/time/zone';
import { Refusal } from '../../refusal';
import type { DateOrder, Reading } from '../records';

/** A date as it is written, before the rest of the sheet and the options settle it. */
export type WrittenDate =
  | { year: number | null; month: number; day: number; eitherWay?: boolean }
  | { dayNumber: number }
  | { weekday: number };

const names = (list: string) =>
  list.split(',').map(each => each.trim().split(' '));

const MONTHS =
  names(`january janvier januar janner enero, february fevrier februar febrero,
  march mars marz maerz mrz marzo, april avril abril, may mai mayo, june juin juni junio,
  july juillet juli julio, august aout agosto, september septembre septiembre setiembre,
  october octobre oktober octubre, november novembre noviembre,
  december decembre dezember diciembre`);

const WEEKDAYS =
  names(`sunday dimanche sonntag domingo, monday lundi montag lunes,
  tuesday mardi dienstag martes, wednesday mercredi mittwoch miercoles,
  thursday jeudi donnerstag jueves, friday vendredi freitag viernes,
  saturday samedi samstag sonnabend sabado`);

/** The indexes of the entries that `word` names or abbreviates. */
const lookUp = (table: string[][], word: string) =>
  table.flatMap((spellings, index) =>
    spellings.some(name => name.startsWith(word)) ? index : [],
  );

type Parts = Partial<Record<'year' | 'month' | 'day' | 'mark', string>>;

const ORDINAL = '(?:st|nd|rd|th|er|o)?';
const YEAR = String.raw`(?:[\s,./-]*(?:de |del )?(?<year>(?:19|20)\d\d|(?<=[a-z][/-])\d\d)(?![\d:h]))?`;
const SPELLINGS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)`,
  String.raw`(?<day>\d\d?)(?<mark>[-/.]) ?(?<month>\d\d?)\k<mark> ?(?<year>\d{4}|(?<! )\d\d)(?![\d:h]|\.\d)`,
  String.raw`(?<day>\d\d?)${ORDINAL}[\s./-]*(?:de |of )?(?<month>[a-z]{3,})\.?${YEAR}`,
  String.raw`\b(?<month>[a-z]{3,})[\s./-]*(?<day>\d\d?)${ORDINAL}(?![\d:])${YEAR}`,
  String.raw`(?<day>\d\d?)(?<mark>/|\.(?=\d\d?\.(?!\d)))(?<month>\d\d?)\.?(?![\d:/])`,
].map(pattern => new RegExp(String.raw`(?<![\d:]|\d\.)${pattern}`, 'g'));

function written({ year, month = '', day, mark }: Parts): WrittenDate | null {
  const [named = -1, another] = lookUp(MONTHS, month);
  const monthNumber = Number(month) || (another === undefined ? named + 1 : 0);
  return monthNumber === 0
    ? null
    : {
        year: year ? Number(year.padStart(4, '20')) : null,
        month: monthNumber,
        day: Number(day),
        // Nobody writes the month first with dots.
        eitherWay: mark === '/' || mark === '-',
      };
}

/** Takes the dates out of a folded text, leaving its times. */
export function takeDates(text: string) {
  const dates: WrittenDate[] = [];
  const vague: WrittenDate[] = [];
  let rest = text.replace(
    /\b(?:day|jour|tag|dia|j) ?(\d\d?)\b/,
    (_all, digits) => {
      vague.push({ dayNumber: Number(digits) });
      return ' ';
    },
  );
  for (const spelling of SPELLINGS) {
    rest = rest.replace(spelling, (all, ...captures) => {
      const date = written(captures.at(-1) as Parts);
      if (date) {
        dates.push(date);
      }
      return date ? ' ' : all;
    });
  }
  rest = rest.replace(/\b[a-z]{2,}\b\.?/g, word => {
    const [weekday, another] = lookUp(WEEKDAYS, word.replace('.', ''));
    if (weekday !== undefined && another === undefined) {
      vague.push({ weekday });
    }
    return weekday === undefined ? word : ' ';
  });
  return { dates: dates.length > 0 ? dates : vague.slice(0, 1), rest };
}

/** Whether 03/04 is in April or in March, by the options or by the sheet's other dates. */
export function dateOrderOf(
  dates: WrittenDate[],
  { dateOrder, usualDateOrder }: Reading,
): DateOrder {
  const open = dates.flatMap(date =>
    'day' in date && date.eitherWay && date.day !== date.month ? date : [],
  );
  const dayFirst = open.some(
    ({ day, month }) => day > 12 && day <= 31 && month <= 12,
  );
  const monthFirst = open.some(
    ({ day, month }) => month > 12 && month <= 31 && day <= 12,
  );
  const evident =
    dayFirst === monthFirst ? undefined : dayFirst ? 'dmy' : 'mdy';
  const order = dateOrder ?? evident ?? usualDateOrder;
  const unclear = open.find(({ day, month }) => Math.min(day, month) <= 12);
  if (!order && unclear) {
    const example = [unclear.day, unclear.month]
      .map(part => String(part).padStart(2, '0'))
      .join('/');
    throw new Refusal(
      'import_date_order',
      `In dates such as ${example}, the day or the month could come first. Say which with --date-order dmy or --date-order mdy.`,
      { example },
    );
  }
  return order ?? 'dmy';
}

export const needsStartDate = (cause: string) =>
  new Refusal(
    'import_start_date',
    `${cause} Give the congress's first day with --start-date YYYY-MM-DD.`,
  );

/** The date's midnight, read in UTC, or null if there is no such date. */
export function midnightOf(
  date: WrittenDate,
  order: DateOrder,
  { startDate }: Reading,
) {
  function firstDay() {
    if (!startDate) {
      throw needsStartDate("The file's dates have no year.");
    }
    return new Date(midnightUtc(startDate));
  }
  if ('dayNumber' in date) {
    return firstDay().getTime() + (date.dayNumber - 1) * DAY;
  }
  if ('weekday' in date) {
    const first = firstDay();
    return first.getTime() + ((date.weekday - first.getUTCDay() + 7) % 7) * DAY;
  }
  const [day, month] =
    date.eitherWay && order === 'mdy'
      ? [date.month, date.day]
      : [date.day, date.month];
  // With no year, the one that puts it nearest to the first day.
  const year =
    date.year ??
    firstDay().getUTCFullYear() +
      Math.round((firstDay().getUTCMonth() + 1 - month) / 12);
  const midnight = new Date(Date.UTC(year, month - 1, day));
  return midnight.getUTCMonth() === month - 1 && year >= 1900 && year < 2200
    ? midnight.getTime()
    : null;
}
