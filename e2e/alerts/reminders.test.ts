import assert from 'node:assert/strict';
import { after, test, type TestContext } from 'node:test';
import { HOUR, MINUTE, toIso } from '@congress/core/time/zone';
import { changeLanguage, signOut } from '../../app/src/shared/redux/account';
import { selectAgenda } from '../../app/src/shared/redux/agenda';
import { selectChanges } from '../../app/src/shared/redux/alerts/changeLog';
import { updateReminders } from '../../app/src/shared/redux/alerts/reminders';
import {
  selectReminderState,
  switched,
} from '../../app/src/shared/redux/alerts/settings';
import { foregrounded } from '../../app/src/shared/redux/events';
import { selectStarredIds, setStar } from '../../app/src/shared/redux/stars';
import { countKinds } from '@congress/core/changes/changes';
import { importFile } from '../../server/src/import/importFile';
import { eventually } from '../../server/test/support/client';
import {
  needsRealProgrammes,
  realProgramme,
} from '../../server/test/support/programmes';
import { startTestServer } from '../../server/test/support/testServer';
import { headlessDevice } from '../support/headlessDevice';
import { importedCongress } from './support';

const server = await startTestServer({ now: '2027-03-18T12:00Z' });
after(server.close);

const SEPSIS = 'Sepsis,2027-04-06,10:00,11:30,Hall B';
const ECHO = 'Echo,2027-04-06,12:00,13:00,Hall C';
const vienna = (time: string) => Date.parse(`2027-04-06T${time}+02:00`);
let users = 0;

async function attend(
  t: TestContext,
  congressId: string,
  email = `user${users++}@example.org`,
) {
  const user = await server.member(congressId, email);
  const device = await headlessDevice(server, {
    user,
    congressId,
    live: false,
  });
  t.after(device.close);
  const system = device.services.notifications;
  return {
    user,
    device,
    system,
    held: () => [...system.pending.values()].sort((a, b) => a.at - b.at),
    async star(...ids: string[]) {
      for (const id of ids) {
        await device.dispatch(setStar(id, true));
      }
      await device.dispatch(updateReminders());
    },
  };
}

async function setUp(t: TestContext, rows: string[], email?: string) {
  const congress = await importedCongress(server, rows);
  return { ...congress, ...(await attend(t, congress.congressId, email)) };
}

test('acceptance 2: starring a session 60 minutes ahead sets a reminder in 45, and unstarring removes it', async t => {
  const { device, system, held, ids, congressId } = await setUp(t, [
    SEPSIS,
    ECHO,
  ]);
  const now = vienna('09:00');
  device.goOffline();
  device.setClock(now);
  assert.equal(system.permission, 'unasked');
  await device.dispatch(setStar(ids.Sepsis, true));
  const reminder = await eventually(() => held()[0]);
  assert.equal(reminder.at, now + 45 * MINUTE);
  assert.equal(reminder.title, 'Sepsis');
  assert.deepEqual(reminder.target, {
    congressId,
    route: 'Session',
    params: { id: ids.Sepsis },
  });
  await device.dispatch(setStar(ids.Sepsis, false));
  await eventually(() => held().length === 0);
});

test('acceptance 3: a session moved an hour later moves on the agenda, and so does its reminder', async t => {
  const { device, held, star, ids, reimport } = await setUp(t, [SEPSIS, ECHO]);
  await star(ids.Sepsis);
  await reimport(['Sepsis,2027-04-06,11:00,12:30,Hall B', ECHO]);
  await device.sync();
  assert.equal(selectAgenda(device.state())[0].startsAt, vienna('11:00'));
  assert.deepEqual(
    held().map(each => each.at),
    [vienna('10:45')],
  );
});

test('scenario 1: a reminder set before the clocks change is on time after', async t => {
  const { device, held, star, ids } = await setUp(t, [
    'Sepsis,2027-04-06,09:00,10:00,Hall B',
  ]);
  device.dispatch(changeLanguage('de'));
  await star(ids.Sepsis);
  assert.equal(toIso(held()[0].at), '2027-04-06T06:45:00.000Z');
  assert.equal(held()[0].body, 'beginnt um 09:00, Hall B');
});

test("scenario 6: two congresses' reminders survive a restart, and none a sign-out", async t => {
  const { device, user, system, held, star, ids } = await setUp(t, [SEPSIS]);
  await star(ids.Sepsis);
  const second = await importedCongress(server, [ECHO]);
  await server.ticket(second.congressId, user.email);
  await device.open(second.congressId);
  await star(second.ids.Echo);
  const { calls } = system;
  await device.restart();
  assert.deepEqual(
    held().map(each => each.title),
    ['Sepsis', 'Echo'],
  );
  assert.equal(system.calls, calls);
  await device.dispatch(signOut());
  assert.deepEqual(held(), []);
  await device.signIn(
    await server.member(second.congressId, 'next@example.org'),
  );
  await device.open(second.congressId);
  assert.deepEqual(held(), []);
});

test('scenario 9: a new room renames the reminder, no change makes no call, and cancelling removes it', async t => {
  const { device, system, held, star, ids, reimport } = await setUp(t, [
    SEPSIS,
    ECHO,
  ]);
  await star(ids.Sepsis);
  await reimport([SEPSIS.replace('Hall B', 'Hall D'), ECHO]);
  await device.sync();
  assert.equal(held().length, 1);
  assert.match(held()[0].body, /^starts at 10:00.*, Hall D$/);
  const { calls } = system;
  await device.sync();
  assert.equal(system.calls, calls);
  await reimport([ECHO]);
  await device.sync();
  assert.deepEqual(held(), []);
});

