import type {
  ColumnField,
  ImportColumns,
} from '@congress/core/contract/imports';

import type { Place, Problems } from '../problems';
import { oneLine, tidyText, titleKey } from '../tidy';
import type { Row } from './columns';
import { readWhen } from './times';

/** A field with no column is undefined; an empty cell is ''. */
export type Cells = Partial<Record<ColumnField, string>>;

export interface SheetRow {
  place: Place;
  cells: Cells;
}

const MULTILINE = new Set<ColumnField>([
  'sessionAbstract',
  'abstract',
  'description',
  'chairs',
  'chairAffiliations',
  'chairEmails',
  'chairBios',
  'sessionSpeakers',
  'speakers',
  'affiliations',
  'emails',
  'bios',
]);
const IDENTITY = ['id', 'code', 'session'] as const;
const TIMES = ['start', 'end', 'endDate', 'duration'] as const;

/** Spreadsheets run a cell that starts with one of these. An apostrophe before it keeps it text. */
export const FORMULA = /^'*[\s]*[=+\-@＝＋－＠]/;

/** What a formula shows when its look-up fails, in our four languages. It is no room and no speaker. */
const FAILED_FORMULA =
  /^#(?:N\/[AD]|NV|¡?(?:REF|BEZUG|VALUE|VALEUR|WERT|VALOR)!|¿?(?:NAME|NOM|NOMBRE)\?)$/;

export const placeOf = (sheet: string | undefined, row: number): Place => ({
  where: sheet ? `sheet "${sheet}", row ${row}` : `row ${row}`,
  sheet,
  row,
});

export function cellsOf(row: Row, columns: ImportColumns) {
  const cells: Cells = {};
  columns.forEach(({ field }, index) => {
    if (field) {
      const raw = (row.cells[index] ?? '').replace(FAILED_FORMULA, '');
      const plain =
        raw.startsWith("'") && FORMULA.test(raw) ? raw.slice(1) : raw;
      const text =
        plain && (MULTILINE.has(field) ? tidyText(plain) : oneLine(plain));
      const earlier = cells[field];
      cells[field] = earlier === undefined ? text : `${earlier};${text}`;
    }
  });
  return cells;
}

/** The date in a row that holds nothing else, such as "Monday 10 July". */
export function dayHeading(cells: string[]) {
  const filled = cells.filter(cell => cell.trim() !== '');
  const text = filled.length === 1 ? oneLine(filled[0] ?? '') : '';
  const when = /^\d\d?$/.test(text) ? null : readWhen(text, 'date');
  return when?.dates.length === 1 && when.times.length === 0 ? text : undefined;
}

const same = (a = '', b = '') => a === b || titleKey(a) === titleKey(b);
const isAnonymous = (cells: Cells) => IDENTITY.every(field => !cells[field]);
const agrees = (cells: Cells, above: Cells, fields: readonly ColumnField[]) =>
  fields.every(field => !cells[field] || same(cells[field], above[field]));

const inherit = (cells: Cells, above: Cells, fields: readonly ColumnField[]) =>
  fields.forEach(field => (cells[field] ||= above[field]));

/** Gives a talk's row the session cells that were left blank after the session's first row. */
export function fillSessions(rows: SheetRow[], problems: Problems) {
  const repeatsTitles = rows.some(
    ({ cells }, index) =>
      cells.talk &&
      cells.session &&
      cells.session === rows[index - 1]?.cells.session &&
      rows[index - 1]?.cells.talk,
  );
  let above: Cells = {};
  for (const { cells, place } of rows) {
    const anonymous = isAnonymous(cells);
    const sameTime = agrees(cells, above, ['start']);
    const continues =
      agrees(cells, above, [...IDENTITY, 'date', 'room']) &&
      (anonymous
        ? sameTime || (cells.talk && !repeatsTitles)
        : cells.talk !== undefined && (sameTime || cells.talk));
    if (
      continues &&
      !isAnonymous(above) &&
      (cells.talk !== undefined || addsPeople(cells))
    ) {
      inherit(cells, above, [
        ...IDENTITY,
        'date',
        'room',
        ...(sameTime ? TIMES : []),
      ]);
    }
    above = cells;
    if (isAnonymous(cells) && cells.talk && (cells.start || cells.talkStart)) {
      // A break or a lecture that stands outside any session.
      problems.add(place, { fault: 'own_session', value: cells.talk });
      [cells.session, cells.talk] = [cells.talk, ''];
      above = {};
    }
  }
}

const addsPeople = (cells: Cells) =>
  !cells.start && Boolean(cells.speakers || cells.lastName || cells.chairs);

/** In a sheet that writes each date once, as merged cells do, a blank date is the one above. */
export function fillDates(rows: SheetRow[], problems: Problems) {
  let above: Cells = {};
  const undated: [SheetRow, string][] = [];
  for (const row of rows) {
    const { cells } = row;
    if (!cells.date) {
      if (
        above.date &&
        cells.start &&
        readWhen(cells.start, 'time')?.dates.length === 0
      ) {
        undated.push([row, above.date]);
      }
    } else if (cells.date === above.date && cells.session !== above.session) {
      return;
    } else {
      above = cells;
    }
  }
  undated.forEach(([{ cells }, date]) => (cells.date = date));
  if (undated[0]) {
    problems.add(undated[0][0].place, { fault: 'date_from_above' });
  }
}
