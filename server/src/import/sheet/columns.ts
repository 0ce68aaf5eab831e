import {
  COLUMN_FIELDS,
  type ColumnField,
  type ImportColumns,
} from '@congress/core/contract/imports';
import { oneLine } from '../tidy';
import { HEADER_RULES, headerKey, type Rule } from './headerNames';

/** The organizer's own choices, by header. Null leaves a column out. */
export type ColumnChoices = Record<string, ColumnField | null>;

export interface Row {
  number: number;
  cells: string[];
}

const HEADER_SEARCH_ROWS = 50;
const LONGEST_HEADER = 200;
const MOST_COLUMNS = 1000;

/** "Speaker 1" and "Speaker 2" are read as one list. */
const LISTS = new Set<ColumnField>([
  'speakers',
  'affiliations',
  'emails',
  'bios',
  'chairs',
  'chairAffiliations',
  'chairEmails',
  'chairBios',
]);

/** Also without a note in brackets, and each half of "Salle / Room". */
const keysOf = (header: string) =>
  [header, header.replace(/[([].*/, ''), ...header.split('/')].map(headerKey);

export const sameHeader = (a: string, b: string) =>
  (headerKey(a) || a.trim()) === (headerKey(b) || b.trim());

/** It has no field, and the organizer didn't leave it out. */
export const isUnknown = (
  { header, field }: ImportColumns[number],
  choices: ColumnChoices,
) => !field && !Object.keys(choices).some(chosen => sameHeader(chosen, header));

function mapColumns(cells: string[], choices: ColumnChoices): ImportColumns {
  const chosen = Object.entries(choices);
  const columns = cells.slice(0, MOST_COLUMNS).map(cell => {
    const header = oneLine(cell.slice(0, LONGEST_HEADER));
    const field = chosen.findLast(([name]) => sameHeader(name, header))?.[1];
    return { header, keys: keysOf(header), field };
  });
  const columnOf = (field: ColumnField) =>
    columns.find(column => column.field === field);

  function apply([field, rankOfName]: Rule) {
    if (columnOf(field)) {
      return;
    }
    const matches = columns
      .filter(column => column.field === undefined)
      .flatMap(column => {
        const keys = LISTS.has(field)
          ? column.keys.map(key => key.replace(/\d+/, ''))
          : column.keys;
        const spelling = keys.findIndex(key => rankOfName.has(key));
        const rank = rankOfName.get(keys[spelling] ?? '');
        return rank === undefined ? [] : { column, spelling, rank };
      })
      .sort((a, b) => a.spelling - b.spelling || a.rank - b.rank);
    matches
      .filter(({ rank }) => rank === matches[0]?.rank)
      .slice(0, LISTS.has(field) ? undefined : 1)
      .forEach(({ column }) => (column.field = field));
  }

  HEADER_RULES.first.forEach(apply);
  const talk = columnOf('talk');
  if (talk && !columnOf('session')) {
    talk.field = 'session';
  }
  HEADER_RULES[columnOf('talk') ? 'talks' : 'sessions'].forEach(apply);
  if (columnOf('start')?.keys.some(HEADER_RULES.namesSessionStart)) {
    HEADER_RULES.talkTimes.forEach(apply);
  }
  return columns.map(({ header, field }) => ({ header, field: field ?? null }));
}

const REQUIRED: ColumnField[][] = [['session'], ['start', 'talkStart', 'date']];

export const missingField = (columns: ImportColumns) =>
  REQUIRED.find(
    any => !columns.some(({ field }) => field && any.includes(field)),
  )?.[0];

/** The row near the top that names the most known columns or, failing that, the widest. */
export function findHeader(rows: Row[], choices: ColumnChoices) {
  let best = { index: 0, columns: [] as ImportColumns, score: -1 };
  rows.slice(0, HEADER_SEARCH_ROWS).forEach(({ cells }, index) => {
    const columns = mapColumns(cells, choices);
    const known = columns.filter(column => column.field).length;
    const width = columns.filter(column => column.header).length;
    const score = known > 1 ? known : width / (MOST_COLUMNS + 1);
    if (score > best.score) {
      best = { index, columns, score };
    }
  });
  return best;
}

/** A field by its own name, or by any header that would be read as it. */
export const fieldNamed = (name: string, besideSession: boolean) =>
  COLUMN_FIELDS.find(field => sameHeader(field, name)) ??
  mapColumns(
    [name, besideSession || /talk/i.test(name) ? 'Session title' : ''],
    {},
  )[0]?.field ??
  undefined;
