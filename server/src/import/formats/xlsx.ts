import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { LIMITS } from '@congress/core/limits';
import { DAY, SECOND, toIso } from '@congress/core/time/zone';
import { Refusal } from '../../refusal';
import type { Reading } from '../records';
import {
  checkRowCount,
  megabytes,
  parsing,
  rowTooLarge,
  tooHeavy,
  wrongFormat,
} from '../refusals';
import { readSheets } from '../sheet/readSheets';

/** Deflate shrinks at most a thousandfold, which bounds what one step can unpack. */
const STEP_BYTES = 8 * 1024;
const ROWS_ABOVE_DATA = 1000;
const LAST_EXCEL_ROW = 2 ** 20;
/** The library fills the whole rectangle up to the furthest cell. */
const MOST_CELLS = 10_000_000;
const ADDRESS =
  /<(?:\w+:)?(?:row [^<>]*?\br="(\d+)"|c [^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>)/g;

const columnNumber = (letters: string) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);

/** Follows a sheet's XML, and refuses it as soon as its cells reach too far. */
function extentChecker() {
  let [rows, columns, tail] = [0, 0, ''];
  return (chunk: Uint8Array) => {
    const xml =
      tail +
      Buffer.from(chunk.buffer, chunk.byteOffset, chunk.length).toString(
        'latin1',
      );
    for (const [, anyRow, letters = '', row = 0] of xml.matchAll(ADDRESS)) {
      if (Number(anyRow) > LAST_EXCEL_ROW) {
        checkRowCount(Number(anyRow));
      }
      rows = Math.max(rows, Number(row));
      columns = Math.max(columns, columnNumber(letters));
    }
    checkRowCount(rows - ROWS_ABOVE_DATA);
    if (rows * columns > MOST_CELLS) {
      throw tooHeavy();
    }
    tail = xml.slice(-200);
  };
}

/** Unpacks without keeping anything, since the sizes that a zip declares can be false. */
function checkArchive(bytes: Buffer) {
  let unpacked = 0;
  let hasWorkbook = false;
  const checkSize = (size: number) => {
    if (size > LIMITS.xlsxUnpackedBytes) {
      const limit = megabytes(LIMITS.xlsxUnpackedBytes);
      throw new Refusal(
        'import_unpacks_too_large',
        `The file unpacks to more than the limit of ${limit} MB. Save the programme as CSV.`,
        { megabytes: limit },
      );
    }
  };
  const archive = new Unzip(entry => {
    checkSize(unpacked + (entry.originalSize ?? 0));
    hasWorkbook ||= entry.name === 'xl/workbook.xml';
    const checkExtent = entry.name.includes('worksheets/')
      ? extentChecker()
      : null;
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      checkSize((unpacked += chunk.length));
      checkExtent?.(chunk);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(
      bytes.subarray(start, start + STEP_BYTES),
      start + STEP_BYTES >= bytes.length,
    );
  }
  if (!hasWorkbook) {
    throw wrongFormat('a zip archive, but not a whole Excel workbook');
  }
}

/** The library gives 09:30 as 09:29:59.999. */
const wallOf = (date: Date) => Math.round(date.getTime() / SECOND) * SECOND;

function textOf(cell: unknown, columnHasTimes: boolean) {
  if (!(cell instanceof Date)) {
    return String(cell ?? '');
  }
  const iso = toIso(wallOf(cell));
  // A time alone falls on the day from which the workbook counts.
  return cell.getUTCFullYear() < 1905
    ? iso.slice(11, 19)
    : iso.slice(0, columnHasTimes ? 19 : 10);
}

function rowsOf(data: unknown[][]) {
  const timed = (data[0] ?? []).map((_cell, column) =>
    data.some(
      ({ [column]: cell }) => cell instanceof Date && wallOf(cell) % DAY !== 0,
    ),
  );
  return data.flatMap((values, index) => {
    const cells = values.map((cell, column) =>
      textOf(cell, timed[column] ?? false),
    );
    if (cells.reduce((sum, cell) => sum + cell.length, 0) > LIMITS.rowBytes) {
      throw rowTooLarge(index + 1);
    }
    return cells.some(cell => cell.trim() !== '')
      ? { number: index + 1, cells }
      : [];
  });
}

export async function readXlsx(bytes: Buffer, reading: Reading) {
  const sheets = await parsing('XLSX', async () => {
    checkArchive(bytes);
    const workbook = await readWorkbook(bytes);
    return workbook.map(({ sheet, data }) => ({
      name: sheet,
      rows: rowsOf(data),
    }));
  });
  return readSheets(sheets, reading);
}
