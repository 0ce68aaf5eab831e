import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { toIso } from '@congress/core/time/zone';
import type { Calendar } from './types';

const ALARM_MINUTES = 15;

/** iOS has a default calendar. On Android the library would pick one that may be read-only. */
async function destination() {
  if (Platform.OS === 'ios') {
    return { alarms: [{ date: -ALARM_MINUTES }] };
  }
  const writable = (await CalendarEvents.findCalendars()).filter(
    each => each.allowsModifications,
  );
  const chosen = writable.find(each => each.isPrimary) ?? writable[0];
  return chosen && { calendarId: chosen.id, alarms: [{ date: ALARM_MINUTES }] };
}

export const calendar: Calendar = {
  async askForAccess() {
    await CalendarEvents.requestPermissions();
  },
  async add({ title, startsAt, endsAt, location, note }) {
    const allowed = (await CalendarEvents.checkPermissions()) === 'authorized';
    const target = allowed && (await destination());
    return target
      ? CalendarEvents.saveEvent(title, {
          ...target,
          startDate: toIso(startsAt),
          endDate: toIso(endsAt),
          location,
          notes: note,
          description: note,
        })
      : null;
  },
  async remove(eventId) {
    await CalendarEvents.removeEvent(eventId);
  },
};
