import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY } from '@congress/core/time/zone';
import { DEMO_ACCOUNTS } from '../src/demo/accounts';
import { currentDemoCongress } from '../src/demo/currentDemo';
import { generateProgramme } from '../src/demo/programme';
import { uploadPath } from '../src/files/uploads';
import { runCli, startCli } from './support/cli';
import { scratchFolder } from './support/scratch';
import { startTestServer } from './support/testServer';

const startDate = '2027-04-06';

test('a seed always gives the same programme, and another seed a different one', () => {
  const withSeed = (seed: number) =>
    generateProgramme({ size: 'small', startDate, seed });
  assert.deepEqual(withSeed(7), withSeed(7));
  assert.notDeepEqual(withSeed(7), withSeed(8));
});

test('the full size has its stated counts, and no room is booked twice', () => {
  const sessions = generateProgramme({ size: 'full', startDate });
  const talks = sessions.flatMap(session => session.talks);
  const people = [...sessions, ...talks]
    .flatMap(entry => entry.speakers)
    .concat(sessions.flatMap(session => session.chairs));
  const distinct = (values: string[]) => new Set(values).size;
  assert.deepEqual(
    {
      days: distinct(sessions.map(session => session.day)),
      rooms: distinct(sessions.map(session => session.room)),
      sessions: sessions.length,
      talks: talks.length,
      speakers: distinct(people.map(person => person.name)),
    },
    { days: 5, rooms: 35, sessions: 600, talks: 5500, speakers: 4500 },
  );
  const text = talks.map(talk => talk.abstract).join(' ');
  assert.ok(Math.abs(text.split(/\s+/).length / talks.length - 250) < 10);
  assert.doesNotMatch(text, /undefined|[{}[\]|]/);

  const seated = sessions.filter(session => session.room !== 'Poster Hall');
  const clash = seated.find(a =>
    seated.some(
      b =>
        a !== b &&
        a.day === b.day &&
        a.room === b.room &&
        a.start < b.end &&
        b.start < a.end,
    ),
  );
  assert.equal(clash, undefined);
});

test('the demo congress runs today, is complete, and is followed by a fresh one', async t => {
  const server = await startTestServer({ now: '2027-04-06T23:30:00Z' });
  t.after(server.close);
  const { context } = server;
  const current = () => currentDemoCongress(context, 'small', 'Europe/Vienna');
  const all = <Table extends Parameters<typeof context.db.selectFrom>[0]>(
    table: Table,
  ): Promise<any[]> =>
    (context.db.selectFrom(table) as any).selectAll().execute();
  const dates = async () =>
    (await all('congresses'))
      .map(each => `${each.startDate} ${each.endDate}`)
      .sort();

  const first = await current();
  assert.deepEqual(await dates(), ['2027-04-06 2027-04-08']);
  const [sessions, talks, speakers, pins, tickets] = await Promise.all(
    (['sessions', 'talks', 'speakers', 'pins', 'tickets'] as const).map(all),
  );
  assert.deepEqual(
    [sessions, talks, speakers, tickets].map(rows => rows!.length),
    [54, 260, 180, 200],
  );
  assert.equal(new Set(sessions!.map(session => session.type)).size, 5);
  assert.ok(
    sessions!.every(session =>
      pins!.some(pin => pin.roomId === session.roomId),
    ),
  );

  for (const [role, { email }] of Object.entries(DEMO_ACCOUNTS)) {
    const ticket = tickets!.find(each => each.email === email);
    assert.equal(ticket.role, role);
    assert.ok(ticket.userId);
    assert.equal(
      pins!.find(pin => pin.id === ticket.boothPinId)?.kind,
      role === 'exhibitor' ? 'booth' : undefined,
    );
  }
  const speaker = speakers!.find(
    each => each.email === DEMO_ACCOUNTS.speaker.email,
  );
  assert.equal(
    talks!.filter(talk => talk.speakerIds.includes(speaker.id)).length,
    2,
  );
  assert.equal(
    sessions!.filter(session => session.chairIds.includes(speaker.id)).length,
    1,
  );
  const signatures = (await all('attachments')).map(
    ({ kind, fileId }) =>
      `${kind} ${readFileSync(uploadPath(context, fileId)).toString('latin1', 1, 4)}`,
  );
  assert.deepEqual(
    new Set(signatures),
    new Set(['presentation PDF', 'poster PNG']),
  );
  assert.deepEqual(await all('mailQueue'), []);

  server.advanceClock(DAY);
  assert.equal(await current(), first);
  server.advanceClock(DAY);
  assert.notEqual(await current(), first);
  assert.deepEqual(await dates(), [
    '2027-04-06 2027-04-08',
    '2027-04-08 2027-04-10',
  ]);
});

test('the demo ignores real services, and takes a programme by the command it prints', async t => {
  // Nothing can be reached at these addresses, so using one would fail.
  const env = { DATABASE_URL: 'postgres://%', SMTP_URL: 'not an address' };
  const cwd = scratchFolder();
  const demo = await startCli(['demo'], { env, cwd });
  t.after(() => demo.stop());
  const [, printedArgs] = await demo.printed(/ (import FILE .*)\n/);

  writeFileSync(
    join(cwd, 'FILE'),
    'Session title,Date,Start,End,Room\nOpening,2027-04-06,09:00,10:00,Hall B\n',
  );
  const imported = await runCli(printedArgs!.split(' '), { env, cwd });
  assert.equal(imported.code, 0, imported.stderr);

  const { email } = DEMO_ACCOUNTS.organizer;
  const post = (path: string, body: object) =>
    fetch(demo.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
  await post('/auth/code', { email });
  const [, code] = await demo.printed(
    /code for organizer@example.org: (\d{8})/,
  );
  const { accessToken }: any = await (
    await post('/auth/verify', { email, code })
  ).json();
  const reply = await fetch(`${demo.url}/congresses`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  assert.equal(((await reply.json()) as any).congresses.length, 2);

  const refused = await runCli(['serve', '--data', 'congress-demo'], { cwd });
  assert.equal(refused.code, 1);
  assert.match(refused.stderr, /is a demo folder/);
});
