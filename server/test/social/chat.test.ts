import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seededRandom, times } from '../../src/demo/random';
import { eventually } from '../support/client';
import { on, startCongress } from './support';

const world = await startCongress();
after(world.server.close);
const { congressId, two, about } = world;

test('messages arrive as typed and are marked read', async () => {
  const [ana, ben] = await two();
  const [mine, theirs] = [
    await world.chat(ana, ben),
    await world.chat(ben, ana),
  ];
  const body = `  <b>${'😀'.repeat(1994)}\n`;
  for (const wrong of [`${body}!`, 'a\0b', ' \n']) {
    mine.say(wrong, 'wrong');
    assert.equal((await mine.next('refused')).clientId, 'wrong');
  }
  mine.say(body, 'fits');
  assert.equal((await theirs.next('message.new')).message.body, body);
  theirs.send({ type: 'message.read', conversationId: mine.id });
  assert.equal((await mine.next('message.read')).upTo, 1);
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
  await ben.call('requestConnection', about(leaver));
  await leaver.call('blockPerson', {
    body: about(await world.member('Foe')).params,
  });
  await leaver.call('registerDevice', {
    body: { installationId: 'phone', platform: 'ios', language: 'en' },
  });
  await world.invite(leaver, await world.member('Away'), {
    note: 'From Leaver',
  });
  await ben.call('acceptMeeting', on(await world.invite(leaver, ben)));
  await leaver.call('deleteAccount');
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
    'connections',
    'blocks',
    'pushDevices',
  ] as const) {
    const rows = await world.server.context.db
      .selectFrom(table)
      .selectAll()
      .execute();
    assert.doesNotMatch(
      JSON.stringify(
        rows.filter((row: any) => !row.payload?.includes('access.changed')),
      ),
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

test('200 messages sent in bursts over a socket cut at random, with restarts, arrive once, in order', async () => {
  const [ana, ben] = await two();
  const random = seededRandom(6);
  const bodies = times(200, index => `message ${index}`);
  const acknowledged = new Set<string>();
  let conversationId = '';
  let restarts = 0;
  while (acknowledged.size < bodies.length) {
    // A pooled connection may have died with the last server.
    const chat = await eventually(() => world.chat(ana, ben).catch(() => null));
    conversationId = chat.id;
    const burst = bodies
      .filter(body => !acknowledged.has(body))
      .slice(0, random.between(1, 40));
    const cutAfter = acknowledged.size + random.between(0, burst.length);
    await new Promise<void>(resolve => {
      const cutIfDue = () => acknowledged.size === cutAfter && resolve();
      chat.socket.on('message', frame => {
        const event = JSON.parse(String(frame));
        // Acknowledgements after the cut count as lost.
        if (event.type === 'message.ack' && acknowledged.size < cutAfter) {
          acknowledged.add(event.clientId);
          cutIfDue();
        }
      });
      burst.forEach(body => chat.say(body));
      cutIfDue();
    });
    if (random.chance(0.2)) {
      restarts++;
      await world.server.restart();
    }
    chat.socket.terminate();
  }
  assert.ok(restarts >= 2);

  const stored: string[] = [];
  await eventually(() =>
    ben.call('health').then(
      () => true,
      () => false,
    ),
  );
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
