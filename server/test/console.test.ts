import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { doubleBookings } from '@congress/core/console/doubleBookings';
import { readAddressList } from '@congress/core/console/fields';
import { consoleRoutes } from '@congress/core/contract/console';
import { indexProgramme } from '@congress/core/programme/programme';
import { outlineFromParts } from '@congress/core/programme/parts';
import { eventually } from './support/client';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const server = await startTestServer({
  env: { ORGANIZER_EMAILS: 'olga@example.org' },
});
after(server.close);
const olga = await server.user('olga@example.org');
const IMAGE = PNG.sync.write(new PNG({ width: 4, height: 2 }));
const at = (from: string, to: string) => ({
  start: `2027-04-06T${from}+02:00`,
  end: `2027-04-06T${to}+02:00`,
});
const CONGRESS = {
  name: 'Heart',
  startDate: '2027-04-06',
  endDate: '2027-04-07',
  timezone: 'Europe/Vienna',
};

async function setUp() {
  const { congressId, ids } = await seedCongress(server.context, [
    {
      title: 'β-blockers ≥ 75',
      ...at('09:00', '10:00'),
      room: 'Łódź',
      talks: [{ title: 'Dosing', speakers: ['Eva Müller'] }],
    },
    {
      title: 'Valves',
      ...at('10:00', '11:00'),
      room: 'Łódź',
      chairs: ['Eva Müller'],
    },
    {
      title: 'Posters',
      ...at('09:00', '12:00'),
      room: 'Łódź',
      type: 'poster',
      speakers: ['Eva Müller'],
    },
  ]);
  await server.ticket(congressId, olga.email, 'organizer');
  const call = (
    name: keyof typeof consoleRoutes,
    id = '',
    input = {},
  ): Promise<any> =>
    olga.call(name, { params: { congressId, id: ids[id] ?? id }, ...input });
  async function published() {
    const bundle: any = await olga.call('getBundle', {
      params: { congressId },
    });
    const parts = await Promise.all(
      bundle.parts.map(async ({ name, hash }: any) => ({
        name,
        content: await olga.call('getPart', { params: { congressId, hash } }),
      })),
    );
    return indexProgramme(outlineFromParts(parts));
  }
  return { congressId, ids, call, published };
}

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
  const { id } = await olga.call('createCongress', { body });
  const { congresses } = await olga.call('listCongresses');
  assert.equal(
    congresses.find(each => each.id === id)?.ticket.role,
    'organizer',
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

test('levels, pins and attachments are published, and leave no file behind', async () => {
  const { congressId, ids, call, published } = await setUp();
  const level = await call('addLevel', '', {
    query: { name: 'Ground' },
    upload: IMAGE,
  });
  for (const x of [0.2, 0.7]) {
    await call('savePin', '', {
      body: {
        levelId: level.id,
        label: 'Łódź',
        kind: 'room',
        roomId: ids['Łódź'],
        x,
        y: 0.5,
      },
    });
  }
  await call('replaceLevelPlan', level.id, { upload: IMAGE });
  const poster = {
    query: { name: 'Poster.png', kind: 'poster' },
    upload: IMAGE,
  };
  const attachment = await call('addAttachment', 'Dosing', poster);
  await assert.rejects(call('addAttachment', randomUUID(), poster), {
    code: 'not_found',
  });
  const { venue, talkById } = await published();
  assert.deepEqual(
    venue.pins.map(pin => pin.x),
    [0.7],
  );
  assert.equal(talkById.get(ids.Dosing!)?.attachments[0]?.name, 'Poster.png');

  await call('deleteAttachment', attachment.id);
  await call('deleteLevel', level.id);
  assert.deepEqual((await published()).venue.pins, []);
  assert.deepEqual(
    await server.context.db
      .selectFrom('files')
      .select('id')
      .where('congressId', '=', congressId)
      .execute(),
    [],
  );
});

test("tickets come from a pasted list, and a speaker's offers the faculty entry", async () => {
  const { ids, call } = await setUp();
  const { emails, wrong } = readAddressList(
    'Eva <E.Muller@Example.org>; a_b@example.org\nnobody\n\naxb@example.org',
  );
  assert.deepEqual(wrong, ['nobody']);
  assert.equal(
    (await call('issueTickets', '', { body: { emails, role: 'speaker' } }))
      .issued,
    3,
  );
  await eventually(() =>
    server.printed.some(line => line.includes('e.muller@example.org')),
  );
  const find = async (q: string) =>
    (await call('listTickets', '', { query: { q } })).tickets;
  assert.equal((await find('a_b')).length, 1);
  const [ticket] = await find('Müller');
  assert.equal(
    (await call('matchFaculty', ticket.id)).speakers[0].id,
    ids['Eva Müller'],
  );
  const socket = await (await server.user(ticket.email)).connect();
  await call('linkSpeaker', 'Eva Müller', { body: { email: ticket.email } });
  await socket.next('access.changed');
  assert.ok((await call('matchFaculty', ticket.id)).speakers[0].linked);
  await call('revokeTicket', ticket.id);
  assert.equal((await find('muller'))[0].status, 'revoked');
  await assert.rejects(call('revokeTicket', (await find('olga'))[0].id), {
    code: 'last_organizer',
  });
});

test(
  "a printed page has the session's title, time, room and code",
  { skip: Boolean(spawnSync('pdftoppm', ['-v']).error) && 'needs pdftoppm' },
  async () => {
    const { congressId, ids, published } = await setUp();
    await olga.call('setCancelled', {
      params: { congressId, id: ids.Posters! },
      body: { cancelled: true },
    });
    const reply = await olga.send('getQrCodes', {
      params: { congressId },
      query: { day: '2027-04-06' },
    });
    const input = Buffer.from(await reply.arrayBuffer());
    assert.match(
      String(execFileSync('pdftotext', ['-', '-'], { input })),
      /β-blockers ≥ 75[^]*09:00–10:00[^]*Łódź/,
    );
    const page = PNG.sync.read(
      execFileSync('pdftoppm', ['-png', '-r', '72', '-singlefile', '-'], {
        input,
      }),
    );
    assert.equal(
      jsQR(new Uint8ClampedArray(page.data), page.width, page.height)?.data,
      `${congressId}:${(await published()).sessions[0]?.qrCode}`,
    );
  },
);

test("every console route refuses an attendee and another congress's organizer", async () => {
  const { congressId, ids, call } = await setUp();
  const other = await seedCongress(server.context);
  const attendee = await server.member(congressId, 'ann@example.org');
  const rival = await server.member(
    other.congressId,
    'rival@example.org',
    'organizer',
  );
  const id = ids.Valves!;
  const body = {
    ...CONGRESS,
    ...(await call('getTalkFields', 'Dosing')),
    ...(await call('getSessionFields', id)),
    cancelled: true,
    affiliation: '',
    bio: '',
    email: '',
    emails: ['x@example.org'],
    levelId: id,
    label: 'Pin',
    kind: 'booth',
    x: 0,
    y: 0,
    endDate: '2027-04-07',
  };
  for (const [name, route] of Object.entries(consoleRoutes)) {
    for (const user of [attendee, rival]) {
      const input = {
        params: { congressId, id },
        query: { name: 'File', kind: 'poster' },
        ...('body' in route && { body }),
        ...('upload' in route && { upload: IMAGE }),
      };
      await assert.rejects(
        user.call(name as any, input),
        { code: 'forbidden' },
        name,
      );
    }
  }
  await assert.rejects(
    rival.call('saveSession', {
      params: { congressId: other.congressId },
      body,
    }),
    { code: 'not_found' },
  );
});
