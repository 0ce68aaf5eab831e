import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { DAY, MINUTE } from '@congress/core/time/zone';
import { selectSignedIn, signOut } from '../../app/src/shared/redux/account';
import { selectProgramme } from '../../app/src/shared/redux/programme';
import { selectStarredIds, setStar } from '../../app/src/shared/redux/stars';
import {
  selectSync,
  selectWaitingCount,
} from '../../app/src/shared/redux/sync';
import { eventually } from '../../server/test/support/client';
import { seedCongress } from '../../server/test/support/seedCongress';
import { startTestServer } from '../../server/test/support/testServer';
import { headlessDevice, type HeadlessDevice } from '../support/headlessDevice';

const server = await startTestServer({ now: '2027-04-01T08:00:00Z' });
after(() => server.close());

const TITLES = [...'ABCDEFGHIJ'];
const seed = () =>
  seedCongress(
    server.context,
    TITLES.map(title => ({
      title,
      start: '2027-04-06T08:00:00Z',
      end: '2027-04-06T09:00:00Z',
    })),
  );
const { congressId, ids } = await seed();
const A = ids.A!;

async function deviceOf(t: TestContext, email: string, live = false) {
  const user = await server.member(congressId, email);
  const device = await headlessDevice(server, { user, congressId, live });
  t.after(device.close);
  return device;
}
const starsOn = (device: HeadlessDevice) => [
  ...selectStarredIds(device.state()),
];
const onServer = async (device: HeadlessDevice) =>
  (await device.api.call('listStars', { params: { congressId } })).stars;

test('a star made offline survives a restart, and reaches another device by itself', async t => {
  const phone = await deviceOf(t, 'live@example.org', true);
  const tablet = await deviceOf(t, 'live@example.org', true);
  phone.goOffline();
  await phone.dispatch(setStar(A, true));
  await phone.restart();
  assert.equal(selectProgramme(phone.state())?.sessions.length, 10);
  assert.deepEqual(starsOn(phone), [A]);
  assert.equal(selectWaitingCount(phone.state()), 1);
  assert.ok(selectSync(phone.state()).lastSyncAt);
  await phone.goOnline();
  assert.equal(selectWaitingCount(phone.state()), 0);
  await eventually(() => starsOn(tablet).includes(A));
});

test('scenario 4: stars that the server lacks stay and are sent again', async t => {
  const phone = await deviceOf(t, 'four@example.org');
  for (const title of TITLES) {
    await phone.dispatch(setStar(ids[title]!, true));
  }
  await phone.sync();
  await server.context.write(({ db }) => db.deleteFrom('stars').execute());
  await phone.sync();
  assert.equal(starsOn(phone).length, 10);
  assert.equal((await onServer(phone)).length, 10);
});

test('scenario 5: a new stored format discards the programme and keeps the queue', async t => {
  const phone = await deviceOf(t, 'five@example.org');
  phone.goOffline();
  await phone.dispatch(setStar(A, true));
  const [key, manifest] = [...phone.disk].find(([name]) =>
    name.includes('/manifest/'),
  )!;
  phone.disk.set(key, JSON.stringify({ ...JSON.parse(manifest), format: 0 }));
  await phone.restart();
  assert.equal(selectProgramme(phone.state()), null);
  assert.deepEqual(starsOn(phone), [A]);
  await phone.goOnline();
  assert.ok(selectProgramme(phone.state()));
  assert.equal((await onServer(phone)).length, 1);
});

test('scenario 6: congresses and users keep their stars apart', async t => {
  const other = await seed();
  await server.ticket(other.congressId, 'six@example.org');
  const phone = await deviceOf(t, 'six@example.org');
  await phone.open(other.congressId);
  phone.goOffline();
  await phone.dispatch(setStar(other.ids.B!, true));
  await phone.open(congressId);
  await phone.dispatch(setStar(A, true));
  assert.deepEqual(starsOn(phone), [A]);

  await phone.dispatch(signOut());
  assert.deepEqual(
    [...phone.disk.keys()].filter(key => key.startsWith('user/')),
    [],
  );
  await phone.goOnline();
  await phone.signIn(await server.member(congressId, 'next@example.org'));
  await phone.open(congressId);
  assert.deepEqual(starsOn(phone), []);
  assert.deepEqual(await onServer(phone), []);
});

for (const first of ['fast', 'right']) {
  for (const when of ['before', 'after']) {
    test(`scenario 8: a clock set a day fast ${when} the last sync loses; the ${first} one reconnects first`, async t => {
      const email = `eight-${first}-${when}@example.org`;
      const fast = await deviceOf(t, email);
      const right = await deviceOf(t, email);
      const setFast = () => fast.setClock(server.context.now() + DAY);
      if (when === 'before') {
        setFast();
      }
      await fast.dispatch(setStar(A, true));
      await fast.sync();
      await right.sync();
      fast.goOffline();
      right.goOffline();
      setFast();
      await fast.dispatch(setStar(A, false));
      await fast.dispatch(setStar(A, true));
      server.advanceClock(MINUTE);
      await right.dispatch(setStar(A, false));
      for (const device of first === 'fast'
        ? [fast, right, fast]
        : [right, fast, right]) {
        await device.goOnline();
      }
      assert.deepEqual([starsOn(fast), starsOn(right)], [[], []]);
    });
  }
}

test('after a refused refresh token the same user finds the queue intact', async t => {
  const phone = await deviceOf(t, 'back@example.org');
  phone.goOffline();
  await phone.dispatch(setStar(A, true));
  const { refreshToken } = (await phone.secureStore.read())!;
  await server.anonymous.call('signOut', { body: { refreshToken } });
  await phone.restart();
  assert.ok(selectSignedIn(phone.state()));
  await phone.goOnline();
  assert.ok(!selectSignedIn(phone.state()));
  await phone.signIn(await server.user('back@example.org'));
  assert.deepEqual(starsOn(phone), [A]);
  assert.equal((await onServer(phone)).length, 1);
});

test('a star that the disk refuses is taken back, with a message', async t => {
  const phone = await deviceOf(t, 'full@example.org');
  phone.faults.write = () => assert.fail('The disk is full.');
  assert.equal(await phone.dispatch(setStar(A, true)), false);
  assert.deepEqual(starsOn(phone), []);
  assert.equal(selectSync(phone.state()).failure, 'storage');
});

test('a refused star leaves the queue and blocks nothing', async t => {
  const phone = await deviceOf(t, 'refused@example.org');
  await phone.dispatch(setStar(crypto.randomUUID(), true));
  await phone.dispatch(setStar(A, true));
  await phone.sync();
  assert.equal(selectWaitingCount(phone.state()), 0);
  assert.deepEqual(
    (await onServer(phone)).map(star => star.id),
    [A],
  );
});
