import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { HOUR } from '@congress/core/time/zone';
import { asCsv } from '../../src/export/asCsv';
import { readForExport } from '../../src/export/exportProgramme';
import {
  needsRealProgrammes,
  realProgramme,
  REPOSITORY,
} from '../support/programmes';
import { importBench } from './support';

const { context, create, read } = await importBench();
const TEMPLATE = readFileSync(`${REPOSITORY}/docs/programme-template.csv`);
const exported = async (id: string) =>
  asCsv(await readForExport(context.db, id), {});

async function assertRoundTrip(congress: Awaited<ReturnType<typeof create>>) {
  const before = await congress.row();
  const sheet = await exported(congress.id);
  const { problems, collisions, unknownColumns } = await congress.again(sheet);
  assert.deepEqual([...problems, ...collisions, ...unknownColumns], []);
  assert.deepEqual(await congress.row(), before);
  return sheet;
}

test('the sheet imports back with no change, and gives the same programme elsewhere', async () => {
  const sheet = await assertRoundTrip(await create(TEMPLATE));
  assert.deepEqual(await read(sheet), await read(TEMPLATE));
});

test('also after console edits, across midnight and in the hour that repeats', async () => {
  const congress = await create(TEMPLATE);
  const [first, second, , last] = await congress.sessions();
  const startsAt = Date.parse('2027-10-31T01:30:00Z');
  await congress.edit('sessions', first!.id, {
    type: 'poster',
    startsAt,
    endsAt: startsAt + 30 * HOUR,
  });
  await congress.edit('sessions', last!.id, { cancelled: 1 });
  await congress.edit('talks', second!.talks[0]!.id, { cancelled: 1 });
  await context.write(({ db }) =>
    db
      .updateTable('congresses')
      .set({ endDate: '2027-10-31' })
      .where('id', '=', congress.id)
      .execute(),
  );
  await congress.edit('sessions', second!.id, { title: ' Spaces  as typed ' });
  await assertRoundTrip(congress);
});

test('any text survives, and no cell can run as a formula', async () => {
  const pieces = [
    '=',
    '+',
    '-',
    '@',
    "'",
    '"',
    ';',
    ',',
    '(',
    ')',
    '\n',
    '\t',
    ' ',
    'TBA',
    ' and ',
    'Zoë',
    'SUM(A1)',
    '<b>',
    '|',
  ];
  const text = fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 6 })
    .map(parts => parts.join(''))
    .filter(value => value.trim() !== '');
  await fc.assert(
    fc.asyncProperty(
      fc.array(text, { minLength: 6, maxLength: 6 }),
      async ([title, abstract, name, affiliation, bio, track]) => {
        const congress = await create(TEMPLATE);
        const session = (await congress.sessions())[1]!;
        await congress.edit('sessions', session.id, { title, abstract, track });
        await congress.edit('talks', session.talks[0]!.id, { title, abstract });
        for (const speaker of (await congress.speakers()).slice(0, 3)) {
          await congress.edit('speakers', speaker.id, {
            name: `${name}${speaker.name.at(-1)}`,
            affiliation,
            bio,
          });
        }
        const cells = parse(await assertRoundTrip(congress), {
          bom: true,
        }).flat();
        assert.deepEqual(
          cells.filter(cell => /^\s*[=+\-@]/.test(cell)),
          [],
        );
      },
    ),
    { seed: 5, numRuns: Number(process.env.RUNS ?? 20) },
  );
});

test(
  'published programmes export and import back with no change',
  needsRealProgrammes,
  async () => {
    for (const name of [
      'midl-2023.csv',
      'precision-nutrition-2022.csv',
      'cccamp-2019.json',
      'jres-2022.ics',
    ]) {
      await assertRoundTrip(await create(readFileSync(realProgramme(name))));
    }
  },
);
