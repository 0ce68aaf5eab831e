import { pipeline } from 'node:stream/promises';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { LIMITS } from '@congress/core/limits';
import { encodingOf } from '../decode';
import type { Reading } from '../records';
import {
  checkCellCount,
  checkRowCount,
  checkRowNumber,
  damaged,
  rowTooLarge,
} from '../refusals';
import { findHeader, type Row } from '../sheet/columns';
import { readSheets } from '../sheet/readSheets';

const CHUNK_BYTES = 64 * 1024;
const ROWS_ABOVE_DATA = 50;
/** The parser takes over a second for more than this. */
const SLOW_BYTES = 20 * 2 ** 20;

const LENIENT: Options = {
  relax_quotes: true,
  skip_empty_lines: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** The separator with which the top of the file shows the best header. */
function delimiterOf(top: string, { columns }: Reading) {
  const scored = [',', ';', '\t'].map(delimiter => {
    const records = parseAtOnce(top, {
      ...LENIENT,
      delimiter,
      to: ROWS_ABOVE_DATA,
      skip_records_with_error: true,
    });
    const rows = records.map((cells, number) => ({ cells, number }));
    return { delimiter, score: findHeader(rows, columns).score };
  });
  return scored.sort((a, b) => b.score - a.score)[0]?.delimiter ?? ',';
}

/** Programs write every cell of every row, so a short last row with no line break was cut. */
function checkEnd(rows: Row[], bytes: Buffer) {
  const [last, ...before] = rows.slice(-ROWS_ABOVE_DATA).reverse();
  const width = before[0]?.cells.length ?? 0;
  const endsLine = bytes.subarray(-2).some(byte => byte === 10 || byte === 13);
  const even = before.slice(0, 5).every(row => row.cells.length === width);
  if (last && !endsLine && even && last.cells.length < width) {
    throw damaged(
      'CSV',
      `row ${last.number} ends after ${last.cells.length} of ${width} cells`,
    );
  }
}

/** Cuts each stretch of text down to one letter. The rows, cells and quotes stay as they are. */
function outliner(delimiter: string) {
  const stretch = new RegExp(`[^\\s"${delimiter}][^\r\n"${delimiter}]*`, 'g');
  return (text: string) => text.replace(stretch, 'x');
}

/** Parses chunk by chunk, to refuse as soon as a limit is passed or the end is found cut. */
async function readRows(
  bytes: Buffer,
  encoding: string,
  delimiter: string,
  reduce = (text: string) => text,
) {
  const rows: Row[] = [];
  let [number, cellCount, lengthSinceRow] = [0, 0, 0];
  const parser = parse({
    ...LENIENT,
    delimiter,
    max_record_size: LIMITS.rowBytes,
    on_record(cells, { records, empty_lines: emptyLines }) {
      number = records + emptyLines;
      lengthSinceRow = 0;
      checkRowNumber(number);
      checkCellCount((cellCount += cells.length));
      if (cells.some(cell => cell.trim() !== '')) {
        checkRowCount(rows.push({ number, cells }) - ROWS_ABOVE_DATA);
      }
      return null;
    },
  });
  function* chunks() {
    const decoder = iconv.getDecoder(encoding);
    for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
      // The library's own limit doesn't count separators.
      if (lengthSinceRow > LIMITS.rowBytes + 2 * CHUNK_BYTES) {
        throw rowTooLarge(number + 1);
      }
      const text = decoder.write(bytes.subarray(start, start + CHUNK_BYTES));
      lengthSinceRow += text.length;
      yield reduce(text);
    }
    yield decoder.end() ?? '';
  }
  await pipeline(chunks, parser.resume()).catch((error: unknown) => {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw error.code === 'CSV_MAX_RECORD_SIZE'
      ? rowTooLarge(number + 1)
      : damaged('CSV', `a quote in row ${number + 1} is never closed`);
  });
  checkEnd(rows, bytes);
  return rows;
}

export async function readCsv(bytes: Buffer, reading: Reading) {
  const top = bytes.subarray(0, CHUNK_BYTES);
  const topEncoding = encodingOf(top);
  const delimiter = delimiterOf(iconv.decode(top, topEncoding), reading);
  if (bytes.length > SLOW_BYTES) {
    // The outline shows a fault at the file's end in a fraction of the time.
    await readRows(bytes, topEncoding, delimiter, outliner(delimiter));
  }
  const rows = await readRows(bytes, encodingOf(bytes), delimiter);
  return readSheets([{ rows, delimited: true }], reading);
}
