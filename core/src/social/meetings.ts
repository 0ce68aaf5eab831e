import type { Instant, Venue } from '../programme/model';
import { calendarDayOf, MINUTE } from '../time/zone';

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

/** Why a meeting can't be requested for this slot, if it can't. */
export function slotFault(
  { startsAt, endsAt }: Slot,
  { startDate, endDate, zone }: Omit<Venue['congress'], 'id' | 'name'>,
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
