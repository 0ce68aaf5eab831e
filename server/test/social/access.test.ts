import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@congress/core/time/zone';
import { seedCongress } from '../support/seedCongress';
import type { TestUser } from '../support/testServer';
import { on, startCongress } from './support';

const world = await startCongress();
after(world.server.close);
const { congressId, two, about } = world;

type Socket = Awaited<ReturnType<TestUser['connect']>>;

/** The types of all that a socket has been sent, leaving out the handshake. */
async function heardBy(socket: Socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
  return socket.received.slice(1).map(event => event.type);
}

async function assertOutOfReach(user: TestUser, person: TestUser) {
  await assert.rejects(user.call('getPerson', about(person)), { status: 404 });
  await assert.rejects(world.invite(user, person), {
    code: 'person_unreachable',
  });
  await assert.rejects(user.call('requestConnection', about(person)), {
    code: 'person_unreachable',
  });
}

test("no one gets at another's conversation or meeting, an organizer included", async () => {
  const [ana, ben] = await two();
  const organizer = await world.member('Olga', 'organizer');
  const foreign = await organizer.connect();
  const chat = await world.chat(ana, ben);
  chat.say('private');
  await chat.next('message.ack');
  const meeting = await world.invite(ana, ben);

  const params = { conversationId: chat.id };
  await assert.rejects(organizer.call('listMessages', { params }), {
    status: 404,
  });
  for (const action of ['accept', 'decline', 'cancel'] as const) {
    await assert.rejects(organizer.call(`${action}Meeting`, on(meeting)), {
      status: 404,
    });
  }
  const query = { congressId };
  assert.deepEqual(await organizer.call('listMeetings', { query }), {
    meetings: [],
  });
  assert.deepEqual(await organizer.call('listConversations', { query }), {
    conversations: [],
  });
  for (const type of ['message.send', 'message.read']) {
    foreign.send({ type, ...params, clientId: 'x', body: 'x' });
    assert.equal((await foreign.next('refused')).code, 'not_found');
  }
  assert.deepEqual(await heardBy(foreign), []);
});

test('a member of another congress neither reaches nor is reached, and hears nothing', async () => {
  const [ana, organizer] = [
    await world.member('Ana'),
    await world.member('Olga', 'organizer'),
  ];
  const other = await seedCongress(world.server.context);
  const stranger = await world.server.member(
    other.congressId,
    'far@example.org',
    'organizer',
  );
  const socket = await stranger.connect();
  await assertOutOfReach(ana, stranger);
  await assert.rejects(world.chat(ana, stranger), {
    code: 'person_unreachable',
  });
  for (const attempt of [
    () => world.chat(stranger, ana),
    () => world.invite(stranger, ana),
    () => stranger.call('blockPerson', { body: about(ana).params }),
    ...(['searchPeople', 'listMeetings', 'listConversations'] as const).map(
      name => () => stranger.call(name, { query: { congressId } }),
    ),
  ]) {
    await assert.rejects(attempt, { code: 'forbidden' });
  }
  await assert.rejects(
    stranger.call('openConversation', {
      body: { congressId: other.congressId, personId: ana.id },
    }),
    { code: 'person_unreachable' },
  );
  const { id: announcementId } = await organizer.call('postAnnouncement', {
    params: { congressId },
    body: { title: 'For members', body: 'Only' },
  });
  for (const name of ['updateAnnouncement', 'deleteAnnouncement'] as const) {
    await assert.rejects(
      stranger.call(name, {
        params: { congressId: other.congressId, announcementId },
        body: {},
      }),
      { status: 404 },
    );
  }
  assert.deepEqual(await heardBy(socket), []);
});

test('a hidden person gets nothing new, but goes on with a chat that has begun', async () => {
  const [ana, ben] = await two();
  const latecomer = await world.member('Cy');
  const [begun, unused] = [
    await world.chat(ana, ben),
    await world.chat(latecomer, ben),
  ];
  begun.say('before');
  await begun.next('message.ack');
  await ben.call('updateProfile', { body: { visible: false } });

  await assertOutOfReach(latecomer, ben);
  await assert.rejects(world.chat(await world.member('Di'), ben), {
    code: 'person_unreachable',
  });
  unused.say('first words');
  assert.equal((await unused.next('refused')).code, 'person_unreachable');
  await assert.rejects(world.invite(ana, ben), { code: 'person_unreachable' });
  (await world.chat(ben, ana)).say('reply');
  begun.say('after');
  await begun.next('message.ack');
  const heard = [];
  for (let count = 0; count < 3; count++) {
    heard.push((await begun.next('message.new')).message.body);
  }
  assert.deepEqual(heard.sort(), ['after', 'before', 'reply']);
});

test('a block hides the conversation and stops messages and requests until it is lifted', async () => {
  const [ana, ben] = await two();
  const chat = await world.chat(ana, ben);
  const conversations = async () =>
    (await ben.call('listConversations', { query: { congressId } }))
      .conversations;
  chat.say('one');
  await chat.next('message.ack');
  const reply = await world.chat(ben, ana);
  reply.say('back');
  await reply.next('message.ack');
  const meeting = await world.invite(ana, ben);
  await ben.call('blockPerson', { body: about(ana).params });
  const blocker = await world.chat(ben, ana);
  chat.say('two');
  assert.equal((await chat.next('refused')).clientId, 'two');
  chat.send({ type: 'message.read', conversationId: chat.id });
  await chat.next('message.read');
  await assertOutOfReach(ana, ben);
  assert.deepEqual(await heardBy(blocker), []);
  blocker.say('three');
  assert.equal((await blocker.next('refused')).code, 'person_blocked');
  await assert.rejects(ben.call('acceptMeeting', on(meeting)), {
    code: 'meeting_closed',
  });
  assert.deepEqual(await conversations(), []);
  await ben.call('unblockPerson', about(ana));
  assert.deepEqual(
    (await conversations()).map(each => [each.lastMessage.body, each.unread]),
    [['back', 1]],
  );
});

test("a revoked ticket or an expired token ends an open socket's access", async () => {
  const [ana, ben] = await two();
  const chat = await world.chat(ana, ben);
  const meeting = await world.invite(ben, ana);
  await chat.next('meeting.changed');
  await world.revoke(ana);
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
  await assert.rejects(ana.call('cancelMeeting', on(meeting)), {
    code: 'ticket_revoked',
  });
  await assertOutOfReach(ben, ana);
  world.server.advanceClock(16 * MINUTE);
  chat.say('and now?');
  assert.equal(await chat.closed, 4401);
});