test('scenario 10: a star from another device gives one reminder, also when made here again', async t => {
  const { device, user, system, held, star, ids, congressId } = await setUp(t, [
    SEPSIS,
  ]);
  system.permission = 'granted';
  const other = await attend(t, congressId, user.email);
  await other.star(ids.Sepsis);
  await other.device.sync();
  await device.sync();
  assert.equal(held().length, 1);
  await star(ids.Sepsis);
  assert.equal(system.calls, 1);
});

test('scenario 11: a late star, or one with notifications denied, holds and sets nothing', async t => {
  const { congressId, ids } = await importedCongress(server, [SEPSIS]);
  for (const [time, answer, state] of [
    ['09:50', 'granted', 'exact'],
    ['09:45', 'granted', 'exact'],
    ['08:00', 'denied', 'denied'],
  ] as const) {
    const { device, system, held, star } = await attend(t, congressId);
    system.answer = answer;
    device.goOffline();
    device.setClock(vienna(time) + 5);
    await star(ids.Sepsis);
    assert.ok(selectStarredIds(device.state()).has(ids.Sepsis));
    assert.deepEqual(held(), []);
    assert.equal(selectReminderState(device.state()), state);
  }
});

test('scenario 12: of 120 stars the soonest 50 are scheduled, and the rest follow', async t => {
  const startOf = (index: number) =>
    Date.parse('2027-04-06T06:00Z') + index * HOUR;
  const rows = Array.from(
    { length: 120 },
    (_, index) =>
      `Topic ${index},,${toIso(startOf(index))},${toIso(startOf(index) + HOUR)}`,
  );
  const { device, held, star, ids } = await setUp(t, rows);
  device.goOffline();
  await star(...Object.values(ids));
  const range = () =>
    `${held().length}: ${held()[0].title} to ${held().at(-1)?.title}`;
  assert.equal(range(), '50: Topic 0 to Topic 49');
  assert.doesNotMatch(held()[0].body, /,/);
  device.setClock(startOf(79) + MINUTE);
  device.dispatch(foregrounded());
  await eventually(() => range() === '40: Topic 80 to Topic 119');
});

test("scenario 16: a talk's reminder follows the talk's own time", async t => {
  const { held, star, ids } = await setUp(t, [
    `${SEPSIS},,Fluids,10:00`,
    `${SEPSIS},,Lactate,10:40`,
  ]);
  await star(ids.Lactate);
  assert.deepEqual(
    held().map(({ at, title }) => [at, title]),
    [[vienna('10:25'), 'Lactate']],
  );
});

test('entries due together share a reminder, with duties first and posters counted', async t => {
  const posters = 'Poster walk,2027-04-06,10:00,11:00,Foyer,Poster';
  const { device, held, star, ids } = await setUp(
    t,
    [
      SEPSIS,
      'Zoonoses,2027-04-06,10:00,11:00,Hall Z,,,,Ada Speaker,ada@example.org',
      `${posters},One`,
      `${posters},Two`,
    ],
    'ada@example.org',
  );
  await star(ids.Sepsis, ids.One, ids.Two);
  assert.equal(held().length, 1);
  assert.equal(held()[0].title, 'Zoonoses');
  assert.match(
    held()[0].body,
    /Hall Z\nAlso: Sepsis, Hall B\nAlso: 2 posters$/,
  );
  device.dispatch(switched({ kind: 'sessions', on: false }));
  await eventually(() => held().length === 0);
});

test("one notification sums up a sync's changes to the agenda, and names a new conflict", async t => {
  const { device, system, star, ids, reimport } = await setUp(t, [
    SEPSIS,
    ECHO,
  ]);
  await star(ids.Sepsis, ids.Echo);
  assert.deepEqual(selectChanges(device.state()), []);
  const added = 'Breakfast,2027-04-06,07:00,08:00,Foyer';
  await reimport([SEPSIS, ECHO, added]);
  await device.sync();
  assert.deepEqual(system.shown, []);
  await reimport([
    SEPSIS.replace('Hall B', 'Hall A'),
    ECHO.replace('12:00', '11:00'),
    added,
  ]);
  await device.sync();
  assert.equal(system.shown.length, 1);
  assert.match(
    system.shown[0].body,
    /^A move made a new conflict\.(\nMoved: .*){2}$/,
  );
  await device.restart();
  assert.deepEqual(
    selectChanges(device.state()).map(({ after: now, own }) => [
      now?.title,
      own,
    ]),
    [
      ['Sepsis', true],
      ['Echo', true],
      ['Breakfast', false],
    ],
  );
});

test(
  "FOSDEM's January and final programmes differ by 48 added, 12 cancelled and 59 moved",
  needsRealProgrammes,
  async t => {
    const { congressId } = await importFile(
      server.context,
      realProgramme('fosdem-2026-january.xml'),
      {},
    );
    const { device, star } = await attend(t, congressId!);
    const starred = device
      .state()
      .programme[congressId!].programme.sessions.filter(
        (_, index) => index % 20 === 0,
      )
      .map(({ id }) => id);
    await star(...starred);
    await importFile(server.context, realProgramme('fosdem-2026-final.xml'), {
      congress: congressId!,
    });
    await device.sync();
    assert.deepEqual(countKinds(selectChanges(device.state())), {
      added: 48,
      cancelled: 12,
      moved: 59,
      renamed: 14,
    });
    assert.deepEqual(
      selectAgenda(device.state())
        .map(card => card.id)
        .sort(),
      starred.sort(),
    );
  },
);
