import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { LIMITS } from '@congress/core/limits';
import { importFile } from '../../src/import/importFile';
import { Refusal } from '../../src/refusal';
import {
  csv,
  frabXml,
  HEADER,
  ICS,
  JSON_SCHEDULE,
  ROWS,
  workbook,
  XML,
} from './samples';
import { importBench, saved } from './support';

const { context, create } = await importBench();
const CSV = csv([HEADER, ...ROWS]);
const XLSX = await workbook({ Programme: [HEADER, ...ROWS] });
const congress = await create(CSV);
const before = await congress.row();

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const withSheet = (change: (xml: string) => string) => {
  const parts = unzipSync(XLSX);
  return zipSync({
    ...parts,
    [SHEET_PATH]: strToU8(change(strFromU8(parts[SHEET_PATH]!))),
  });
};

/** A zip whose header understates what it holds. */
function zipBomb() {
  const zip = Buffer.from(
    zipSync(
      { 'xl/workbook.xml': new Uint8Array(LIMITS.xlsxUnpackedBytes + 1) },
      { level: 1 },
    ),
  );
  zip.writeUInt32LE(1000, 22);
  return zip;
}

const REFUSED: [
  what: string,
  code: string,
  content: () => string | Uint8Array,
][] = [
  ['an empty file', 'import_empty', () => ''],
  ['a header alone', 'import_empty', () => csv([HEADER])],
  ['a schedule with no events', 'import_empty', () => frabXml('')],
  ['a PDF', 'import_format', () => '%PDF-1.7\n1 0 obj'],
  [
    'an old Excel file',
    'import_format',
    () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(2000, '0'), 'hex'),
  ],
  [
    'a web page',
    'import_format',
    () => '<!DOCTYPE html><html><body>Sign in</body></html>',
  ],
  ['other JSON', 'import_format', () => '{"error": "expired"}'],
  [
    'another zip',
    'import_format',
    () => zipSync({ 'word/document.xml': strToU8('<w/>') }),
  ],
  [
    'a CSV cut in a row',
    'import_damaged',
    () => CSV.slice(0, CSV.indexOf('Hall B')),
  ],
  [
    'a CSV cut in a quote',
    'import_damaged',
    () => CSV.slice(0, CSV.indexOf('Second')),
  ],
  ['a cut XLSX', 'import_damaged', () => XLSX.subarray(0, XLSX.length / 2)],
  ['a cut XML', 'import_damaged', () => XML.slice(0, -30)],
  ['a cut JSON', 'import_damaged', () => JSON_SCHEDULE.slice(0, -30)],
  ['a cut calendar', 'import_damaged', () => ICS.slice(0, -15)],
  [
    'too many rows',
    'import_too_many_rows',
    () => `Title,When\n${'a,b\n'.repeat(LIMITS.rows + 1)}`,
  ],
  [
    'a huge row',
    'import_row_too_large',
    () => `${CSV}"${'x'.repeat(2 * LIMITS.rowBytes)}`,
  ],
  [
    'a row of endless cells',
    'import_row_too_large',
    () => `${CSV}${','.repeat(2 * LIMITS.rowBytes)}x\n`,
  ],
  ['a zip that unpacks past the limit', 'import_unpacks_too_large', zipBomb],
  [
    'a cell in the far corner',
    'import_too_heavy',
    () =>
      withSheet(xml =>
        xml.replace(
          '</sheetData>',
          '<row r="90000"><c r="XFD90000"><v>1</v></c></row></sheetData>',
        ),
      ),
  ],
  [
    'an entity bomb',
    'import_entities',
    () =>
      XML.replace(
        '<schedule>',
        '<!DOCTYPE s [<!ENTITY a "aaaa"><!ENTITY b "&a;&a;&a;">]><schedule>&b;',
      ),
  ],
];
for (const [what, code, content] of REFUSED) {
  test(`${what} is refused, and the programme stays`, async () => {
    await assert.rejects(congress.again(content(), { force: true }), { code });
    assert.deepEqual(await congress.row(), before);
  });
}

test("a file past its format's limit is refused", async () => {
  for (const [start, limit] of [
    [CSV, LIMITS.csvBytes],
    [XML.padEnd(5000), LIMITS.programmeFileBytes],
  ] as const) {
    const path = saved(start);
    truncateSync(path, limit + 1);
    await assert.rejects(importFile(context, path), {
      code: 'too_large',
      details: { megabytes: limit / 2 ** 20 },
    });
  }
});

test('a large CSV that is cut is refused with its row, and read if whole', async () => {
  const row = [...ROWS[0]!, `"Safe", or\nnot? ${'Yes. '.repeat(40_000)}`];
  const large = csv([[...HEADER, 'Notes'], ...Array(110).fill(row)]);
  await assert.rejects(congress.again(large.slice(0, -9)), /quote in row 111 /);
  await assert.rejects(
    congress.again(`${large}Valves,2025`),
    /row 112 ends after 2 /,
  );
  assert.equal((await congress.again(large, { dryRun: true })).talks, 110);
});

const mutations = fc.array(
  fc.record({
    at: fc.integer({ min: 0, max: 9999 }).map(value => (value * 7919) % 10_000),
    remove: fc.constantFrom(0, 0, 1, 2, 7, 40),
    insert: fc.oneof(
      fc.constantFrom(
        '',
        '"',
        ',',
        ';',
        '\n',
        '<',
        '>',
        '&',
        '{',
        ':',
        '-',
        '0',
        '99999999999',
        'null',
        '\0',
        'é',
        '__proto__',
      ),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
  }),
  { minLength: 1, maxLength: 3 },
);
type Mutations =
  typeof mutations extends fc.Arbitrary<infer Value> ? Value : never;

const mutate = (original: string | Uint8Array, changes: Mutations) =>
  changes.reduce((bytes, { at, remove, insert }) => {
    const index = Math.floor((at / 10_000) * bytes.length);
    return Buffer.concat([
      bytes.subarray(0, index),
      Buffer.from(insert),
      bytes.subarray(index + remove),
    ]);
  }, Buffer.from(original));

const MUTANTS: Record<string, (changes: Mutations) => Uint8Array> = {
  CSV: changes => mutate(CSV, changes),
  XML: changes => mutate(XML, changes),
  JSON: changes => mutate(JSON_SCHEDULE, changes),
  iCalendar: changes =>
    mutate(
      ICS.replace(
        'DURATION',
        'RRULE:FREQ=WEEKLY;BYDAY=SU,MO;COUNT=3\r\nDURATION',
      ),
      changes,
    ),
  'zip of an XLSX': changes => mutate(XLSX, changes),
  'sheet of an XLSX': changes => withSheet(xml => String(mutate(xml, changes))),
};
for (const [format, mutant] of Object.entries(MUTANTS)) {
  test(`a mutated ${format} is read or refused`, { timeout: 120_000 }, () =>
    fc.assert(
      fc.asyncProperty(mutations, async changes => {
        const outcome = await congress
          .again(mutant(changes), { dryRun: true })
          .catch(error => error);
        assert.ok(
          outcome instanceof Refusal || outcome.sessions > 0,
          outcome.stack,
        );
      }),
      { seed: 5, numRuns: Number(process.env.RUNS ?? 100) },
    ),
  );
}
