import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../support/client';
import type { TestUser } from '../support/testServer';
import { on, startCongress } from './support';

const world = await startCongress();
after(world.server.close);
const { congressId, two } = world;

const mailTo = (user: TestUser) =>
  world.server.context.db
    .selectFrom('mailQueue')
    .selectAll()
    .where('recipient', '=', user.email)
    .execute();

test('a meeting lies within the congress dates, only its guest accepts, and an overlap needs confirming', async () => {
  const [ana, ben] = await two();
  const outsider = await world.member('Cy');
  for (const startsAt of ['2027-04-05T21:45:00Z', '2027-04-07T21:45:00Z']) {
    await assert.rejects(world.invite(ana, ben, { startsAt }), {
      code: 'meeting_outside_congress',
    });
  }
  await world.invite(ana, ben, { startsAt: '2027-04-07T21:30:00Z' });
  const first = await world.invite(ana, ben);
  await assert.rejects(ana.call('acceptMeeting', on(first)), { status: 403 });
  await assert.rejects(outsider.call('cancelMeeting', on(first)), {
    status: 404,
  });
  assert.deepEqual(
    await outsider.call('listMeetings', { query: { congressId } }),
    { meetings: [] },
  );
  await ben.call('acceptMeeting', on(first));
  await ben.call(
    'acceptMeeting',
    on(await world.invite(ana, ben, { startsAt: '2027-04-06T09:30:00Z' })),
  );
  const clash = await world.invite(outsider, ben, {
    startsAt: '2027-04-06T09:15:00Z',
  });
  await assert.rejects(ben.call('acceptMeeting', on(clash)), {
    code: 'meeting_overlaps',
  });
  const accepted = await ben.call('acceptMeeting', {
    ...on(clash),
    query: { overlap: 'confirmed' },
  });
  assert.equal(accepted.status, 'accepted');
});

test('of 40 simultaneous meeting requests exactly 20 go through', async () => {
  const [ana, ben] = await two();
  const codes = await Promise.all(
    Array.from({ length: 40 }, () =>
      world.invite(ana, ben).then(
        () => 200,
        error => error.status,
      ),
    ),
  );
  assert.deepEqual(codes.sort(), [
    ...Array(20).fill(200),
    ...Array(20).fill(429),
  ]);
});

test('a request repeated with its clientId makes one meeting, even as the last of the day', async () => {
  const [ana, ben] = await two();
  const send = (clientId: string, fields = {}) =>
    world.invite(ana, ben, { clientId, ...fields });
  const [first, again] = await Promise.all([send('one'), send('one')]);
  assert.deepEqual(again, first);
  assert.equal((await mailTo(ben)).length, 1);
  assert.notEqual((await send('one', { location: 'Café' })).id, first.id);
  assert.notEqual(
    (await world.invite(ben, ana, { clientId: 'one' })).id,
    first.id,
  );
  for (let sent = 2; sent < 20; sent++) {
    await send(`more ${sent}`);
  }
  await assert.rejects(send('too many'), { code: 'too_many_meetings' });
  await ben.call('declineMeeting', on(first));
  assert.equal((await send('one')).status, 'declined');
});

test('accept racing cancel ends cancelled for both', async () => {
  const [ana, ben] = await two();
  for (let round = 0; round < 8; round++) {
    const meeting = await world.invite(ana, ben);
    await Promise.all([
      ben.send('acceptMeeting', on(meeting)),
      ana.send('cancelMeeting', on(meeting)),
    ]);
  }
  for (const user of [ana, ben]) {
    const { meetings } = await user.call('listMeetings', {
      query: { congressId },
    });
    assert.deepEqual(
      meetings.map(meeting => meeting.status),
      Array(8).fill('cancelled'),
    );
  }
});

test('a meeting is mailed only to someone with no live connection', async () => {
  const [ana, ben] = await two();
  const away = await world.member('Dora', 'attendee', { language: 'de' });
  const socket = await ben.connect();
  await world.invite(ana, away);
  await world.invite(ana, ben);
  assert.equal((await socket.next('meeting.changed')).meeting.incoming, true);
  await eventually(async () => (await mailTo(ben)).length === 0);
  assert.match((await mailTo(away))[0]!.body, /Mit: Ana\nWann: .*11:00/);
  assert.ok(!world.server.printed.some(line => line.includes(ben.email)));
});

test("the limit starts again at the congress's midnight, and a meeting that is over can't be accepted", async () => {
  const emails = (await two()).map(user => user.email);
  async function at(time: string) {
    world.server.advanceClock(Date.parse(time) - world.server.context.now());
    return [
      await world.server.user(emails[0]!),
      await world.server.user(emails[1]!),
    ] as const;
  }
  let [ana, ben] = await at('2027-04-05T21:50:00Z');
  await Promise.all(Array.from({ length: 20 }, () => world.invite(ana, ben)));
  await assert.rejects(world.invite(ana, ben), { status: 429 });
  [ana, ben] = await at('2027-04-05T22:00:00Z');
  const meeting = await world.invite(ana, ben);
  [ana, ben] = await at('2027-04-06T09:30:00Z');
  await assert.rejects(world.invite(ana, ben), { code: 'meeting_in_past' });
  await assert.rejects(ben.call('acceptMeeting', on(meeting)), {
    code: 'meeting_in_past',
  });
});
