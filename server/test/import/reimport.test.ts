import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { HOUR } from '@congress/core/time/zone';
import { publishProgramme } from '../../src/bundle/publish';
import { sessionType } from '../../src/import/plan/sessionType';
import { importBench, lines } from './support';

const { context, create } = await importBench();

const SHEET = lines(
  'Session code,Session title,Date,Time,Room,Type,Talk number,Talk title,Speakers,Affiliations',
  'S1,Sepsis,2025-04-13,09:00-10:00,Hall A,Meet-the-Expert,,Welcome,Ann Lee,Oslo',
  'S1,Sepsis,2025-04-13,09:00-10:00,Hall A,Meet-the-Expert,O7,Fluids,Bo Chen,Ulm',
  'S1,Sepsis,2025-04-13,09:00-10:00,Hall A,Meet-the-Expert,,Steroids in septic shock,Eva Roth,',
  ',Valves,2025-04-13,09:00-10:00,Hall B,,,Welcome,Ida Berg,',
  ',Valves,2025-04-13,09:00-10:00,Hall B,,,TAVI,Max Ott,',
  ',Coffee,2025-04-13,10:00-10:30,Foyer,,,,,',
  ',Coffee,2025-04-13,15:00-15:30,Foyer,,,,,',
  ',Lipids,2025-04-13,11:00-12:00,Hall A,,,,Ann Lee,Oslo',
  ',Closing,2025-04-14,11:00-12:00,Hall A,,,,,',
);
const without = (pattern: RegExp, sheet = SHEET) =>
  lines(
    ...sheet
      .trim()
      .split('\n')
      .filter(row => !pattern.test(row)),
  );
const counts = ({ added, removed, moved, talksAdded, talksRemoved }: any) => [
  added,
  removed,
  moved,
  talksAdded,
  talksRemoved,
];
const NINE = Date.parse('2025-04-13T07:00:00Z');

test('the same file, in any order, changes nothing', async () => {
  const congress = await create(SHEET);
  const before = await congress.row();
  const rows = SHEET.trim().split('\n');
  await congress.again(SHEET);
  await congress.again(
    lines(rows[0]!, ...rows.slice(6).reverse(), ...rows.slice(1, 6)),
  );
  assert.deepEqual(await congress.row(), before);
});

test('sessions keep their ids by code, by title, and by slot with a shared speaker', async () => {
  const congress = await create(SHEET);
  const before = await congress.ids();
  const [morning] = (await congress.sessions()).filter(
    session => session.title === 'Coffee',
  );
  const report = await congress.again(
    SHEET.replaceAll(
      'Sepsis,2025-04-13,09:00-10:00',
      'Shock,2025-04-14,13:00-14:00',
    )
      .replaceAll(
        'Valves,2025-04-13,09:00-10:00,Hall B',
        'VALVES,2025-04-13,16:00-17:00,Hall C',
      )
      .replace('Lipids', 'Cholesterol')
      .replace('10:00-10:30', '10:15-10:45')
      .replace('Closing', 'Closing!'),
  );
  const after = await congress.ids();
  assert.deepEqual(counts(report), [0, 0, 3, 0, 0]);
  assert.deepEqual(
    [after.Shock, after.VALVES, after.Cholesterol, after.Coffee],
    [before.Sepsis, before.Valves, before.Lipids, before.Coffee],
  );
  assert.equal(
    (await congress.sessions()).find(({ id }) => id === morning!.id)!.startsAt,
    '2025-04-13T08:15:00.000Z',
  );

  const { manifest } = await congress.row();
  await context.write(transaction =>
    publishProgramme(transaction, congress.id, 'all'),
  );
  assert.equal(
    (await congress.row()).manifest,
    manifest,
    'the import published all that it changed',
  );
});

test('another session in the same slot is not the old one', async () => {
  const congress = await create(SHEET);
  const report = await congress.again(
    SHEET.replace(/Lipids(.*)Ann Lee,Oslo/, 'Stroke$1Tom Fox,'),
  );
  assert.deepEqual(counts(report), [1, 1, 0, 0, 0]);
});

