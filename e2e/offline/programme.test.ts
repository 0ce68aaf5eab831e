import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DAY, HOUR } from '@congress/core/time/zone';
import { selectSignedIn } from '../../app/src/shared/redux/account';
import { askForNotifications } from '../../app/src/shared/redux/alerts/notify';
import { selectCongress } from '../../app/src/shared/redux/congresses';
import {
  selectProgramme,
  selectTexts,
} from '../../app/src/shared/redux/programme';
import { setStar } from '../../app/src/shared/redux/stars';
import { selectSync } from '../../app/src/shared/redux/sync';
import { seedDemoCongress } from '../../server/src/demo/seedDemoCongress';
import { eventually } from '../../server/test/support/client';
import { seedCongress } from '../../server/test/support/seedCongress';
import { startTestServer } from '../../server/test/support/testServer';
import { headlessDevice, type HeadlessDevice } from '../support/headlessDevice';
import { moveSessions } from './support';

const server = await startTestServer({ now: '2027-04-01T08:00:00Z' });
after(() => server.close());
const START = Date.parse('2027-04-06T08:00:00Z');

async function setUp(t: TestContext, live = false) {
  const { congressId, ids } = await seedCongress(server.context, [
    { title: 'First', start: START, end: START + HOUR },
    {
      title: 'Last',
      start: START + 4 * DAY,
      end: START + 4 * DAY + HOUR,
      abstract: 'Amyloidosis',
    },
  ]);
  const user = await server.member(congressId, `${congressId}@example.org`);
  const phone = await headlessDevice(server, { user, congressId, live });
  t.after(phone.close);
  const move = (by = HOUR) =>
    moveSessions(server, congressId, [ids.First!], by);
  return { phone, congressId, ids, move };
}
const firstStart = (phone: HeadlessDevice) =>
  selectProgramme(phone.state())?.sessions[0]?.startsAt;
const failureOf = (phone: HeadlessDevice) => selectSync(phone.state()).failure;
const partKeys = (phone: HeadlessDevice) =>
  [...phone.disk.keys()].filter(key => key.includes('/part/'));

test('scenario 17: days and abstracts never opened are there after an offline restart', async t => {
  const { phone, ids } = await setUp(t);
  phone.goOffline();
  await phone.restart();
  assert.equal(selectProgramme(phone.state())?.days.at(-1), '2027-04-10');
  assert.equal(selectTexts(phone.state())?.[ids.Last!], 'Amyloidosis');
});

test('scenario 19: a cut or malformed download leaves the old programme in place', async t => {
  const { phone, move } = await setUp(t);
  await move();
  for (const spoil of [
    (text: string) => text.slice(0, -5),
    (text: string) => `<${text.slice(1)}`,
  ]) {
    phone.faults.request = async (config, send) => {
      const reply = await send(config);
      return config.url?.includes('/parts/')
        ? { ...reply, data: spoil(reply.data) }
        : reply;
    };
    await phone.restart();
    assert.equal(firstStart(phone), START);
    assert.equal(failureOf(phone), 'unreachable');
  }
  const stored = partKeys(phone).length;
  delete phone.faults.request;
  await phone.sync();
  assert.equal(firstStart(phone), START + HOUR);
  assert.equal(failureOf(phone), null);
  assert.equal(partKeys(phone).length, stored);
});

test('scenario 20: a change that adds a day arrives over the socket', async t => {
  const { phone, move } = await setUp(t, true);
  await move(-DAY);
  await eventually(
    () => selectProgramme(phone.state())?.days[0] === '2027-04-05',
  );
});

test("a captive portal's page signs no one out and drops nothing", async t => {
  const { phone } = await setUp(t);
  for (const status of [200, 401, 404]) {
    phone.faults.request = async config => ({
      config,
      status,
      statusText: '',
      headers: {},
      data: '<html>Accept our terms</html>',
    });
    await phone.restart();
    assert.ok(selectSignedIn(phone.state()));
    assert.equal(firstStart(phone), START);
    assert.equal(failureOf(phone), 'unreachable');
  }
});

