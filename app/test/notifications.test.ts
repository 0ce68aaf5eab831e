import { NativeModules, Platform } from 'react-native';

jest.mock('react-native-permissions', () => ({}));

// The real notifee, with its validation, over a stand-in for its native module.
const held = new Map();
const settings = { authorizationStatus: 1, android: { alarm: 1 } };
const native = {
  ANDROID_API_LEVEL: 34,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => settings,
  isChannelBlocked: jest.fn(async () => false),
  getInitialNotification: jest.fn(async (): Promise<unknown> => null),
  getTriggerNotifications: async () => [...held.values()],
  createTriggerNotification: async (notification, trigger) =>
    held.set(notification.id, { notification, trigger }),
};
Platform.OS = 'android';
NativeModules.NotifeeApiModule = native;
const { default: notifee, AlarmType } = require('@notifee/react-native');
const { notifications } = require('../src/shared/services/notifications');

const notice = {
  id: 'reminder',
  kind: 'sessions',
  title: 'p<0.05 & <b>more</b>',
  body: 'starts at 14:00\nAlso: Sepsis',
  target: { congressId: 'c', route: 'Session', params: { id: 's' } },
  at: Date.now() + 3_600_000,
};

beforeEach(() => {
  held.clear();
  settings.android.alarm = 1;
});

test('Android gets an exact alarm, and text that stays text', async () => {
  await notifications.schedule(notice);
  const { notification, trigger } = held.get('reminder');
  expect(notification.title).toBe('p&lt;0.05 &amp; &lt;b&gt;more&lt;/b&gt;');
  expect(notification.body).toBe('starts at 14:00<br>Also: Sepsis');
  expect(trigger).toMatchObject({
    timestamp: notice.at,
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
  expect(await notifications.scheduled()).toEqual([
    { notice, isTrusted: true },
  ]);
});

test('an alarm is inexact without the permission, and due for renewal with it', async () => {
  settings.android.alarm = 0;
  await notifications.schedule(notice);
  expect((await notifications.status()).timing).toBe('inexact');
  expect(held.get('reminder').trigger.alarmManager.type).toBe(
    AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  );
  settings.android.alarm = 1;
  expect(await notifications.scheduled()).toEqual([
    { notice, isTrusted: false },
  ]);
});

test('on iOS text is left as it is, and an alarm is due for renewal in another zone', async () => {
  const system = jest.replaceProperty(Platform, 'OS', 'ios');
  await notifications.schedule(notice);
  expect(held.get('reminder').notification.title).toBe(notice.title);
  expect(await notifications.scheduled()).toMatchObject([{ isTrusted: true }]);
  const offset = new Date().getTimezoneOffset() + 60;
  const zone = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(offset);
  expect(await notifications.scheduled()).toMatchObject([{ isTrusted: false }]);
  zone.mockRestore();
  system.restore();
});

test('a time that has just passed schedules nothing', async () => {
  await notifications.schedule({ ...notice, at: Date.now() });
  expect(held.size).toBe(0);
});

test("blocking the sessions' channel leaves the other kinds allowed", async () => {
  native.isChannelBlocked.mockResolvedValueOnce(true);
  expect(await notifications.status()).toMatchObject({
    permission: 'granted',
    sessionsBlocked: true,
  });
});

test('the tap that starts the app is reported once, though it arrives twice', async () => {
  await notifications.schedule(notice);
  const { notification } = held.get('reminder');
  native.getInitialNotification.mockResolvedValueOnce({ notification });
  notifee.emitter.emit('app.notifee.notification-event', {
    type: 1,
    detail: { notification },
  });
  const listener = jest.fn();
  const stop = notifications.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  await new Promise(setImmediate);
  stop();
  expect(listener.mock.calls).toEqual([[notice.target]]);
});
