import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import { createTapRelay } from './taps';
import {
  NOTICE_KINDS,
  type Notice,
  type Notifications,
  type NotificationStatus,
  type TimedNotice,
} from './types';

const isAndroid = () => Platform.OS === 'android';
const LAUNCH = String(Date.now());
const SAME_TAP_WITHIN = 5000;

/** Android reads a notification's title and body as HTML. */
const asText = (text: string) =>
  isAndroid()
    ? text
        .replace(/&/g, '&amp;')
        .replace(/</g, '&lt;')
        .replace(/>/g, '&gt;')
        .replace(/\n/g, '<br>')
    : text;

function toNotification(notice: Notice, setUnder = ''): Notification {
  const body = asText(notice.body);
  return {
    id: notice.id,
    title: asText(notice.title),
    body,
    data: { notice: JSON.stringify(notice), setUnder },
    android: {
      channelId: notice.kind,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  };
}

function noticeIn<Kind extends Notice>(notification?: Notification) {
  const json = notification?.data?.notice;
  return typeof json === 'string' ? (JSON.parse(json) as Kind) : null;
}

async function status(): Promise<NotificationStatus> {
  const { authorizationStatus, android } =
    await notifee.getNotificationSettings();
  return {
    permission:
      authorizationStatus === AuthorizationStatus.NOT_DETERMINED
        ? 'unasked'
        : authorizationStatus === AuthorizationStatus.DENIED
          ? 'denied'
          : 'granted',
    timing:
      android.alarm === AndroidNotificationSetting.DISABLED
        ? 'inexact'
        : 'exact',
    sessionsBlocked: await notifee.isChannelBlocked('sessions'),
  };
}

/**
 * A trigger is trusted only while this stays the same. Android drops the alarms of an app that
 * is force-stopped, yet notifee still lists them; iOS triggers depend on the device's offset.
 */
const conditions = ({ timing }: NotificationStatus) =>
  isAndroid() ? `${timing} ${LAUNCH}` : String(new Date().getTimezoneOffset());

const taps = createTapRelay();
let lastTap = { id: '', at: 0 };

/** One tap can arrive both as an event and as the initial notification. */
function reportTap(notification?: Notification) {
  const notice = noticeIn(notification);
  if (
    notice &&
    (notice.id !== lastTap.id || Date.now() - lastTap.at > SAME_TAP_WITHIN)
  ) {
    lastTap = { id: notice.id, at: Date.now() };
    taps.report(notice.target);
  }
}

async function onEvent({ type, detail }: Event) {
  if (type === EventType.PRESS) {
    reportTap(detail.notification);
  }
}
notifee.onForegroundEvent(onEvent);
notifee.onBackgroundEvent(onEvent);

export const notifications: Notifications = {
  status,
  async requestPermission() {
    await notifee.requestPermission();
  },
  openSettings,
  nameKinds: names =>
    notifee.createChannels(
      NOTICE_KINDS.map(id => ({
        id,
        name: names[id],
        importance: AndroidImportance.HIGH,
        sound: 'default',
      })),
    ),
  async show(notice) {
    await notifee.displayNotification(toNotification(notice));
  },
  async scheduled() {
    const current = conditions(await status());
    return (await notifee.getTriggerNotifications()).flatMap(
      ({ notification }) => {
        const notice = noticeIn<TimedNotice>(notification);
        const isTrusted = notification.data?.setUnder === current;
        return notice ? { notice, isTrusted } : [];
      },
    );
  },
  async schedule(notice) {
    const current = await status();
    // notifee throws on a time that has passed.
    if (notice.at <= Date.now()) {
      return;
    }
    await notifee.createTriggerNotification(
      toNotification(notice, conditions(current)),
      {
        type: TriggerType.TIMESTAMP,
        timestamp: notice.at,
        // Asked for an exact alarm without the permission, notifee schedules nothing.
        alarmManager: {
          type:
            current.timing === 'exact'
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
        },
      },
    );
  },
  cancel: id => notifee.cancelTriggerNotification(id),
  clear: () => notifee.cancelAllNotifications(),
  onTap(listener) {
    notifee
      .getInitialNotification()
      .then(initial => reportTap(initial?.notification), console.warn);
    return taps.listen(listener);
  },
};
