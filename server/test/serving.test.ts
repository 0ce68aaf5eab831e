import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { LIMITS } from '@congress/core/limits';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { prepared } from '../src/database/prepared';
import { times } from '../src/demo/random';
import { UPLOADS_FOLDER } from '../src/files/uploads';
import { dropExpiredRows } from '../src/http/housekeeping';
import { seedCongress } from './support/seedCongress';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
after(server.close);
const { context } = server;
const { congressId } = await seedCongress(context);
const ada = await server.member(congressId, 'ada@example.org');
const bob = await server.member(congressId, 'bob@example.org', 'speaker');

const startUpload = (headers = {}) =>
  request(`${server.url}/me/photo`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${ada.accessToken}`,
      'content-type': 'application/octet-stream',
      ...headers,
    },
  });

test('a prepared query takes new arguments each time, beside its constants', async () => {
  const holders = prepared((db, first: string, second: string) =>
    db
      .selectFrom('tickets')
      .select('email')
      .where('status', '=', 'valid')
      .where(row => row('role', '=', second).or('email', 'in', [first, first]))
      .orderBy('email'),
  );
  assert.deepEqual(await holders(context.db, ada.email, 'speaker'), [
    { email: ada.email },
    { email: bob.email },
  ]);
  assert.deepEqual(await holders(context.db, bob.email, ''), [
    { email: bob.email },
  ]);
  assert.deepEqual(await context.write(({ db }) => holders(db, '', '')), []);
});

test('of writes that arrive together a failed one is undone alone, and the rest are stored when answered', async () => {
  const stored = (name: string) =>
    context.db
      .selectFrom('counters')
      .select('name')
      .where('name', 'like', name)
      .orderBy('name')
      .execute();
  const outcomes = await Promise.allSettled(
    ['test a', 'test refused', 'test b', 'events', 'test c'].map(async name => {
      await context.write(async ({ db }) => {
        const insert = (each: string) =>
          db.insertInto('counters').values({ name: each, value: 0 }).execute();
        await insert(`test before ${name}`);
        await insert(name);
        assert.notEqual(name, 'test refused');
      });
      return (await stored(name)).length;
    }),
  );
  assert.deepEqual(
    outcomes.map(each => (each.status === 'fulfilled' ? each.value : 'failed')),
    [1, 'failed', 1, 'failed', 1],
  );
  assert.deepEqual(
    (await stored('test before%')).map(row => row.name),
    ['test before test a', 'test before test b', 'test before test c'],
  );
});

test('a reply holds only the fields that the contract declares', async () => {
  const [congress] = (await ada.call('listCongresses')).congresses;
  assert.deepEqual(Object.keys(congress!.ticket).sort(), [
    'code',
    'congressId',
    'id',
    'role',
    'status',
    'type',
  ]);
});

test('a call may declare JSON and send none, unless its route needs a body', async () => {
  const statusOf = async (method: string, path: string, body?: string) => {
    const headers = {
      authorization: `Bearer ${ada.accessToken}`,
      'content-type': 'application/json',
    };
    return (await fetch(server.url + path, { method, headers, body })).status;
  };
  assert.equal(await statusOf('DELETE', '/me/photo'), 200);
  assert.equal(await statusOf('PATCH', '/me'), 400);
  assert.equal(await statusOf('PATCH', '/me', '{'), 400);
  assert.equal(await statusOf('POST', '/conversations', '"text"'), 400);
});

test('only someone with a single congress may leave its id out', async () => {
  const { people } = await ada.call('searchPeople', { query: { q: 'bob' } });
  assert.equal(people[0]?.id, bob.id);
  await ada.call('openConversation', { body: { personId: bob.id } });

  await server.ticket((await seedCongress(context)).congressId, bob.email);
  await assert.rejects(bob.call('searchPeople', { query: { q: 'ada' } }), {
    code: 'invalid',
    message: /congressId/,
  });
});

test('a file that says it is too large is refused before any of it is sent', async () => {
  const upload = startUpload({ 'content-length': LIMITS.imageBytes + 1 });
  upload.flushHeaders();
  const [reply] = await once(upload, 'response');
  assert.equal(((await json(reply)) as any).code, 'too_large');
  upload.destroy();
});

test('a file that turns out too large can be sent to its end, and leaves nothing', async () => {
  const upload = startUpload();
  upload.write(Buffer.alloc(2 * LIMITS.imageBytes));
  const [[reply]] = await Promise.all([
    once(upload, 'response'),
    once(upload.end(), 'finish'),
  ]);
  assert.equal(((await json(reply)) as any).code, 'too_large');
  assert.deepEqual(
    await readdir(join(context.settings.dataDir, UPLOADS_FOLDER)),
    [],
  );
});

test('stored events go after an hour, however many they are', async () => {
  const store = (count: number) =>
    context.write(async ({ emit }) =>
      times(count, () => emit({ userId: ada.id }, { type: 'pong' })),
    );
  await store(2500);
  server.advanceClock(HOUR);
  await store(3);
  server.advanceClock(MINUTE);
  await dropExpiredRows(context);
  const left = await context.db.selectFrom('events').select('seq').execute();
  assert.equal(left.length, 3);
});
