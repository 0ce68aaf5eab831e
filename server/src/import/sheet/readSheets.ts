import type {
  ColumnField,
  ImportColumns,
} from '@congress/core/contract/imports';
import { fold, nameKey } from '@congress/core/text/fold';
import { Refusal } from '../../refusal';
import { slotName, type Fault } from '../problems';
import type { ProgrammeFile, Reading, SessionRecord } from '../records';
import { checkRowCount, empty } from '../refusals';
import { assumeEnds } from './assumeEnds';
import { findHeader, isUnknown, missingField, type Row } from './columns';
import { needsStartDate } from './dates';
import { groupRows, hasOwnTime, type ScheduledRow } from './grouping';
import {
  cellsOf,
  dayHeading,
  fillDates,
  fillSessions,
  placeOf,
  type Cells,
  type SheetRow,
} from './rows';
import { slotReader } from './slots';
import { toRecord } from './toRecords';

export interface Sheet {
  name?: string;
  /** Without the empty ones. */
  rows: Row[];
  /** Its cells were cut apart at separators, so a surplus cell means that the others are shifted. */
  delimited?: boolean;
}

type Table = Sheet & ReturnType<typeof findHeader>;

const SAMPLE_ROWS = 20;

const CALLED_OFF =
  /^(?:cancel|withdrawn|rejected|declined|deleted|annul|retire|refuse|abgesagt|entfallt|storniert|zuruckgezogen|abgelehnt|anulad|retirad|rechazad)/;

export function columnRefusal(
  cause: string,
  field: string,
  columns: ImportColumns,
) {
  const named = columns.filter(column => column.header);
  const headers = named
    .slice(0, 30)
    .map(({ header }) => `"${header}"`)
    .join(', ');
  return new Refusal(
    'import_columns',
    `${cause} The headers are ${headers}. Name the column with --column ${field}=HEADER.`,
    { columns: named },
  );
}

/** The rows below the header, with what they leave blank filled in from above. */
function tableRows(
  { name, rows, index, columns, delimited }: Table,
  { problems }: Reading,
) {
  const header = rows[index]?.cells ?? [];
  const above = [name ?? '', ...rows.slice(0, index).flatMap(row => row.cells)];
  const hasDates = columns.some(({ field }) => field === 'date');
  let day = hasDates
    ? undefined
    : above.map(text => dayHeading([text])).findLast(Boolean);
  const result: SheetRow[] = [];
  for (const row of rows.slice(index + 1)) {
    const place = placeOf(name, row.number);
    const heading = dayHeading(row.cells);
    if (heading) {
      day = heading;
    } else if (
      delimited &&
      row.cells.slice(header.length).some(cell => cell.trim())
    ) {
      problems.skip(place, { fault: 'extra_cells' }, [
        ...row.cells,
        // The title may be what was cut in two.
        ...row.cells
          .slice(1)
          .flatMap((cell, at) =>
            [',', ';'].map(mark => row.cells[at] + mark + cell),
          ),
      ]);
    } else if (!header.every((cell, at) => cell === (row.cells[at] ?? ''))) {
      const cells = cellsOf(row, columns);
      if (Object.values(cells).some(Boolean)) {
        cells.date ||= day ?? cells.date;
        result.push({ place, cells });
      }
    }
  }
  fillSessions(result, problems);
  fillDates(result, problems);
  return result.filter(
    ({ cells }) => !cells.status || !CALLED_OFF.test(fold(cells.status)),
  );
}

/** The header of an unknown column whose clock times would do as the ends of the first rows. */
function likelyEndColumn(
  { columns, rows: written }: Table,
  rows: SheetRow[],
  slotOf: ReturnType<typeof slotReader>,
  reading: Reading,
) {
  const sample = rows.slice(0, SAMPLE_ROWS).map(({ place, cells }) => ({
    cells,
    raw: written.find(row => row.number === place.row)?.cells ?? [],
  }));
  const endsRow = (cells: Cells, end = '') =>
    /\d[:h.]\d\d/.test(end) &&
    !('fault' in slotOf({ ...cells, end }, 'session'));
  return columns.find(
    (column, at) =>
      isUnknown(column, reading.columns) &&
      sample.filter(({ cells, raw }) => endsRow(cells, raw[at])).length >
        sample.length / 2,
  )?.header;
}

