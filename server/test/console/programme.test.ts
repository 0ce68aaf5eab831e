import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import { sessionFields } from '@congress/core/console/fields';
import { importFile } from '../../src/import/importFile';
import { scratchFolder } from '../support/scratch';
import { CONGRESS, IMAGE, olga, server, setUp } from './support';

test('only a listed address creates a congress, and becomes its organizer', async () => {
  const body = CONGRESS;
  await assert.rejects(
    (await server.user('ann@example.org')).call('createCongress', { body }),
    { code: 'forbidden' },
  );
  await assert.rejects(
    olga.call('createCongress', { body: { ...body, timezone: 'Vienna' } }),
    { code: 'unknown_zone' },
  );
  const { id } = await olga.call('createCongress', {
    body: { ...body, timezone: 'europe/vienna' },
  });
  const { congresses } = await olga.call('listCongresses');
  const created = congresses.find(each => each.id === id);
  assert.deepEqual(
    [created?.ticket.role, created?.timezone],
    ['organizer', 'Europe/Vienna'],
  );
});

test('a session moves in the congress zone, and a stale or backward edit is refused', async () => {
  const { ids, call, published } = await setUp();
  const read = await call('getSessionFields', 'Valves');
  const save = (changes: object) =>
    call('saveSession', '', { body: { ...read, ...changes } });
  await assert.rejects(save({ end: '09:59' }), { status: 400 });
  await save({ date: '2027-04-08', start: '9.30' });
  await assert.rejects(save({ title: 'Late' }), { code: 'edit_conflict' });
  const programme = await published();
  const { title, startsAt } = programme.sessionById.get(ids.Valves!)!;
  assert.deepEqual(
    [title, startsAt],
    ['Valves', Date.parse('2027-04-08T07:30Z')],
  );
  assert.equal(programme.venue.congress.endDate, '2027-04-08');
  await assert.rejects(call('updateCongress', '', { body: CONGRESS }), {
    code: 'sessions_outside_dates',
  });
});

test('dates and times are read as people type them, and a slip in the year is refused', async () => {
  const { call } = await setUp();
  const read = await call('getSessionFields', 'Valves');
  for (const [date, start] of [
    ['2027-4-6', '9h30'],
    [' 6.4.2027', '0930'],
    ['06.04.2027', '930'],
  ]) {
    assert.deepEqual(sessionFields.parse({ ...read, date, start }), {
      ...read,
      start: '09:30',
    });
  }
  for (const wrong of [
    { date: '4/6/2027' },
    { date: '31.4.2027' },
    { start: '9:3' },
    { start: '9:30 pm' },
  ]) {
    assert.ok(sessionFields.safeParse({ ...read, ...wrong }).error);
  }
  await assert.rejects(
    call('saveSession', '', { body: { ...read, date: '2072-04-06' } }),
    { code: 'far_date' },
  );
  await assert.rejects(
    call('updateCongress', '', {
      body: { ...CONGRESS, endDate: '2072-04-07' },
    }),
    { status: 400 },
  );
});

test('a form read before someone else saved is refused, whatever it edits', async () => {
  const { ids, call, published } = await setUp();
  await call('updateCongress', '', { body: CONGRESS });
  const level = await call('addLevel', '', {
    query: { name: 'Ground' },
    upload: IMAGE,
  });
  const pin = {
    levelId: level.id,
    label: 'B1',
    kind: 'booth',
    roomId: '',
    x: 0.1,
    y: 1 / 3,
  };
  const { id: pinId } = await call('savePin', '', { body: pin });
  const session = await call('getSessionFields', 'Valves');
  for (const [route, was, change] of [
    ['saveRoom', { id: ids['Łódź'], name: 'Łódź' }, { name: 'Hall A' }],
    [
      'saveSpeaker',
      await call('getSpeakerFields', 'Eva Müller'),
      { bio: 'Cardiologist' },
    ],
    ['renameLevel', { name: 'Ground' }, { name: 'Lobby' }],
    ['savePin', { ...pin, id: pinId }, { x: 0.9 }],
    ['updateCongress', CONGRESS, { timezone: 'Europe/Lisbon' }],
  ] as const) {
    await call(route, level.id, { body: { ...was, ...change, was } });
    await assert.rejects(
      call(route, level.id, { body: { ...was, was } }),
      { code: 'edit_conflict' },
      route,
    );
  }
  assert.equal((await published()).venue.pins[0]?.x, 0.9);
  // Its times were read in the old zone.
  await assert.rejects(call('saveSession', '', { body: session }), {
    code: 'edit_conflict',
  });
});

