import { HOUR, programmeDayOf } from '../time/zone';
import type { Instant, Session } from './model';
import type { Programme, Span } from './programme';

export type Phase = 'upcoming' | 'running' | 'past';

export const phaseOf = (span: Span, now: Instant): Phase =>
  now < span.startsAt ? 'upcoming' : now < span.endsAt ? 'running' : 'past';

/** The programme day that it is now, or null when nothing is on that day. */
export function todayOf(programme: Programme, now: Instant) {
  const day = programmeDayOf(now, programme.zone);
  return programme.sessionsByDay.has(day) ? day : null;
}

/** Today, else the next day with sessions, else (afterwards) the first. */
export function openingDayOf(programme: Programme, now: Instant) {
  const today = programmeDayOf(now, programme.zone);
  return programme.days.find(day => day >= today) ?? programme.days[0] ?? null;
}

/** The first session on now or still to come. One that began hours ago, like an exhibition, doesn't hold the list back. */
export const sessionToOpenAt = (sessions: readonly Session[], now: Instant) =>
  sessions.find(
    session => session.endsAt > now && session.startsAt > now - 2 * HOUR,
  ) ?? sessions[sessions.length - 1];