test('a full disk gives a message and keeps the old programme', async t => {
  const { phone, move } = await setUp(t);
  await move();
  t.mock.method(console, 'error', () => {});
  phone.faults.write = () => assert.fail('The disk is full.');
  await phone.sync();
  assert.equal(failureOf(phone), 'storage');
  await phone.restart();
  assert.equal(firstStart(phone), START);
});

test('what a full disk refused is saved by the next sync', async t => {
  const { phone, congressId } = await setUp(t);
  const other = await seedCongress(server.context);
  await server.ticket(other.congressId, `${congressId}@example.org`);
  t.mock.method(console, 'error', () => {});
  phone.faults.write = () => assert.fail('The disk is full.');
  await phone.open(other.congressId);
  await phone.flush();
  delete phone.faults.write;
  await phone.sync();
  phone.goOffline();
  await phone.restart();
  assert.equal(
    selectProgramme(phone.state())?.venue.congress.id,
    other.congressId,
  );
});

test('any part damaged on disk is fetched again, alone', async t => {
  const { phone, ids } = await setUp(t);
  for (const key of partKeys(phone)) {
    const whole = phone.disk.get(key)!;
    phone.disk.set(key, whole.slice(1));
    const fetched = new Set<string>();
    phone.faults.request = (config, send) => {
      if (config.url?.includes('/parts/')) {
        fetched.add(config.url);
      }
      return send(config);
    };
    await phone.restart();
    assert.equal(phone.disk.get(key), whole);
    assert.equal(fetched.size, 1);
    assert.equal(selectTexts(phone.state())?.[ids.Last!], 'Amyloidosis');
  }
});

test('an expired access token is renewed, also when the clock hides that', async t => {
  const { phone, move } = await setUp(t);
  const before = phone.now();
  server.advanceClock(HOUR);
  phone.setClock(before);
  await move();
  await phone.sync();
  assert.equal(firstStart(phone), START + HOUR);
});

test('a revoked ticket closes the congress, which stays listed', async t => {
  const { phone, congressId } = await setUp(t);
  await server.context.write(({ db }) =>
    db
      .updateTable('tickets')
      .set({ status: 'revoked' })
      .where('congressId', '=', congressId)
      .execute(),
  );
  await phone.sync();
  assert.equal(selectCongress(phone.state())?.ticket.status, 'revoked');
  assert.equal(selectProgramme(phone.state()), null);
  assert.equal(failureOf(phone), null);
});

test('at full size', async t => {
  const { congressId } = await seedDemoCongress(server.context, {
    size: 'full',
    startDate: '2027-04-06',
  });
  const user = await server.member(congressId, 'full@example.org');
  const phone = await headlessDevice(server, { user, congressId, live: false });
  t.after(phone.close);
  const { id } = selectProgramme(phone.state())!.sessions[0]!;

  await t.test(
    'a sync moves under 2 kB with nothing new, and under 12 kB for a moved session',
    async inner => {
      let bytes = 0;
      phone.faults.request = async (config, send) => {
        const reply = await send(config);
        bytes += /\/(bundle|parts)/.test(config.url!)
          ? gzipSync(reply.data).length
          : 0;
        return reply;
      };
      await phone.sync();
      assert.ok(bytes > 0 && bytes < 2000, `${bytes} bytes`);
      await moveSessions(server, congressId, [id], HOUR);
      bytes = 0;
      await phone.sync();
      inner.diagnostic(`A moved session took ${bytes} bytes.`);
      assert.ok(bytes > 2000 && bytes < 12_000, `${bytes} bytes`);
    },
  );

  await t.test(
    'it reopens from a storage that reads no value over 2 MB',
    async () => {
      phone.goOffline();
      await phone.restart();
      assert.equal(selectProgramme(phone.state())?.sessions.length, 600);
      assert.ok(Object.keys(selectTexts(phone.state())!).length >= 5500);
    },
  );

  await t.test('a star writes only its own record', async () => {
    // The very first star also notes that the user was asked about notifications.
    await phone.dispatch(askForNotifications());
    const written: string[] = [];
    await phone.flush();
    phone.faults.write = keys => written.push(...keys);
    await phone.dispatch(setStar(id, true));
    await phone.flush();
    assert.deepEqual(written, [`user/${user.id}/star/${id}`]);
  });
});
