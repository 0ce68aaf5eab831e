import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '@congress/core/limits';
import { Refusal, tooLarge } from '../refusal';
import { checkSessions } from './checkSessions';
import { decode } from './decode';
import type { ProgrammeFile, Reading } from './records';
import { empty, wrongFormat } from './refusals';

type Reader = (bytes: Buffer, reading: Reading) => Promise<ProgrammeFile>;

interface Format {
  limit: number;
  /** Loaded on demand, so that a command starts without the other formats' libraries. */
  load(): Promise<Reader>;
}

const FORMATS = {
  csv: {
    limit: LIMITS.csvBytes,
    load: async () => (await import('./formats/csv')).readCsv,
  },
  xlsx: {
    limit: LIMITS.xlsxUnpackedBytes,
    load: async () => (await import('./formats/xlsx')).readXlsx,
  },
  xml: {
    limit: LIMITS.programmeFileBytes,
    load: async () => (await import('./formats/frabXml')).readFrabXml,
  },
  json: {
    limit: LIMITS.programmeFileBytes,
    load: async () => (await import('./formats/frabJson')).readFrabJson,
  },
  ics: {
    limit: LIMITS.programmeFileBytes,
    load: async () => (await import('./formats/icalendar')).readICalendar,
  },
} satisfies Record<string, Format>;

/** How old Office files, PDF, RTF, PNG, JPEG and gzip begin. Each could pass for text. */
const OTHER_FORMATS = /^(d0cf11e0|25504446|7b5c7274|89504e47|ffd8ff|1f8b)/;

/** By content, because uploads have no name and people rename files. */
async function formatOf(bytes: Buffer): Promise<Format> {
  const head = bytes.subarray(0, 4096);
  if (head.toString('latin1', 0, 4) === 'PK\x03\x04') {
    return FORMATS.xlsx;
  }
  const text = decode(head).trimStart();
  if (text === '' && head.length === bytes.length) {
    throw empty();
  }
  // eslint-disable-next-line no-control-regex
  const isBinary = (text.match(/[\0-\x08]/g)?.length ?? 0) > text.length / 100;
  if (isBinary || OTHER_FORMATS.test(head.toString('hex', 0, 4))) {
    const { fileTypeFromBuffer } = await import('file-type');
    const kind = (await fileTypeFromBuffer(head).catch(() => null))?.ext;
    throw wrongFormat(
      kind === 'cfb'
        ? 'an old or password-protected Office file'
        : `of another format (${kind?.toUpperCase() ?? 'not text'})`,
    );
  }
  if (/^<[?!a-z]/i.test(text)) {
    return FORMATS.xml;
  }
  if (/^(\{\s*("|\}|$)|\[\s*[[\]{])/.test(text)) {
    return FORMATS.json;
  }
  return /^BEGIN:VCALENDAR/i.test(text) ? FORMATS.ics : FORMATS.csv;
}

function unreadable(path: string, { code }: NodeJS.ErrnoException): never {
  throw code === 'ENOENT'
    ? new Refusal('not_found', `There is no file at ${path}.`)
    : new Refusal(
        'invalid',
        code === 'EISDIR'
          ? `${path} is a folder, not a file.`
          : `The file ${path} can't be read (${code}).`,
      );
}

export async function readProgramme(path: string, reading: Reading) {
  const { size } = await stat(path).catch(error => unreadable(path, error));
  if (size > LIMITS.csvBytes) {
    throw tooLarge(LIMITS.csvBytes);
  }
  const bytes = await readFile(path).catch(error => unreadable(path, error));
  const format = await formatOf(bytes);
  if (bytes.length > format.limit) {
    throw tooLarge(format.limit);
  }
  const read = await format.load();
  return checkSessions(await read(bytes, reading), reading.problems);
}
