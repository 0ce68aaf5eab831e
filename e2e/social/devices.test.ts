import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import type { Person } from '@congress/core/contract/people';
import { selectAgendaOf } from '../../app/src/shared/redux/agenda';
import { switched } from '../../app/src/shared/redux/alerts/settings';
import { selectAnnouncements } from '../../app/src/shared/redux/social/announcements';
import { selectBadges } from '../../app/src/shared/redux/social/badges';
import type { Chat } from '../../app/src/shared/redux/social/chat';
import {
  markRead,
  selectUnsent,
  sendMessage,
} from '../../app/src/shared/redux/social/chatActions';
import {
  chatLeft,
  chatShown,
} from '../../app/src/shared/redux/social/chatOnScreen';
import { selectChats } from '../../app/src/shared/redux/social/chats';
import {
  actOnMeeting,
  requestMeeting,
} from '../../app/src/shared/redux/social/meetingActions';
import { postAnnouncement } from '../../server/src/announcements/announcements';
import {
  memberOf,
  openConversation,
} from '../../server/src/chat/conversations';
import { storeMessage } from '../../server/src/chat/messages';
import type { Transaction } from '../../server/src/context';
import { cycle, seededRandom, times } from '../../server/src/demo/random';
import { startCongress } from '../../server/test/social/support';
import { eventually } from '../../server/test/support/client';
import { seedCongress } from '../../server/test/support/seedCongress';
import type { TestUser } from '../../server/test/support/testServer';
import { headlessDevice, type HeadlessDevice } from '../support/headlessDevice';

let world: Awaited<ReturnType<typeof startCongress>>;
let congressId: string;
const devices: HeadlessDevice[] = [];
before(async () => {
  world = await startCongress();
  ({ congressId } = world);
});
after(async () => {
  for (const device of devices) {
    await device.flush();
    await device.close();
  }
  await world.server.close();
});

/** A device registers once its socket is ready. */
const registered = (user: TestUser) =>
  eventually(() =>
    world.server.context.db
      .selectFrom('pushDevices')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirst(),
  );

const bodiesIn = (chat?: Chat) => chat?.messages.map(each => each.body);

async function phone(name: string) {
  const user = await world.member(name);
  const device = await headlessDevice(world.server, { user, congressId });
  devices.push(device);
  device.services.notifications.permission = 'granted';
  await registered(user);
  return {
    device,
    user,
    person: { id: user.id, name, affiliation: '', photoId: null },
    calendar: device.services.calendar,
    chats: () => selectChats(device.state(), congressId),
    say: ({ person }: { person: Person }, body: string) =>
      device.dispatch(sendMessage({ congressId, person, body })),
    reaches: (state: () => unknown) => eventually(state, String(state), 60_000),
    notified: (title: string) =>
      eventually(
        () =>
          device.services.notifications.shown.find(
            each => each.title === title,
          ),
        title,
      ),
    agenda: () =>
      selectAgendaOf(device.state(), congressId).flatMap(
        card => card.meeting ?? [],
      ),
  };
}
type Phone = Awaited<ReturnType<typeof phone>>;

async function meet(host: Phone, guest: Phone) {
  await host.device.dispatch(
    requestMeeting({
      congressId,
      guestId: guest.user.id,
      startsAt: '2027-04-06T09:00:00Z',
      durationMin: 30,
      location: 'Foyer',
    }),
  );
  const { body, target } = await guest.notified('Meeting request');
  assert.match(body, /· Tue.*11:00/);
  const id = target.params!.id!;
  await guest.device.dispatch(actOnMeeting(id, 'accept'));
  return id;
}

test('acceptance 5: an accepted meeting reaches both agendas and calendars, and cancelling takes it out', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  const id = await meet(ana, ben);
  await ana.notified('Meeting accepted');
  await eventually(() => ana.calendar.events.size === 1);
  assert.deepEqual(
    [...ben.calendar.events.values()].map(event => event.title),
    ['Meeting with Ana'],
  );
  assert.deepEqual(
    [...ana.agenda(), ...ben.agenda()].map(each => each.personName),
    ['Ben', 'Ana'],
  );
  const reminders = ben.device.services.notifications.pending;
  await eventually(() => reminders.size > 0);
  assert.deepEqual(
    [...reminders.values()].map(each => each.at),
    [Date.parse('2027-04-06T08:45:00Z')],
  );
  ben.device.goOffline();
  await ben.device.restart();
  assert.equal(ben.agenda().length, 1);
  await ana.device.dispatch(actOnMeeting(id, 'cancel'));
  await ben.device.goOnline();
  await ben.notified('Meeting cancelled');
  await eventually(
    () => ana.calendar.events.size + ben.calendar.events.size === 0,
  );
  assert.deepEqual(ben.agenda(), []);
  await eventually(() => reminders.size === 0);
});

