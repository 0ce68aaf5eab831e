import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PNG } from 'pngjs';
import { softAuthenticator } from './support/authenticator';
import { seedCongress } from './support/seedCongress';
import { startTestServer, type TestUser } from './support/testServer';

const server = await startTestServer({
  now: '2027-04-06T06:00:00Z',
  env: { PUBLIC_URL: 'https://congress.example.org' },
});
after(() => server.close());
const { context } = server;

const seed = () =>
  seedCongress(context, [
    {
      title: 'Opening',
      start: '2027-04-06T08:00Z',
      end: '2027-04-06T09:00Z',
      speakers: ['Faculty Entry'],
    },
  ]);

/** The tables and files that hold any of the texts. */
async function holdersOf(texts: (string | Buffer)[]) {
  const stores: [string, Buffer][] = [];
  for (const { name } of await context.db.introspection.getTables()) {
    const rows = await context.db
      .selectFrom(name as any)
      .selectAll()
      .execute();
    stores.push([name, Buffer.from(JSON.stringify(rows))]);
  }
  for (const entry of readdirSync(context.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  })) {
    // Closing a file drops this process's locks on it, and the shared memory holds no data.
    if (entry.isFile() && !entry.name.endsWith('-shm')) {
      stores.push([
        entry.name,
        readFileSync(join(entry.parentPath, entry.name)),
      ]);
    }
  }
  return stores
    .filter(([, bytes]) => texts.some(text => bytes.includes(text)))
    .map(([name]) => name);
}

test('a deleted account leaves nothing in any table or file', async () => {
  const { congressId, ids } = await seed();
  const user = await server.member(
    congressId,
    'zyxmail@example.org',
    'speaker',
    { name: 'Zyxname', affiliation: 'Zyxplace', bio: 'Zyxbio' },
  );
  const peer = await server.member(congressId, 'peer@example.org');
  const photo = PNG.sync.write(new PNG({ width: 7, height: 5 }));
  await user.call('setPhoto', { upload: photo });
  await context.write(async ({ db }) => {
    await db
      .updateTable('speakers')
      .set({ email: user.email })
      .where('congressId', '=', congressId)
      .execute();
    await db
      .insertInto('stars')
      .values({
        userId: user.id,
        congressId,
        itemId: ids.Opening!,
        starred: 1,
        changedAt: 1,
      })
      .execute();
  });
  await user.call('askAssistant', {
    body: { congressId, question: 'Zyxquestion' },
  });
  const device = softAuthenticator(
    'congress.example.org',
    'https://congress.example.org',
  );
  await user.call('addPasskey', {
    body: device.create(await user.call('startPasskey')),
  });
  await user.call('requestConnection', {
    params: { congressId, personId: peer.id },
  });
  const invite = (
    host: TestUser,
    guest: TestUser,
    hour: number,
    note: string,
  ) =>
    host.call('requestMeeting', {
      body: {
        congressId,
        guestId: guest.id,
        startsAt: `2027-04-06T${hour}:00:00Z`,
        durationMin: 30,
        location: 'Foyer',
        note,
      },
    });
  await invite(user, peer, 10, 'Zyxnote');
  const { id: meetingId } = await invite(peer, user, 11, '');
  await user.call('acceptMeeting', { params: { meetingId } });
  const conversation = await user.call('openConversation', {
    body: { congressId, personId: peer.id },
  });
  const socket = await user.connect();
  socket.send({
    type: 'message.send',
    conversationId: conversation.id,
    clientId: 'one',
    body: 'Zyxmessage',
  });
  await socket.next('message.ack');

  const traces = ['Zyx', 'zyx', photo];
  const before = await holdersOf(traces);
  for (const table of [
    'users',
    'tickets',
    'speakers',
    'messages',
    'meetings',
    'events',
    'assistantTurns',
  ]) {
    assert.ok(before.includes(table), table);
  }
  await user.call('deleteAccount');

  assert.deepEqual(await holdersOf(traces), []);
  const withId = await holdersOf([user.id]);
  assert.deepEqual(
    withId.filter(name => !name.startsWith('congress.sqlite')),
    ['events'],
  );
  assert.ok((await holdersOf(['Faculty Entry'])).includes('speakers'));
  assert.equal(await socket.closed, 4401);
  await assert.rejects(user.call('getProfile'), { status: 401 });
  await assert.rejects(
    server.anonymous.call('refreshTokens', {
      body: { refreshToken: user.refreshToken },
    }),
    { code: 'refresh_refused' },
  );
  const { meetings } = await peer.call('listMeetings', {
    query: { congressId },
  });
  assert.deepEqual(
    meetings.map(meeting => meeting.status),
    ['cancelled', 'cancelled'],
  );
});

test("a congress's last organizer keeps their account until there is another", async () => {
  const { congressId } = await seed();
  const first = await server.member(
    congressId,
    'first@example.org',
    'organizer',
  );
  await assert.rejects(first.call('deleteAccount'), { code: 'last_organizer' });
  assert.equal(
    (await first.call('listCongresses')).congresses[0]!.ticket.status,
    'valid',
  );
  await server.ticket(congressId, 'second@example.org', 'organizer');
  await first.call('deleteAccount');
  await assert.rejects(first.call('getProfile'), { status: 401 });
});
