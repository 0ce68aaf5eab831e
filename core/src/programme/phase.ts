import { programmeDayOf } from '../time/zone';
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

/** What is on now or still to come; once the day is over, all of it. */
export function sessionsFrom(sessions: readonly Session[], now: Instant) {
  const left = sessions.filter(session => phaseOf(session, now) !== 'past');
  return left.length > 0 ? left : sessions;
}