test('acceptance 6: with the calendar denied, an accepted meeting shows in the app', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  ben.calendar.answer = false;
  await meet(ana, ben);
  assert.equal(ben.agenda().length, 1);
  assert.equal(ben.calendar.events.size, 0);
});

test('acceptance 7: a message is pushed unless its conversation is on screen', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  ben.device.dispatch(chatShown(ana.user.id));
  await ana.say(ben, 'watched');
  await eventually(() => ben.chats().length);
  ben.device.dispatch(chatLeft(ana.user.id));
  await ana.say(ben, 'hello');
  assert.equal((await ben.notified('Ana')).body, 'hello');
});

test('200 messages sent while sockets are cut at random and the server restarts arrive once, in order', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  const random = seededRandom(6);
  const bodies = times(200, index => `message ${index}`);
  const unsent = () => selectUnsent(ana.device.state(), congressId).length;
  const reconnect = async ({ device }: Phone) => {
    device.goOffline();
    // Once the app has seen the socket close, coming online skips its backoff.
    await setTimeout();
    void device.goOnline();
  };
  const mishaps = [
    () => reconnect(ana),
    () => reconnect(ana),
    () => reconnect(ben),
    () => ana.device.restart(),
    async () => {
      await world.server.restart();
      await Promise.all([ana, ben].map(reconnect));
    },
  ];
  // Each kind happens four times, at a random message, while earlier ones are on their way.
  const mishapAt = new Map(
    random
      .shuffled(bodies)
      .slice(0, 4 * mishaps.length)
      .map((body, index) => [body, cycle(mishaps, index)]),
  );
  for (const body of bodies) {
    await ana.say(ben, body);
    const mishap = mishapAt.get(body);
    if (mishap) {
      const left = random.between(0, unsent());
      await ana.reaches(() => unsent() <= left);
      await mishap();
    }
  }
  await ana.reaches(() => unsent() === 0);

  const stored = await world.server.context.db
    .selectFrom('messages')
    .select('body')
    .where('senderId', '=', ana.user.id)
    .orderBy('seq')
    .execute();
  assert.deepEqual(
    stored.map(each => each.body),
    bodies,
  );
  await ben.reaches(() => ben.chats()[0]?.completeUpTo === 200);
  assert.equal(ben.chats()[0]!.unread, 200);
  assert.deepEqual(bodiesIn(ben.chats()[0]), bodies.slice(-50));
});

test('a device that was away catches up with one notification, and what it reads offline counts as read', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  await ana.say(ben, 'one');
  await ben.notified('Ana');
  ben.device.goOffline();
  await ana.say(ben, 'two');
  await ana.say(ben, 'three');
  await ana.reaches(() => ana.chats()[0]?.completeUpTo === 3);
  const { shown } = ben.device.services.notifications;
  shown.length = 0;
  await ben.device.goOnline();
  await ben.device.sync();
  assert.deepEqual(
    shown.map(each => [each.body, each.target.params]),
    [['three', { personId: ana.user.id }]],
  );

  ben.device.goOffline();
  await ben.device.restart();
  assert.deepEqual(bodiesIn(ben.chats()[0]), ['one', 'two', 'three']);
  ben.device.dispatch(markRead(ben.chats()[0]!.id, 3));
  await ben.device.goOnline();
  await ana.reaches(() => ana.chats()[0]?.readByPerson === 3);
  assert.equal(ben.chats()[0]!.unread, 0);
});

test("a deleted account's words and name leave the other side's device", async () => {
  const [leaver, ben] = [await phone('Leaver'), await phone('Ben')];
  await meet(leaver, ben);
  await ben.say(leaver, 'Mine');
  await leaver.say(ben, 'Leaver wrote this');
  await ben.reaches(() => ben.chats()[0]?.messages.length === 2);
  await leaver.user.call('deleteAccount');
  await ben.reaches(
    () => ben.chats()[0]?.person === null && ben.calendar.events.size === 0,
  );
  assert.deepEqual(bodiesIn(ben.chats()[0]), ['Mine']);
  await ben.device.flush();
  assert.doesNotMatch([...ben.device.disk.values()].join(), /Leaver/);
});

