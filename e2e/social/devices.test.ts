import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { selectAgendaOf } from '../../app/src/shared/redux/agenda';
import { selectAnnouncements } from '../../app/src/shared/redux/social/announcements';
import {
  selectUnsent,
  sendMessage,
} from '../../app/src/shared/redux/social/chatActions';
import { chatShown } from '../../app/src/shared/redux/social/chatOnScreen';
import { selectChats } from '../../app/src/shared/redux/social/chats';
import {
  actOnMeeting,
  requestMeeting,
} from '../../app/src/shared/redux/social/meetingActions';
import { selectMeetings } from '../../app/src/shared/redux/social/meetings';
import { startCongress } from '../../server/test/social/support';
import { eventually } from '../../server/test/support/client';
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

async function phone(name: string) {
  const user = await world.member(name);
  const device = await headlessDevice(world.server, { user, congressId });
  devices.push(device);
  device.services.notifications.permission = 'granted';
  // A device registers once its socket is ready.
  await eventually(() =>
    world.server.context.db
      .selectFrom('pushDevices')
      .selectAll()
      .where('userId', '=', user.id)
      .executeTakeFirst(),
  );
  return {
    device,
    user,
    person: { id: user.id, name, affiliation: '', photoId: null },
    calendar: device.services.calendar,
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
  await guest.notified('Meeting request');
  const { id } = selectMeetings(guest.device.state(), congressId)[0]!;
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
  const say = (body: string) =>
    ana.device.dispatch(sendMessage({ congressId, person: ben.person, body }));
  ben.device.dispatch(chatShown(ana.user.id));
  await say('watched');
  await eventually(() => selectChats(ben.device.state(), congressId).length);
  ben.device.dispatch(chatShown(null));
  await say('hello');
  assert.equal((await ben.notified('Ana')).body, 'hello');
});

test('200 queued messages outlast cuts and restarts, and arrive once, in order', async () => {
  const [ana, ben] = [await phone('Ana'), await phone('Ben')];
  const bodies = Array.from({ length: 200 }, (_, index) => `message ${index}`);
  ana.device.goOffline();
  for (const body of bodies) {
    await ana.device.dispatch(
      sendMessage({ congressId, person: ben.person, body }),
    );
  }
  const unsent = () => selectUnsent(ana.device.state(), congressId).length;
  for (const left of [170, 110, 45]) {
    await ana.device.goOnline();
    await eventually(() => unsent() <= left, `${left} left`, 60_000);
    ana.device.goOffline();
    await (left === 110 ? world.server.restart() : ana.device.restart());
  }
  await ana.device.goOnline();
  await eventually(() => unsent() === 0, 'an empty outbox', 60_000);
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
  await ben.device.goOnline();
  const chat = () => selectChats(ben.device.state(), congressId)[0];
  await eventually(() => chat()?.unread === 200);
  assert.deepEqual(
    chat()!.messages.map(each => each.body),
    bodies.slice(-50),
  );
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
  await eventually(() => listed().length === 2);
  assert.deepEqual(
    listed().map(each => [each.title, each.unread]),
    [
      ['Hall B is closed', true],
      ['Lunch', true],
    ],
  );
  assert.equal(ben.device.services.notifications.shown.length, 1);
});