test('talks keep their ids by number, by a nearly equal title, and across sessions', async () => {
  const congress = await create(SHEET);
  const before = await congress.ids();
  const report = await congress.again(
    `${without(/TAVI/).replace('Fluids', 'Saline').replace('Steroids in', 'Steroid use in')},Lipids,2025-04-13,11:00-12:00,Hall A,,,TAVI,Max Ott,\n`,
  );
  const after = await congress.ids();
  assert.deepEqual(counts(report), [0, 0, 0, 0, 0]);
  assert.deepEqual(
    [after.Saline, after['Steroid use in septic shock'], after.TAVI],
    [before.Fluids, before['Steroids in septic shock'], before.TAVI],
  );
  assert.equal(
    (await congress.sessions()).find(({ title }) => title === 'Lipids')!
      .talks[0]!.title,
    'TAVI',
  );
});

test("a common title doesn't move between sessions", async () => {
  const congress = await create(SHEET);
  const report = await congress.again(
    `${without(/Welcome/)},Lipids,2025-04-13,11:00-12:00,Hall A,,,Welcome,,\n`,
    { force: true },
  );
  assert.deepEqual(counts(report), [0, 0, 0, 1, 2]);
});

test('what is left out is cancelled, and returns with its id', async () => {
  const congress = await create(SHEET);
  const before = await congress.sessions();
  assert.deepEqual(
    counts(await congress.again(without(/Lipids|Fluids/))),
    [0, 1, 0, 0, 1],
  );
  assert.deepEqual(counts(await congress.again(SHEET)), [1, 0, 0, 1, 0]);
  assert.deepEqual(await congress.sessions(), before);
});

test('a status of cancelled cancels', async () => {
  const sheet = (status: string) =>
    lines(
      'Title,When,Status',
      `A,2025-04-13 09:00-10:00,${status}`,
      ...[...'BCD'].map(title => `${title},2025-04-13 09:00-10:00,`),
    );
  const congress = await create(sheet('confirmed'));
  assert.deepEqual(
    counts(await congress.again(sheet('Annulé'))),
    [0, 1, 0, 0, 0],
  );
});

test('a skipped row never cancels what it stands for', async () => {
  const congress = await create(SHEET);
  const before = await congress.row();
  const report = await congress.again(
    SHEET.replace('Lipids,2025-04-13', 'Lipids,tbc')
      .replace('09:00-10:00,Hall B,,,TAVI', 'later,Hall B,,,TAVI')
      .replace('Closing', ''),
  );
  assert.equal(report.problems.length, 3);
  assert.deepEqual(await congress.row(), before);
});

test('cancelling over a quarter, or a whole day, needs force', async () => {
  const congress = await create(SHEET);
  const before = await congress.row();
  for (const pattern of [/Coffee/, /Welcome/, /Closing/]) {
    await assert.rejects(congress.again(without(pattern)), {
      code: 'import_needs_force',
    });
    assert.ok(
      (await congress.again(without(pattern), { dryRun: true }))
        .needsConfirmation,
    );
  }
  assert.deepEqual(await congress.row(), before);
  assert.deepEqual(
    (await congress.again(without(/Closing/), { force: true })).emptiedDays,
    ['2025-04-14'],
  );
});

test("the congress's dates cover its sessions", async () => {
  const congress = await create(SHEET);
  for (const day of ['2025-04-16', '2025-04-14']) {
    await congress.again(SHEET.replace('2025-04-14', day));
    assert.equal((await congress.row()).endDate, day);
  }
});

