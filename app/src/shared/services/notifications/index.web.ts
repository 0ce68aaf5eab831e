import { MINUTE, SECOND } from '@congress/core/time/zone';
import { createTapRelay } from './taps';
import type { Notice, Notifications, TimedNotice } from './types';

/** Timers stand still while a laptop sleeps, so the clock is read again this often. */
const LONGEST_WAIT = 30 * SECOND;
const TOO_LATE = 15 * MINUTE;

const supported = () => 'Notification' in window && window.isSecureContext;
const taps = createTapRelay();
const pending = new Map<string, TimedNotice>();
const onShow = new Map<string, Notification>();
let timer: ReturnType<typeof setTimeout> | undefined;

// Absent without HTTPS.
const serviceWorker = navigator.serviceWorker as
  ServiceWorkerContainer | undefined;
// public/notification-taps.js sends these.
serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.type === 'notificationTapped') {
    taps.report(data.target);
  }
});

async function show({ id, title, body, target }: Notice) {
  if (!supported() || Notification.permission !== 'granted') {
    return;
  }
  // The tag makes one notification of the same one from several tabs.
  const options = { body, tag: id, icon: '/app/icon-192.png' };
  try {
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      notification.close();
      taps.report(target);
    };
    onShow.set(id, notification);
  } catch {
    // Chrome on Android shows notifications only through the service worker.
    const registration = await serviceWorker?.getRegistration();
    await registration?.showNotification(title, { ...options, data: target });
  }
}

function showWhatIsDue() {
  clearTimeout(timer);
  const now = Date.now();
  let wait = LONGEST_WAIT;
  for (const notice of pending.values()) {
    if (notice.at > now) {
      wait = Math.min(wait, notice.at - now);
    } else if (pending.delete(notice.id) && now - notice.at < TOO_LATE) {
      show(notice).catch(console.warn);
    }
  }
  if (pending.size > 0) {
    timer = setTimeout(showWhatIsDue, wait);
  }
}

export const notifications: Notifications = {
  status: async () => ({
    permission: !supported()
      ? 'unsupported'
      : Notification.permission === 'default'
        ? 'unasked'
        : Notification.permission,
    timing: 'whileOpen',
  }),
  async requestPermission() {
    if (supported()) {
      await Notification.requestPermission();
    }
  },
  // A page can't open the browser's settings, and a browser has no channels to name.
  openSettings: async () => {},
  nameKinds: async () => {},
  show,
  scheduled: async () =>
    [...pending.values()].map(notice => ({ notice, isTrusted: true })),
  async schedule(notice) {
    pending.set(notice.id, notice);
    showWhatIsDue();
  },
  async cancel(id) {
    pending.delete(id);
  },
  async clear() {
    pending.clear();
    onShow.forEach(notification => notification.close());
    onShow.clear();
    const registration = await serviceWorker?.getRegistration();
    const shown = await registration?.getNotifications();
    shown?.forEach(notification => notification.close());
  },
  onTap: taps.listen,
};
