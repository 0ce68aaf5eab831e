import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { Refusal } from '../refusal';
import { encodingOf } from './decode';

/** How Windows-1252 shows UTF-8's é, ü and ’, an old Mac's or DOS's accents, and a byte that it lacks. */
const GARBLED = /Ã[¡-¼]|â€|^ï»¿|[a-z][ŽŸŠ‚]|\ufffd/;

/** A file that is valid Unicode says what its author saw, such marks included. */
export const mayBeGarbled = (bytes: Buffer, encoding: string) =>
  !/^utf-16/i.test(encoding) && !isUtf8(bytes);

export function refuseGarbled(text: string, row: number) {
  if (GARBLED.test(text)) {
    throw new Refusal(
      'import_encoding',
      `The file is cut short, or its text encoding is mixed or unusual, so row ${row} would be garbled. Save it again as UTF-8.`,
      { row },
    );
  }
}

/** A whole file's text. Refuses one that no single encoding reads rightly. */
export function checkedText(bytes: Buffer) {
  const encoding = encodingOf(bytes);
  const text = iconv.decode(bytes, encoding);
  if (mayBeGarbled(bytes, encoding)) {
    text.split('\n').forEach((line, index) => refuseGarbled(line, index + 1));
  }
  return text;
}
