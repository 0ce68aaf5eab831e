import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MINUTE } from '@congress/core/time/zone';
import { eraseSocialData } from '../../src/people/eraseSocialData';
import { revokeTicket } from '../../src/tickets/tickets';
import { eventually } from '../support/client';
import { seedCongress } from '../support/seedCongress';
import type { TestUser } from '../support/testServer';
import { startCongress } from './support';

let world: Awaited<ReturnType<typeof startCongress>>;
let congressId: string;
before(async () => {
  world = await startCongress();
  ({ congressId } = world);
});
after(() => world.server.close());

const two = async () =>
  [await world.member('Ana'), await world.member('Ben')] as const;
const on = (meeting: { id: string }) => ({ params: { meetingId: meeting.id } });
const about = (person: TestUser) => ({
  params: { congressId, personId: person.id },
});
const names = async (user: TestUser, query: object) =>
  (
    await user.call('searchPeople', { query: { congressId, ...query } })
  ).people.map(person => person.name);
const mailTo = (user: TestUser) =>
  world.server.context.db
    .selectFrom('mailQueue')
    .selectAll()
    .where('recipient', '=', user.email)
    .execute();

test('search ignores accents, filters by role, pages, and leaves out hidden people and other congresses', async () => {
  const me = await world.member('Searcher');
  await world.member('Zoë Müller', 'exhibitor', { affiliation: 'Charité' });
  const hidden = await world.member('Hidden Müller', 'attendee', {
    visible: false,
  });
  const other = await seedCongress(world.server.context);
  const stranger = await world.server.member(
    other.congressId,
    'far@example.org',
    'attendee',
    { name: 'Far Müller' },
  );
  assert.deepEqual(await names(me, { q: 'MULLER' }), ['Zoë Müller']);
  assert.deepEqual(await names(me, { q: 'charite zoe', role: 'exhibitor' }), [
    'Zoë Müller',
  ]);
  assert.deepEqual(await names(me, { q: 'muller', role: 'speaker' }), []);
  assert.deepEqual(await names(me, { q: '%' }), []);
  for (const person of [hidden, stranger]) {
    await assert.rejects(me.call('getPerson', about(person)), { status: 404 });
    for (const attempt of [
      () => world.invite(me, person),
      () => world.chat(me, person),
      () => me.call('requestConnection', about(person)),
    ]) {
      await assert.rejects(attempt, { code: 'person_unreachable' });
    }
  }
  for (let index = 0; index < 33; index++) {
    await world.member('Namesake');
  }
  const query = { congressId, q: 'namesake' };
  const first = await me.call('searchPeople', { query });
  const second = await me.call('searchPeople', {
    query: { ...query, after: first.next },
  });
  assert.equal(
    new Set([...first.people, ...second.people].map(person => person.id)).size,
    33,
  );
  assert.equal(second.next, null);
});

test('a connection needs the other side, and a decline stays private', async () => {
  const [ana, ben] = await two();
  const states = async (user: TestUser) =>
    (
      await user.call('listConnections', { params: { congressId } })
    ).connections.map(each => each.state);
  await ana.call('requestConnection', about(ben));
  await assert.rejects(ana.call('acceptConnection', about(ben)), {
    status: 404,
  });
  assert.deepEqual(await states(ben), ['received']);
  await ben.call('declineConnection', about(ana));
  assert.deepEqual([await states(ana), await states(ben)], [['sent'], []]);
  await ben.call('requestConnection', about(ana));
  assert.deepEqual(
    [await states(ana), await states(ben)],
    [['connected'], ['connected']],
  );
});