function readTable(table: Table, timezone: string, reading: Reading) {
  const { problems } = reading;
  const rows = tableRows(table, reading);
  const headerOf = (field: ColumnField) =>
    table.columns.find(column => column.field === field)?.header ?? '';
  const slotOf = slotReader(
    rows.map(row => row.cells),
    headerOf,
    timezone,
    reading,
  );

  const slotted = rows.map(({ place, cells }) => {
    const byTalk = Boolean(!cells.start && cells.talkStart);
    const slot = slotOf(cells, byTalk ? 'talk' : 'session');
    return { place, cells, byTalk, slot };
  });
  const isEndAssumed = assumeEnds(slotted, problems);

  const mayHoldEnds =
    isEndAssumed && likelyEndColumn(table, rows, slotOf, reading);
  if (mayHoldEnds) {
    throw columnRefusal(
      `No column is known to hold the sessions' end times. If "${mayHoldEnds}" doesn't, leave it out with --column ignore=HEADER.`,
      'end',
      table.columns,
    );
  }

  const scheduled: ScheduledRow[] = [];
  const faults = new Set<Fault['fault']>();
  for (const { place, cells, byTalk, slot } of slotted) {
    if (!('fault' in slot) && slot.endsAt !== null && cells.session) {
      const mayBeTalkTime =
        cells.talk !== undefined && (byTalk || cells.talkStart === undefined);
      scheduled.push({
        place,
        cells,
        slot: { ...slot, endsAt: slot.endsAt },
        mayBeTalkTime,
      });
      continue;
    }
    const { id, code, session, talkId, number, talk, room } = cells;
    const fault: Fault = !session
      ? { fault: 'no_title' }
      : 'fault' in slot
        ? slot
        : { fault: 'no_end' };
    faults.add(fault.fault);
    problems.skip({ ...place, title: talk || session }, fault, [
      ...[id, code, session, talkId, number, talk],
      session || 'fault' in slot ? null : slotName(slot.startsAt, room),
    ]);
  }

  if (scheduled.length === 0) {
    if (faults.has('no_date') && !headerOf('date')) {
      throw needsStartDate(
        'The file has no dates, or their column needs --column date=HEADER.',
      );
    }
    if (faults.has('no_start') && !headerOf('start')) {
      throw columnRefusal(
        "No column holds the sessions' start times.",
        'start',
        table.columns,
      );
    }
  }
  const groups = groupRows(scheduled);
  const timesTalks =
    Boolean(headerOf('talkStart')) ||
    groups.some(group => group.rows.some(row => hasOwnTime(row, group)));
  return groups.map(group => ({
    ...toRecord(group, { slotOf, timesTalks, problems }),
    isEndAssumed,
  }));
}

const sessionKey = ({ title, startsAt, room }: SessionRecord) =>
  nameKey(`${title} ${slotName(startsAt, room)}`);

/** Reads every sheet that is a programme, since a workbook may have one for each day. */
export function readSheets(sheets: Sheet[], reading: Reading): ProgrammeFile {
  const tables = sheets
    .filter(sheet => sheet.rows.length > 0)
    .map(sheet => ({ ...sheet, ...findHeader(sheet.rows, reading.columns) }));
  checkRowCount(
    tables.reduce((sum, { rows, index }) => sum + rows.length - index - 1, 0),
  );
  const usable = tables.filter(table => !missingField(table.columns));
  if (usable.length === 0) {
    const [best] = tables.sort((a, b) => b.score - a.score);
    if (!best) {
      throw empty();
    }
    const field = missingField(best.columns) ?? 'session';
    throw columnRefusal(
      `No column is known to hold the sessions' ${field === 'session' ? 'titles' : 'start times'}.`,
      field,
      best.columns,
    );
  }
  for (const { name } of tables.filter(table => !usable.includes(table))) {
    reading.problems.add(
      { where: `sheet "${name}"`, sheet: name },
      { fault: 'unread_sheet' },
    );
  }

  const timezone = reading.zoneFor();
  // An overview sheet repeats the others' sessions, so the fuller sheets come first.
  const sessions = usable
    .sort((a, b) => b.score - a.score)
    .map(table => readTable(table, timezone, reading))
    .reduce((earlier, more) => {
      const listed = new Set(earlier.map(sessionKey));
      return earlier.concat(
        more.filter(session => !listed.has(sessionKey(session))),
      );
    });
  const columns = new Map(
    usable
      .flatMap(table => table.columns)
      .filter(({ header }) => header)
      .map(column => [`${column.header} ${column.field}`, column]),
  );
  return { timezone, sessions, columns: [...columns.values()] };
}
