import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { LIMITS } from '@congress/core/limits';

export const encodingOf = (bytes: Buffer) =>
  chardet.detect(bytes, {
    // What spreadsheets save. Among all encodings, a short French file passes for Czech.
    includeEncodings: ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be', 'cp1252'],
    // The first accent may be in the last row.
    maxBytes: LIMITS.csvBytes,
  }).encoding ?? 'utf-8';

export const decode = (bytes: Buffer) => iconv.decode(bytes, encodingOf(bytes));