test('a block hides the conversation and stops messages and requests until it is lifted', async () => {
  const [ana, ben] = await two();
  const chat = await world.chat(ana, ben);
  const conversations = async () =>
    (await ben.call('listConversations', { query: { congressId } }))
      .conversations;
  chat.say('one');
  await chat.next('message.ack');
  const meeting = await world.invite(ana, ben);
  await ben.call('blockPerson', { body: about(ana).params });
  chat.say('two');
  assert.equal((await chat.next('refused')).clientId, 'two');
  await assert.rejects(world.invite(ana, ben), { code: 'person_unreachable' });
  await assert.rejects(ana.call('requestConnection', about(ben)), {
    code: 'person_unreachable',
  });
  await assert.rejects(ben.call('acceptMeeting', on(meeting)), {
    code: 'meeting_closed',
  });
  assert.deepEqual(await conversations(), []);
  await ben.call('unblockPerson', about(ana));
  assert.deepEqual(
    (await conversations()).map(each => [each.lastMessage.body, each.unread]),
    [['one', 1]],
  );
});

test('only its speaker edits a faculty entry, and only an exhibitor has a booth', async () => {
  const [ana, ben] = await two();
  const speakerId = world.ids['Dr Faculty']!;
  await world.server.context.write(({ db }) =>
    db
      .updateTable('speakers')
      .set({ email: ana.email })
      .where('id', '=', speakerId)
      .execute(),
  );
  const edit = {
    params: { congressId, speakerId },
    body: { bio: 'Cardiologist' },
  };
  await assert.rejects(ben.call('updateOwnFaculty', edit), { status: 403 });
  const socket = await ben.connect();
  await ana.call('updateOwnFaculty', edit);
  assert.equal((await socket.next('programme.changed')).version, 2);
  assert.deepEqual(
    await ben.call('getFacultyAccount', { params: edit.params }),
    { personId: ana.id },
  );
  await assert.rejects(
    ben.call('setBooth', { params: { congressId }, body: { pinId: null } }),
    { status: 403 },
  );
});

test('a photo shows to those who may see its owner', async () => {
  const [ana, ben] = await two();
  const upload = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  );
  const { photoId } = await ana.call('setPhoto', { upload });
  const fetchPhoto = () =>
    ben.send('getPhoto', { params: { congressId, fileId: photoId! } });
  assert.deepEqual(
    Buffer.from(await (await fetchPhoto()).arrayBuffer()),
    upload,
  );
  await ana.call('updateProfile', { body: { visible: false } });
  assert.equal((await fetchPhoto()).status, 404);
});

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

test('messages arrive as typed, are paged and marked read, and no one else gets at them', async () => {
  const [ana, ben] = await two();
  const outsider = await world.member('Cy');
  const [mine, theirs, foreign] = [
    await world.chat(ana, ben),
    await world.chat(ben, ana),
    await outsider.connect(),
  ];
  const body = `  <b>${'😀'.repeat(1994)}\n`;
  mine.say(`${body}!`, 'long');
  assert.equal((await mine.next('refused')).clientId, 'long');
  mine.say(body, 'fits');
  assert.equal((await theirs.next('message.new')).message.body, body);
  theirs.send({ type: 'message.read', conversationId: mine.id });
  assert.equal((await mine.next('message.read')).upTo, 1);
  const params = { conversationId: mine.id };
  await assert.rejects(outsider.call('listMessages', { params }), {
    status: 404,
  });
  foreign.send({ type: 'message.send', ...params, clientId: 'x', body: 'x' });
  assert.equal((await foreign.next('refused')).code, 'not_found');
  assert.deepEqual(foreign.received, [{ type: 'ready' }]);
});

test('200 messages resent over cut sockets and a restart arrive once, in order', async () => {
  const [ana, ben] = await two();
  const bodies = Array.from({ length: 200 }, (_, index) => `message ${index}`);
  let unsent = bodies;
  let conversationId = '';
  for (let round = 0; unsent.length > 0; round++) {
    const chat = await world.chat(ana, ben);
    conversationId = chat.id;
    unsent.slice(0, 5 + ((round * 37) % 40)).forEach(body => chat.say(body));
    const { clientId } = await chat.next('message.ack');
    chat.socket.terminate();
    const acked = new Set([
      clientId,
      ...chat.received.flatMap(event =>
        event.type === 'message.ack' ? event.clientId : [],
      ),
    ]);
    unsent = unsent.filter(body => !acked.has(body));
    if (round === 3) {
      await world.server.restart();
      await eventually(() => ana.send('health').catch(() => null));
      await eventually(() => ana.send('health').catch(() => null));
    }
  }
  const stored: string[] = [];
  for (let query = {}, more = true; more;) {
    const page = await ben.call('listMessages', {
      params: { conversationId },
      query,
    });
    stored.unshift(...page.messages.map(message => message.body));
    query = { before: page.messages[0]!.seq };
    more = page.hasEarlier;
  }
  assert.deepEqual(stored, bodies);
});

