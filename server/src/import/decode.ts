import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';

/** The three encodings that spreadsheets save. A statistical detector takes short French files for Czech. */
export const encodingOf = (bytes: Buffer) =>
  bytes.subarray(0, 16).includes(0)
    ? 'utf-16'
    : isUtf8(bytes)
      ? 'utf-8'
      : 'windows-1252';

export const decode = (bytes: Buffer) => iconv.decode(bytes, encodingOf(bytes));
