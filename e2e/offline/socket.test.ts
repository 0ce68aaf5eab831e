import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';
import { setImmediate as tick } from 'node:timers/promises';
import { SOCKET_UNAUTHORIZED } from '@congress/core/contract/paths';
import { SECOND } from '@congress/core/time/zone';
import { createLiveSocket } from '../../app/src/network/liveSocket';
import type { Session } from '../../app/src/network/session';
import type { OpenSocket } from '../../app/src/shared/services/socket/types';

/** The app's socket on virtual time, with each connection's far end in the test's hands. */
async function start(t: TestContext) {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(Math, 'random', () => 1);
  const ends: (Parameters<OpenSocket>[2] & {
    token?: string;
    sent: string[];
  })[] = [];
  const socket = createLiveSocket({
    serverUrl: () => 'https://congress.example.org',
    onEvent() {},
    session: {
      accessToken: async rejected => (rejected ? 'renewed' : 'first'),
    } as Session,
    openSocket(_url, [, token], handlers) {
      const sent: string[] = [];
      ends.push({ ...handlers, token, sent });
      return { send: frame => sent.push(frame), close() {} };
    },
  });
  async function pass(seconds: number) {
    t.mock.timers.tick(seconds * SECOND);
    await tick();
  }
  socket.start();
  await pass(0);
  return { socket, ends, pass };
}

test('a socket that stops answering pings is replaced', async t => {
  const { socket, ends, pass } = await start(t);
  ends[0]!.onFrame('{"type":"ready"}');
  await pass(25);
  assert.deepEqual(ends[0]!.sent, ['{"type":"ping"}']);
  ends[0]!.onFrame('{"type":"pong"}');
  await pass(25);
  assert.ok(socket.isReady());
  // An event that was under way is no answer.
  ends[0]!.onFrame('{"type":"access.changed"}');
  await pass(10);
  assert.ok(!socket.isReady());
  await pass(1);
  assert.equal(ends.length, 2);
});

test('attempts back off up to 30 seconds, and end when the socket is stopped', async t => {
  const { socket, ends, pass } = await start(t);
  for (const wait of [1, 2, 4, 8, 16, 30, 30]) {
    const attempts = ends.length;
    ends.at(-1)!.onClose(1006);
    await pass(wait - 0.5);
    assert.equal(ends.length, attempts);
    await pass(0.5);
    assert.equal(ends.length, attempts + 1);
  }
  socket.stop();
  ends.at(-1)!.onClose(1006);
  await pass(60);
  assert.equal(ends.length, 8);
});

test('a token that the server turned down is not offered again', async t => {
  const { ends, pass } = await start(t);
  ends[0]!.onClose(SOCKET_UNAUTHORIZED);
  await pass(1);
  assert.deepEqual(
    ends.map(end => end.token),
    ['first', 'renewed'],
  );
});
