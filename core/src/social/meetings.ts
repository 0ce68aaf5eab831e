import type { Day, Instant, Venue } from '../programme/model';
import {
  calendarDayOf,
  daysFromTo,
  HOUR,
  instantAt,
  MINUTE,
} from '../time/zone';

export const MEETING_DURATIONS = [15, 30, 45] as const;

/** In the order that a meeting can pass through them. It never goes back. */
export const MEETING_STATUSES = [
  'pending',
  'accepted',
  'declined',
  'cancelled',
] as const;
export type MeetingStatus = (typeof MEETING_STATUSES)[number];

export const MEETING_ACTIONS = {
  accept: { from: ['pending'], to: 'accepted', guestOnly: true },
  decline: { from: ['pending'], to: 'declined', guestOnly: true },
  cancel: { from: ['pending', 'accepted'], to: 'cancelled', guestOnly: false },
} as const;
export type MeetingAction = keyof typeof MEETING_ACTIONS;

/** Tells news from a stale reply, whatever order they arrive in. */
export const isLaterStatus = (status: MeetingStatus, than: MeetingStatus) =>
  MEETING_STATUSES.indexOf(status) > MEETING_STATUSES.indexOf(than);

export interface Slot {
  startsAt: Instant;
  endsAt: Instant;
}

export function slotOf(meeting: {
  startsAt: string;
  durationMin: number;
}): Slot {
  const startsAt = Date.parse(meeting.startsAt);
  return { startsAt, endsAt: startsAt + meeting.durationMin * MINUTE };
}

type Congress = Omit<Venue['congress'], 'id' | 'name'>;

/** Why a meeting can't be requested for this slot, if it can't. */
export function slotFault(
  { startsAt, endsAt }: Slot,
  { startDate, endDate, zone }: Congress,
  now: Instant,
) {
  if (
    calendarDayOf(startsAt, zone) < startDate ||
    calendarDayOf(endsAt - 1, zone) > endDate
  ) {
    return 'meeting_outside_congress';
  }
  return startsAt < now ? 'meeting_in_past' : null;
}

const STEP = 15 * MINUTE;
const FIRST_START = 7 * HOUR;
const USUAL_START = 10 * HOUR;
const LAST_START = 22 * HOUR - STEP;

/** The congress days on which the request form still has a start to offer. */
export const openDays = (
  { startDate, endDate, zone }: Congress,
  now: Instant,
) =>
  daysFromTo(startDate, endDate).filter(
    day => instantAt(day, LAST_START, zone) > now,
  );

/** A day's quarter hours from 07:00 to 21:45 that are still ahead. */
export const openStarts = (day: Day, { zone }: Congress, now: Instant) =>
  Array.from({ length: (LAST_START - FIRST_START) / STEP + 1 }, (_, index) =>
    instantAt(day, FIRST_START + index * STEP, zone),
  ).filter(start => start > now);

/** Mid-morning on the first open day, or later, with time to fill in the form. */
export function suggestedStart(congress: Congress, now: Instant) {
  const [day] = openDays(congress, now);
  if (!day) {
    return undefined;
  }
  const starts = openStarts(day, congress, now);
  const earliest = Math.max(
    now + STEP,
    instantAt(day, USUAL_START, congress.zone),
  );
  return starts.find(start => start >= earliest) ?? starts.at(-1);
}
