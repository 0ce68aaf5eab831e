import { createTapRelay } from '../../src/shared/services/notifications/taps';
import type {
  Notice,
  Notifications,
  NotificationStatus,
  TimedNotice,
} from '../../src/shared/services/notifications/types';

/** A system that asks once for permission and gets `answer`. `calls` counts scheduling calls. */
export function memoryNotifications(answer: 'granted' | 'denied' = 'granted') {
  const taps = createTapRelay();
  const system = {
    answer,
    permission: 'unasked' as NotificationStatus['permission'],
    pending: new Map<string, TimedNotice>(),
    shown: [] as Notice[],
    calls: 0,
    tap: taps.report,
  };
  const service: Notifications = {
    status: async () => ({ permission: system.permission, timing: 'exact' }),
    async requestPermission() {
      if (system.permission === 'unasked') {
        system.permission = system.answer;
      }
    },
    openSettings: async () => {},
    nameKinds: async () => {},
    async show(notice) {
      if (system.permission !== 'denied') {
        system.shown.push(notice);
      }
    },
    scheduled: async () =>
      [...system.pending.values()].map(notice => ({ notice, isTrusted: true })),
    async schedule(notice) {
      system.calls += 1;
      system.pending.set(notice.id, notice);
    },
    async cancel(id) {
      system.calls += 1;
      system.pending.delete(id);
    },
    async clear() {
      system.pending.clear();
      system.shown.length = 0;
    },
    onTap: taps.listen,
  };
  return Object.assign(system, service);
}