test('announcements reach members, pinned first, and only organizers post', async () => {
  const [organizer, ben] = [
    await world.member('Olga', 'organizer'),
    await world.member('Ben'),
  ];
  const params = { congressId };
  const titles = async () =>
    (await ben.call('listAnnouncements', { params })).announcements.map(
      each => each.title,
    );
  const post = (user: TestUser, title: string, pinned = false) =>
    user.call('postAnnouncement', {
      params,
      body: { title, body: 'Text', pinned },
    });
  assert.deepEqual(await titles(), []);
  await assert.rejects(post(ben, 'Mine'), { status: 403 });
  const socket = await ben.connect();
  const pinned = await post(organizer, 'Pinned', true);
  await post(organizer, 'Later');
  assert.deepEqual(
    (await socket.next('announcement.new')).announcement,
    pinned,
  );
  assert.deepEqual(await titles(), ['Pinned', 'Later']);
  await organizer.call('deleteAnnouncement', {
    params: { congressId, announcementId: pinned.id },
  });
  assert.deepEqual(await titles(), ['Later']);
});

test("erasing a user cancels their meetings and leaves none of their words, but the other's", async () => {
  const [leaver, ben] = [
    await world.member('Leaver'),
    await world.member('Ben'),
  ];
  const [mine, theirs] = [
    await world.chat(leaver, ben),
    await world.chat(ben, leaver),
  ];
  mine.say('Leaver wrote this');
  theirs.say('Reply');
  await Promise.all([mine.next('message.ack'), theirs.next('message.ack')]);
  await world.invite(leaver, await world.member('Away'), {
    note: 'From Leaver',
  });
  await ben.call('acceptMeeting', on(await world.invite(leaver, ben)));
  await world.server.context.write(transaction =>
    eraseSocialData(transaction, leaver.id),
  );
  await eventually(() =>
    theirs.received.some(
      event =>
        event.type === 'meeting.changed' &&
        event.meeting.status === 'cancelled',
    ),
  );
  for (const table of [
    'events',
    'mailQueue',
    'meetings',
    'messages',
    'conversationMembers',
    'quotas',
  ] as const) {
    const rows = await world.server.context.db
      .selectFrom(table)
      .selectAll()
      .execute();
    assert.doesNotMatch(
      JSON.stringify(rows),
      new RegExp(`Leaver|${leaver.id}|${leaver.email}`),
      table,
    );
  }
  const { conversations } = await ben.call('listConversations', {
    query: { congressId },
  });
  assert.deepEqual(
    conversations.map(each => [each.person, each.lastMessage.body]),
    [[null, 'Reply']],
  );
});

test("a revoked ticket or an expired token ends an open socket's access", async () => {
  const [ana, ben] = await two();
  const chat = await world.chat(ana, ben);
  const meeting = await world.invite(ben, ana);
  await chat.next('meeting.changed');
  const { congresses } = await ana.call('listCongresses');
  await world.server.context.write(transaction =>
    revokeTicket(transaction, congressId, congresses[0]!.ticket.id),
  );
  await ben.call('cancelMeeting', on(meeting));
  chat.say('still here?');
  assert.equal((await chat.next('refused')).code, 'ticket_revoked');
  assert.deepEqual(
    chat.received.map(event => event.type),
    ['ready', 'access.changed'],
  );
  await assert.rejects(
    ana.call('listMessages', { params: { conversationId: chat.id } }),
    { code: 'ticket_revoked' },
  );
  world.server.advanceClock(16 * MINUTE);
  chat.say('and now?');
  assert.equal(await chat.closed, 4401);
});
