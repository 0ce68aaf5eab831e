import { LIMITS } from '@congress/core/limits';
import { Refusal } from '../refusal';
import { oneLine, shorten } from './tidy';

const LAST_SPREADSHEET_ROW = 2 ** 20;
const MOST_CELLS = 20_000_000;

export const megabytes = (bytes: number) => Math.round(bytes / 2 ** 20);

export const empty = () =>
  new Refusal('import_empty', 'The file is empty: it holds no sessions.');

export const wrongFormat = (found: string) =>
  new Refusal(
    'import_format',
    `The file is ${found}. Save the programme as CSV, XLSX, frab XML or JSON, or iCalendar.`,
  );

export function damaged(format: string, cause: unknown) {
  const reason = shorten(
    oneLine(cause instanceof Error ? cause.message : String(cause)),
    200,
  ).replace(/\.$/, '');
  return new Refusal(
    'import_damaged',
    `The ${format} file is cut short or damaged: ${reason}. Export it again.`,
    { format, reason },
  );
}

/** Runs a library's parser, whose errors all mean a damaged file. */
export async function parsing<Result>(
  format: string,
  parse: () => Result | Promise<Result>,
) {
  try {
    return await parse();
  } catch (error) {
    throw error instanceof Refusal ? error : damaged(format, error);
  }
}

export function checkRowCount(count: number) {
  if (count > LIMITS.rows) {
    throw new Refusal(
      'import_too_many_rows',
      `The file has more than the limit of ${LIMITS.rows.toLocaleString('en')} rows or events.`,
      { limit: LIMITS.rows },
    );
  }
}

/** Empty rows don't count towards the limit, as far down as a spreadsheet goes. */
export function checkRowNumber(number: number) {
  if (number > LAST_SPREADSHEET_ROW) {
    checkRowCount(number);
  }
}

export const rowTooLarge = (row: number) =>
  new Refusal(
    'import_row_too_large',
    `Row ${row} is larger than the limit of ${megabytes(LIMITS.rowBytes)} MB. A quote in it may never be closed.`,
    { row, megabytes: megabytes(LIMITS.rowBytes) },
  );

export const tooHeavy = () =>
  new Refusal(
    'import_too_heavy',
    'Reading the file takes too much memory or time. Remove the rows and columns that are not programme.',
  );

/** Empty cells count too, since the libraries hold them all. */
export function checkCellCount(count: number) {
  if (count > MOST_CELLS) {
    throw tooHeavy();
  }
}

export const interrupted = () =>
  new Refusal(
    'import_interrupted',
    'The import was interrupted. Start it again.',
  );
