import type { SocialServices } from '../../src/shared/redux/social';
import type { CalendarEvent } from '../../src/shared/services/calendar/types';
import { createLocalPush } from '../../src/shared/services/push/localPush';

/** Set `answer` to what the user would say when asked for access. */
function memoryCalendar() {
  let allowed = false;
  let count = 0;
  const calendar = {
    answer: true,
    events: new Map<string, CalendarEvent>(),
    async askForAccess() {
      allowed = calendar.answer;
    },
    async add(event: CalendarEvent) {
      const id = allowed ? `event-${++count}` : null;
      if (id) {
        calendar.events.set(id, event);
      }
      return id;
    },
    async remove(id: string) {
      calendar.events.delete(id);
    },
  };
  return calendar;
}

export function createSocialDevice(_now: () => number) {
  const stored = new Map<string, string>();
  return {
    calendar: memoryCalendar(),
    push: createLocalPush('android', {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => void stored.set(key, value),
    }),
  } satisfies SocialServices;
}
