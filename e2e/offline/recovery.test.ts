import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { SERVER_TIME_HEADER } from '@congress/core/contract/paths';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { selectSignedIn, signOut } from '../../app/src/shared/redux/account';
import {
  markChangesSeen,
  selectChanges,
} from '../../app/src/shared/redux/alerts/changeLog';
import { switched } from '../../app/src/shared/redux/alerts/settings';
import {
  selectProgramme,
  selectTexts,
} from '../../app/src/shared/redux/programme';
import { setStar } from '../../app/src/shared/redux/stars';
import { selectSync } from '../../app/src/shared/redux/sync';
import { eventually } from '../../server/test/support/client';
import { seedCongress } from '../../server/test/support/seedCongress';
import { startTestServer } from '../../server/test/support/testServer';
import { headlessDevice, type HeadlessDevice } from '../support/headlessDevice';
import { moveSessions, WORDY_SESSIONS } from './support';

const server = await startTestServer({ now: '2027-04-01T08:00:00Z' });
after(() => server.close());
const START = Date.parse('2027-04-06T08:00:00Z');

/** A phone with one starred session, whose reminder is set. */
async function setUp(t: TestContext) {
  t.mock.method(console, 'error', () => {});
  t.mock.method(console, 'warn', () => {});
  const { congressId, ids } = await seedCongress(server.context, [
    { title: 'Sepsis', start: START, end: START + HOUR },
  ]);
  const id = ids.Sepsis!;
  const user = await server.member(congressId, `${congressId}@example.org`);
  const phone = await headlessDevice(server, { user, congressId, live: false });
  t.after(phone.close);
  await phone.dispatch(setStar(id, true));
  await phone.sync();
  const move = () => moveSessions(server, congressId, [id], HOUR);
  return { phone, user, congressId, id, move };
}

const startOn = (phone: HeadlessDevice) =>
  selectProgramme(phone.state())?.sessions[0]?.startsAt;
const remindersOn = (phone: HeadlessDevice) =>
  [...phone.services.notifications.pending.values()].map(({ at }) => at);
const keysOn = (phone: HeadlessDevice) => [...phone.disk.keys()];

async function restartOffline(phone: HeadlessDevice) {
  phone.goOffline();
  await phone.restart();
}

/** Runs `act` with a kill just before its first write, then its second, until it gets through. */
async function killAtEachWrite(
  t: TestContext,
  act: (scene: Awaited<ReturnType<typeof setUp>>) => Promise<unknown>,
  check: (phone: HeadlessDevice) => unknown,
) {
  for (let survived = 0; ; survived++) {
    const scene = await setUp(t);
    const { phone } = scene;
    let writes = 0;
    phone.faults.write = () => {
      if (writes++ === survived) {
        phone.kill();
        throw new Error('Killed.');
      }
    };
    await act(scene).catch(() => {});
    delete phone.faults.write;
    await restartOffline(phone);
    await check(phone);
    if (writes <= survived) {
      return assert.ok(survived > 2);
    }
  }
}

/** Lets so many parts through and then cuts the network. Answers the list of those that came. */
function cutAfter(phone: HeadlessDevice, parts: number) {
  const fetched: string[] = [];
  phone.faults.request = (config, send) => {
    if (config.url!.includes('/parts/')) {
      assert.ok(fetched.length < parts, 'The network is cut.');
      fetched.push(config.url!);
    }
    return send(config);
  };
  return fetched;
}

test('a cut download shows the list, and resumes also when another congress is open', async t => {
  const { phone, user, congressId: first } = await setUp(t);
  const { congressId } = await seedCongress(server.context, WORDY_SESSIONS);
  await server.ticket(congressId, user.email);
  await phone.sync();
  const before = cutAfter(phone, 6);
  await phone.open(congressId);
  assert.equal(selectProgramme(phone.state())?.sessions.length, 48);
  assert.equal(selectSync(phone.state()).failure, 'unreachable');

  await phone.open(first);
  await restartOffline(phone);
  const rest = cutAfter(phone, Infinity);
  await phone.goOnline();
  assert.ok(rest.length > 0);
  assert.deepEqual(
    rest.filter(part => before.includes(part)),
    [],
  );
  await restartOffline(phone);
  await phone.open(congressId);
  assert.equal(Object.keys(selectTexts(phone.state())!).length, 48);
});