test('a switch that is off stops its notifications, and the news still arrives', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  const organizer = await world.member('Olga', 'organizer');
  for (const kind of ['meetings', 'chat', 'announcements'] as const) {
    ben.device.dispatch(switched({ kind, on: false }));
  }
  await ana.say(ben, 'hello');
  await world.invite(ana.user, ben.user);
  await organizer.call('postAnnouncement', {
    params: { congressId },
    body: { title: 'Welcome', body: 'Text', push: true },
  });
  await ben.reaches(() =>
    Object.values(selectBadges(ben.device.state())).every(count => count > 0),
  );
  await ben.device.sync();
  assert.deepEqual(ben.device.services.notifications.shown, []);
});

test('acceptance 12: a pinned announcement with push is notified, and comes first, unread', async () => {
  const [organizer, ben] = [
    await world.member('Olga', 'organizer'),
    await phone('Ben'),
  ];
  const post = (body: object) =>
    organizer.call('postAnnouncement', {
      params: { congressId },
      body: { body: 'Text', ...body },
    });
  await post({ title: 'Hall B is closed', pinned: true, push: true });
  await post({ title: 'Lunch' });
  await ben.notified('Hall B is closed');
  const listed = () => selectAnnouncements(ben.device.state(), congressId);
  await eventually(() => listed().some(each => each.title === 'Lunch'));
  assert.deepEqual(
    listed()
      .slice(0, 2)
      .map(each => [each.title, each.unread]),
    [
      ['Hall B is closed', true],
      ['Lunch', true],
    ],
  );
  assert.equal(ben.device.services.notifications.shown.length, 1);
});

test("more chats and announcements than a phone's storage takes leave the latest readable offline", async () => {
  const { server } = world;
  const { congressId: id } = await seedCongress(server.context);
  const user = await server.member(id, 'busy@example.org');
  const senders: TestUser[] = [];
  for (let index = 0; index < 24; index++) {
    senders.push(await server.member(id, `sender${index}@example.org`));
  }
  // Three bytes each, so all of either kind would be over 2 MB.
  const text = (length: number) => '語'.repeat(length);
  const post = (transaction: Transaction, index: number) =>
    postAnnouncement({ ...transaction, now: transaction.now + index }, id, {
      title: `News ${index}`,
      body: text(5000),
      pinned: index === 0,
      push: true,
    });
  await server.context.write(async transaction => {
    for (const [index, sender] of senders.entries()) {
      const quietly = { ...transaction, now: index, emit() {} };
      const conversationId = await openConversation(quietly, {
        congressId: id,
        userId: sender.id,
        personId: user.id,
      });
      const member = await memberOf(transaction.db, conversationId, sender.id);
      for (let count = 0; count < 20; count++) {
        await storeMessage(quietly, member, {
          clientId: `${count}`,
          body: text(2000),
        });
      }
    }
    for (let index = 0; index < 150; index++) {
      await post(transaction, index);
    }
  });
  const device = await headlessDevice(server, { user });
  devices.push(device);
  device.services.notifications.permission = 'granted';
  const titles = () =>
    selectAnnouncements(device.state(), id).map(each => each.title);
  // One that arrives before the congress was ever opened doesn't make the others news.
  await registered(user);
  await server.context.write(transaction => post(transaction, 1000));
  await eventually(() => titles().length > 0);
  await device.open(id);

  const { byId } = device.state().chats;
  let requests = 0;
  device.faults.request = (config, send) => {
    requests += Number(config.url!.endsWith('/messages'));
    return send(config);
  };
  await device.sync();
  assert.equal(requests, 0);
  assert.ok(
    device.state().chats.byId === byId,
    'Unchanged chats stay as they are.',
  );
  assert.deepEqual(
    device.services.notifications.shown.map(each => each.title),
    ['News 1000'],
  );

  device.goOffline();
  await device.restart();
  assert.deepEqual(titles().slice(0, 3), ['News 0', 'News 1000', 'News 149']);
  const chats = selectChats(device.state(), id);
  assert.deepEqual(
    [
      chats.length,
      chats[0]!.messages.length,
      chats[23]!.messages.length,
      chats[23]!.unread,
    ],
    [24, 20, 1, 20],
  );
});