test("talks change places, and the same file again doesn't undo that", async () => {
  const { congressId, call, published } = await setUp();
  const file = join(scratchFolder(), 'programme.csv');
  writeFileSync(
    file,
    [
      'Session,Date,Start,End,Talk',
      ...[...'ABCD'].map(talk => `Orals,2027-04-06,14:00,15:00,Talk ${talk}`),
    ].join('\n'),
  );
  const load = () =>
    importFile(server.context, file, { congress: congressId, force: true });
  async function talks() {
    const { sessions, talksBySession } = await published();
    return talksBySession.get(
      sessions.find(each => each.title === 'Orals')!.id,
    )!;
  }
  const order = async () =>
    (await talks()).map(talk => talk.title.at(-1)).join('');
  await load();
  const [a, b, c] = await talks();
  await call('setCancelled', b!.id, { body: { cancelled: true } });
  await call('moveTalk', c!.id, { body: { direction: 'up' } });
  await call('moveTalk', c!.id, { body: { direction: 'up' } });
  assert.equal(await order(), 'CAD');
  await call('moveTalk', a!.id, { body: { direction: 'down' } });
  assert.equal(await order(), 'CDA');
  await load();
  assert.equal(await order(), 'CDA');
});

test('a room or a speaker in two sessions at once is found, posters aside', async () => {
  const { call, published } = await setUp();
  const names = async () =>
    doubleBookings(await published())
      .map(each => each.name)
      .sort();
  assert.deepEqual(await names(), []);
  await call('saveSession', '', {
    body: { ...(await call('getSessionFields', 'Valves')), start: '09:30' },
  });
  assert.deepEqual(await names(), ['Eva Müller', 'Łódź']);
  const talk = await call('getTalkFields', 'Dosing');
  await assert.rejects(
    call('saveTalk', '', { body: { ...talk, start: '09:20', end: '09:10' } }),
    { code: 'end_before_start' },
  );
  await call('saveTalk', '', {
    body: { ...talk, start: '09:00', end: '09:30' },
  });
  assert.deepEqual(await names(), ['Łódź']);
});

test("a talk's time stays within its session, and an edit doesn't miss the session's move", async () => {
  const { ids, call } = await setUp();
  const read = () => call('getTalkFields', 'Dosing');
  const save = (body: object) => call('saveTalk', '', { body });
  await save({ ...(await read()), start: '09:15' });
  const talk = await read();
  await assert.rejects(save({ ...talk, sessionId: ids.Valves }), {
    code: 'talk_outside_session',
  });
  const session = await call('getSessionFields', talk.sessionId);
  await call('saveSession', '', { body: { ...session, start: '08:30' } });
  await assert.rejects(save(talk), { code: 'edit_conflict' });
  assert.equal((await read()).start, '08:45');
});

test('what is in use names its uses, and can go once they are cancelled', async () => {
  const { call, published } = await setUp();
  await assert.rejects(call('deleteRoom', 'Łódź'), {
    code: 'in_use',
    message: /Valves/,
  });
  await assert.rejects(call('deleteSpeaker', 'Eva Müller'), {
    code: 'in_use',
    message: /Dosing/,
  });
  for (const title of ['β-blockers ≥ 75', 'Valves', 'Posters', 'Dosing']) {
    await call('setCancelled', title, { body: { cancelled: true } });
  }
  await call('deleteRoom', 'Łódź');
  await call('deleteSpeaker', 'Eva Müller');
  await call('setCancelled', 'Valves', { body: { cancelled: false } });
  assert.deepEqual(
    (await published()).sessions.map(each => [
      each.title,
      each.roomId,
      each.chairIds,
    ]),
    [['Valves', null, []]],
  );
});