test('a kill at any write of an update keeps the programme, its changes and its reminder together', t =>
  killAtEachWrite(
    t,
    ({ phone, move }) => move().then(phone.sync),
    async phone => {
      const start = startOn(phone)!;
      assert.deepEqual(remindersOn(phone), [start - 15 * MINUTE]);
      assert.deepEqual(
        selectChanges(phone.state()).map(change => change.after?.startsAt),
        start === START ? [] : [START + HOUR],
      );
    },
  ));

test('a kill at any write of a sign-out leaves the user signed in, or nothing of theirs', t =>
  killAtEachWrite(
    t,
    ({ phone }) => phone.dispatch(signOut()),
    async phone => {
      if (selectSignedIn(phone.state())) {
        return assert.equal(startOn(phone), START);
      }
      await eventually(() => keysOn(phone).join() === 'persist:preferences');
      assert.deepEqual(remindersOn(phone), []);
      assert.equal(await phone.secureStore.read(), null);
    },
  ));

test("a tab that hasn't heard of a sign-out puts nothing back", async t => {
  const { phone, user } = await setUp(t);
  const tab = await headlessDevice(server, {
    user,
    disk: phone.disk,
    live: false,
  });
  t.after(tab.close);
  await phone.dispatch(signOut());
  tab.dispatch(switched({ kind: 'chat', on: false }));
  await tab.flush();
  assert.deepEqual(keysOn(phone), ['persist:preferences']);
});

test('changes seen in one tab are not announced again by another', async t => {
  const { phone, user, congressId, move } = await setUp(t);
  await phone.flush();
  const tab = await headlessDevice(server, {
    user,
    disk: phone.disk,
    live: false,
  });
  t.after(tab.close);
  await move();
  await phone.sync();
  await phone.dispatch(markChangesSeen(congressId));
  await tab.sync();
  assert.equal(startOn(tab), START + HOUR);
  assert.deepEqual(
    selectChanges(tab.state()).map(change => change.seen),
    [true],
  );
  assert.deepEqual(tab.services.notifications.shown, []);
});

test('changes stored in the older format still show', async t => {
  const { phone, congressId, move } = await setUp(t);
  await move();
  await phone.sync();
  const log = selectChanges(phone.state());
  assert.equal(log.length, 1);
  phone.disk.delete(keysOn(phone).find(key => key.includes('/changes/'))!);
  const byCongress = JSON.stringify({ [congressId]: log });
  phone.disk.set('persist:changes', JSON.stringify({ byCongress }));
  for (let start = 0; start < 2; start++) {
    await restartOffline(phone);
    assert.deepEqual(selectChanges(phone.state()), log);
  }
});

test('a damaged programme keeps its reminders until it is repaired', async t => {
  const { phone } = await setUp(t);
  for (const key of keysOn(phone).filter(each => each.includes('/part/'))) {
    phone.disk.set(key, '{');
  }
  await restartOffline(phone);
  assert.equal(startOn(phone), undefined);
  assert.deepEqual(remindersOn(phone), [START - 15 * MINUTE]);
});

test('a start at which nothing can be read overwrites nothing and signs no one out', async t => {
  const { phone } = await setUp(t);
  await phone.flush();
  const stored = new Map(phone.disk);
  phone.faults.read = () => assert.fail('The disk is busy.');
  await restartOffline(phone);
  await phone.flush();
  assert.ok(selectSignedIn(phone.state()));
  assert.deepEqual(phone.disk, stored);
});

test('a route that fails on the server holds up no other step', async t => {
  const { phone, move } = await setUp(t);
  await move();
  phone.faults.request = async (config, send) => ({
    ...(await send(config)),
    ...(config.url!.includes('/stars') && { status: 500 }),
  });
  await phone.sync();
  assert.equal(selectSync(phone.state()).failure, 'unreachable');
  assert.deepEqual(remindersOn(phone), [START + 45 * MINUTE]);
});

test("a slow download doesn't set the clock back", async t => {
  const { phone, id, move } = await setUp(t);
  await move();
  const sentAt = server.context.now() - 50 * MINUTE;
  let isCut = false;
  phone.faults.request = async (config, send) => {
    assert.ok(!isCut, 'The network is cut.');
    const reply = await send(config);
    if (config.url!.includes('/parts/')) {
      isCut = true;
      reply.headers[SERVER_TIME_HEADER] = String(sentAt);
    }
    return reply;
  };
  await phone.sync();
  server.advanceClock(MINUTE);
  const tappedAt = server.context.now();
  await phone.dispatch(setStar(id, false));
  const { changedAt } = phone.state().stars.records[id]!;
  assert.ok(Math.abs(changedAt - tappedAt) < MINUTE / 2);
});
