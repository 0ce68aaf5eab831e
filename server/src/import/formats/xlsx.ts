import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { LIMITS } from '@congress/core/limits';
import { DAY, SECOND, toIso } from '@congress/core/time/zone';
import { Refusal } from '../../refusal';
import type { Reading } from '../records';
import {
  checkCellCount,
  checkRowCount,
  checkRowNumber,
  damaged,
  megabytes,
  parsing,
  rowTooLarge,
  wrongFormat,
} from '../refusals';
import { readSheets } from '../sheet/readSheets';

/** Deflate shrinks at most a thousandfold, which bounds what one step can unpack. */
const STEP_BYTES = 8 * 1024;
const END_OF_ZIP = 'PK\x05\x06';
const ROWS_ABOVE_DATA = 1000;

const ROW_OR_CELL = /<(?:[^\s<>:]*:)?(row|c)\s([^>]{0,1000})>/g;
const ADDRESS = /(?:^|[\s"'])r\s*=\s*["']?([A-Z]*)([^"']*)/g;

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
    for (const [, tag, attributes = ''] of xml.matchAll(ROW_OR_CELL)) {
      for (const [, letters = '', row = ''] of attributes.matchAll(ADDRESS)) {
        if (!/^\d+$/.test(row) || letters.length > 3) {
          throw damaged('XLSX', `no cell has the address ${letters}${row}`);
        }
        checkRowNumber(Number(row));
        // Empty cells that only carry a style close themselves.
        if (tag === 'c' && !attributes.endsWith('/')) {
          rows = Math.max(rows, Number(row));
          columns = Math.max(columns, columnNumber(letters));
        }
      }
    }
    checkRowCount(rows - ROWS_ABOVE_DATA);
    // The library fills the whole rectangle up to the furthest cell.
    checkCellCount(rows * columns);
    tail = xml.slice(-200);
  };
}

function checkUnpackedSize(size: number) {
  if (size > LIMITS.xlsxUnpackedBytes) {
    const limit = megabytes(LIMITS.xlsxUnpackedBytes);
    throw new Refusal(
      'import_unpacks_too_large',
      `The file unpacks to more than the limit of ${limit} MB. Save the programme as CSV.`,
      { megabytes: limit },
    );
  }
}

/**
 * Unpacks and counts, since the sizes that a zip declares can be false. The library gets a new zip of
 * just what was checked, because its own unzip can hang on a damaged one.
 */
function checkedArchive(bytes: Buffer) {
  if (bytes.lastIndexOf(END_OF_ZIP) < 0) {
    throw damaged('XLSX', 'its end is missing');
  }
  let unpacked = 0;
  const parts = new Map<string, Uint8Array>();
  const archive = new Unzip(entry => {
    checkUnpackedSize(unpacked + (entry.originalSize ?? 0));
    const checkExtent = entry.name.includes('worksheets/')
      ? extentChecker()
      : null;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) {
        throw error;
      }
      checkUnpackedSize((unpacked += chunk.length));
      if (/\.(xml|rels)$/.test(entry.name)) {
        checkExtent?.(chunk);
        chunks.push(chunk);
        if (isLast) {
          parts.set(entry.name, Buffer.concat(chunks.splice(0)));
        }
      }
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
  if (!parts.has('xl/workbook.xml')) {
    throw wrongFormat('a zip archive, but not an Excel workbook');
  }
  return Buffer.from(zipSync(Object.fromEntries(parts), { level: 0 }).buffer);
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
    const workbook = await readWorkbook(checkedArchive(bytes));
    return workbook.map(({ sheet, data }) => ({
      name: sheet,
      rows: rowsOf(data),
    }));
  });
  return readSheets(sheets, reading);
}
