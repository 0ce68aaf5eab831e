import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { seedCongress } from './support/seedCongress';
import { startTestServer, type TestUser } from './support/testServer';

const server = await startTestServer({ now: '2027-04-01T12:00:00Z' });
after(() => server.close());
const { congressId, ids } = await seedCongress(server.context, [
  {
    title: 'Session',
    start: '2027-04-06T08:00:00Z',
    end: '2027-04-06T09:00:00Z',
    talks: [{ title: 'Talk' }],
  },
]);
const id = ids.Session!;
const member = () => server.member(congressId, `${randomUUID()}@example.org`);
const at = (minute: number) => `2027-04-01T10:${10 + minute}:00.000Z`;
const change = (
  user: TestUser,
  starred: boolean,
  changedAt?: string,
  item = id,
) =>
  user.call(starred ? 'putStar' : 'deleteStar', {
    params: { id: item },
    query: changedAt ? { changedAt } : {},
  });
const starsOf = async (user: TestUser) =>
  (await user.call('listStars', { params: { congressId } })).stars;

test('the latest change stands in whatever order they arrive, and an unstar is a record', async () => {
  const user = await member();
  await Promise.all(
    [3, 9, 1, 8, 9, 2, 4].map(minute => change(user, minute !== 9, at(minute))),
  );
  assert.deepEqual(await starsOf(user), [
    { id, starred: false, changedAt: at(9) },
  ]);
  assert.deepEqual(await starsOf(await member()), []);
});

test('starred wins a tie, for a talk too', async () => {
  const user = await member();
  await change(user, false, at(1), ids.Talk);
  await change(user, true, at(1), ids.Talk);
  assert.equal((await change(user, false, at(1), ids.Talk)).starred, true);
});

test('a stamp far in the future does not outlast a later change', async () => {
  const user = await member();
  await change(user, true, '2099-01-01T00:00:00Z');
  await change(user, false);
  const [star] = await starsOf(user);
  assert.equal(star?.starred, false);
  assert.match(star.changedAt, /^2027-04-01/);
});

test('a stamp from before all time leaves the stars readable', async () => {
  const user = await member();
  await change(user, true, '0000-01-01T00:00:00+01:00');
  assert.equal((await starsOf(user))[0]?.starred, true);
});

test('an unknown entry, a bad stamp and someone without a ticket are refused', async () => {
  const user = await member();
  await assert.rejects(change(user, true, at(1), randomUUID()), {
    code: 'not_found',
  });
  await assert.rejects(change(user, true, 'yesterday'), { code: 'invalid' });
  await assert.rejects(change(await server.user('guest@example.org'), true), {
    code: 'forbidden',
  });
});