test('console edits, additions, cancellations and links survive', async () => {
  const congress = await create(SHEET);
  const ids = await congress.ids();
  const lipids = await context.db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', ids.Lipids!)
    .executeTakeFirstOrThrow();
  const [ann] = await congress.speakers();
  await context.write(({ db }) =>
    db
      .insertInto('sessions')
      .values({ ...lipids, id: randomUUID(), title: 'By hand', imported: null })
      .execute(),
  );
  await congress.edit('sessions', ids.Valves!, {
    title: 'Renamed',
    startsAt: NINE + HOUR,
    endsAt: NINE + 2 * HOUR,
  });
  await congress.edit('sessions', ids.Closing!, { cancelled: 1 });
  await congress.edit('talks', ids.Fluids!, { cancelled: 1 });
  await congress.edit('rooms', lipids.roomId!, { name: 'Auditorium' });
  await congress.edit('speakers', ann!.id, {
    name: 'Ann B. Lee',
    email: 'ann@example.org',
  });
  const before = await congress.row();
  assert.deepEqual((await congress.again(SHEET)).collisions, []);
  assert.deepEqual(await congress.row(), before);

  await congress.again(
    SHEET.replaceAll('Hall B', 'Hall C').replaceAll('Oslo', 'Bergen'),
  );
  const sessions = await congress.sessions();
  const { title, startsAt, room } = sessions.find(
    ({ id }) => id === ids.Valves,
  )!;
  assert.deepEqual(
    [title, startsAt, room],
    ['Renamed', '2025-04-13T08:00:00.000Z', 'Hall C'],
  );
  assert.equal(
    sessions.find(session => session.title === 'By hand')!.room,
    'Auditorium',
  );
  const { id, affiliation, email } = (await congress.speakers())[0]!;
  assert.deepEqual(
    [id, affiliation, email],
    [ann!.id, 'Bergen', 'ann@example.org'],
  );
});

test("in a collision the console's value stays, until the file is preferred", async () => {
  const congress = await create(SHEET);
  await congress.edit('sessions', (await congress.ids()).Lipids!, {
    startsAt: NINE,
    endsAt: NINE + HOUR,
  });
  const next = SHEET.replace(
    '2025-04-13,11:00-12:00',
    '2025-04-13,13:00-14:00',
  );
  const { collisions, moved } = await congress.again(next);
  assert.equal(moved, 0);
  assert.deepEqual(collisions, [
    {
      title: 'Lipids',
      field: 'time',
      inConsole: '2025-04-13 09:00–10:00',
      inFile: '2025-04-13 13:00–14:00',
    },
  ]);
  assert.equal((await congress.again(next, { preferFile: true })).moved, 1);
  assert.deepEqual((await congress.again(next)).collisions, []);
});

test('an absent column changes nothing, and an emptied cell clears', async () => {
  const congress = await create(SHEET);
  const before = await congress.row();
  const outline = [
    'Sepsis,2025-04-13 09:00-10:00',
    'Valves,2025-04-13 09:00-10:00',
    'Coffee,2025-04-13 10:00-10:30',
    'Coffee,2025-04-13 15:00-15:30',
    'Lipids,2025-04-13 11:00-12:00',
    'Closing,2025-04-14 11:00-12:00',
  ];
  await congress.again(lines('Title,When', ...outline));
  assert.deepEqual(await congress.row(), before);
  assert.equal(
    (await congress.again(lines('Title,When,Room', ...outline))).rooms,
    0,
  );
});

test('the type follows from the label, else the title, and corrections last', async () => {
  const LABELS = {
    plenary: [
      'Keynote Lecture',
      'Séance plénière',
      'Plenarsitzung',
      'Conferencia magistral',
    ],
    oral: [
      'ePoster Flash Session',
      'Communications orales',
      'Freie Vorträge',
      'Casos clínicos',
    ],
    poster: [
      'ePosters',
      'Posterbegehung',
      'Pósteres',
      'Communications affichées',
    ],
    workshop: ['Hands-on', 'Atelier', 'Taller'],
    symposium: ['Posterior and temporal lobes', 'Showcase'],
  };
  for (const [type, labels] of Object.entries(LABELS)) {
    labels.forEach(label =>
      assert.deepEqual(
        [label, sessionType(label, 'Workshop'), sessionType(null, label)],
        [label, type, type],
      ),
    );
  }
  const congress = await create(SHEET);
  await congress.again(SHEET, { types: { 'meet-the-expert': 'workshop' } });
  assert.deepEqual((await congress.again(SHEET)).types, [
    { label: 'Meet-the-Expert', type: 'workshop', sessions: 1 },
  ]);
  assert.equal((await congress.sessions())[0]!.type, 'workshop');
});
