import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SOCKET_UNAUTHORIZED } from '@congress/core/contract/paths';
import { LIMITS } from '@congress/core/limits';
import { MINUTE } from '@congress/core/time/zone';
import { postAnnouncement } from '../src/announcements/announcements';
import { times } from '../src/demo/random';
import { MOST_SOCKETS_A_USER, SENDS_A_TURN } from '../src/socket/hub';
import { inWaves } from '../src/socket/waves';
import { revokeTicket } from '../src/tickets/tickets';
import { apiClient, eventually } from './support/client';
import { seedCongress } from './support/seedCongress';
import { startTestServer, type TestUser } from './support/testServer';

const server = await startTestServer();
after(server.close);
const { context } = server;
const { congressId } = await seedCongress(context);

type Socket = Awaited<ReturnType<TestUser['connect']>>;

const CUT_OFF = 1006;
const member = () => server.member(congressId, `${randomUUID()}@example.org`);
const news = (title: string) => ({ title, body: 'News' });
const announce = (title: string) =>
  context.write(transaction =>
    postAnnouncement(transaction, congressId, news(title)),
  );
const titlesOn = ({ received }: Socket) =>
  received.flatMap(event =>
    event.type === 'announcement.new' ? event.announcement.title : [],
  );

async function close(...sockets: Socket[]) {
  sockets.forEach(each => each.socket.close());
  await Promise.all(sockets.map(each => each.closed));
}

async function roundTrip(socket: Socket) {
  socket.send({ type: 'ping' });
  await socket.next('pong');
}

test('announcements reach hundreds of sockets, each once and in order', async () => {
  const users = await Promise.all(
    times(SENDS_A_TURN / MOST_SOCKETS_A_USER + 1, member),
  );
  const sockets = await Promise.all(
    users.flatMap(user => times(MOST_SOCKETS_A_USER, () => user.connect())),
  );
  await announce('First');
  await announce('Second');
  await eventually(() => sockets.every(each => titlesOn(each).length >= 2));
  sockets.forEach(each =>
    assert.deepEqual(titlesOn(each), ['First', 'Second']),
  );
  await close(...sockets);
});

test('news goes out in waves, and those who waited get only the latest', async () => {
  const told: string[] = [];
  let running;
  const tell = inWaves<string>(
    { size: 2, pauseMs: 1 },
    {
      inBackground: (_what, work) =>
        (running = work(new AbortController().signal)),
    },
  );
  tell(['a', 'b', 'c'], 'congress', name => told.push(`${name}1`));
  assert.deepEqual(told, ['a1', 'b1']);
  tell(['a', 'b', 'c'], 'congress', name => told.push(`${name}2`));
  tell(['c'], 'another', name => told.push(`${name}!`));
  await running;
  assert.deepEqual(told, ['a1', 'b1', 'c2', 'c!', 'a2', 'b2']);
});

test('a revoked ticket misses what is announced in the very same moment', async () => {
  const [revoked, other] = [await member(), await member()];
  const [closedOut, witness] = [await revoked.connect(), await other.connect()];
  const [{ ticket }] = (await revoked.call('listCongresses')).congresses;
  await context.write(async transaction => {
    await revokeTicket(transaction, congressId, ticket.id);
    await postAnnouncement(transaction, congressId, news('Members only'));
  });
  await witness.next('announcement.new');
  await roundTrip(closedOut);
  assert.deepEqual(
    closedOut.received.map(event => event.type),
    ['ready', 'access.changed'],
  );

  await server.ticket(congressId, revoked.email);
  await announce('Welcome back');
  await eventually(() => titlesOn(closedOut).includes('Welcome back'));
  await close(closedOut, witness);
});

test('a long queue of frames is answered whole and in order', async () => {
  const socket = await (await member()).connect();
  const clientIds = times(1200, String);
  for (const clientId of clientIds) {
    const conversationId = randomUUID();
    socket.send({ type: 'message.send', conversationId, clientId, body: 'Hi' });
  }
  await eventually(() => socket.received.length > clientIds.length);
  assert.deepEqual(
    socket.received.slice(1).map((event: any) => event.clientId),
    clientIds,
  );
  await close(socket);
});

test('a device that stops reading is dropped, and the others get everything', async () => {
  const user = await member();
  const [stalled, reading] = [await user.connect(), await user.connect()];
  const [count, padding] = [240, 'x'.repeat(100_000)];
  stalled.socket.pause();
  for (let sent = 0; sent < count; sent += 4) {
    await context.write(async ({ emit }) =>
      times(4, () =>
        emit(
          { userId: user.id },
          { type: 'refused', code: '', message: padding },
        ),
      ),
    );
    await eventually(() => reading.received.length > sent + 4);
  }
  stalled.socket.resume();
  assert.equal(await stalled.closed, CUT_OFF);
  assert.ok(stalled.received.length < count);
  await close(reading);
});

test("a user's oldest socket makes way for one too many", async () => {
  const user = await member();
  const oldest = await user.connect();
  const rest = await Promise.all(
    times(MOST_SOCKETS_A_USER, () => user.connect()),
  );
  assert.equal(await oldest.closed, CUT_OFF);
  await Promise.all(rest.map(roundTrip));
  await close(...rest);
});

test('a frame that is no event is refused, and one that is too large ends the socket', async () => {
  const socket = await (await member()).connect();
  socket.socket.send('{');
  assert.equal((await socket.next('refused')).code, 'invalid');
  socket.socket.send('x'.repeat(LIMITS.socketFrameBytes + 1));
  assert.equal(await socket.closed, 1009);
});

test('a wrong token opens nothing, and one that has run out gets no more events', async () => {
  const stranger = await apiClient(server.url, 'wrong').connect();
  assert.equal(await stranger.closed, SOCKET_UNAUTHORIZED);
  assert.deepEqual(stranger.received, []);

  const socket = await (await member()).connect();
  server.advanceClock(16 * MINUTE);
  await announce('Too late');
  assert.equal(await socket.closed, SOCKET_UNAUTHORIZED);
  assert.deepEqual(titlesOn(socket), []);
});
