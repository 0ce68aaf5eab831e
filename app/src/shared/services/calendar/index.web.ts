import type { Calendar } from './types';

/** A browser has no calendar to write to. My Agenda's export carries the meetings instead. */
export const calendar: Calendar = {
  askForAccess: async () => {},
  add: async () => null,
  remove: async () => {},
};
