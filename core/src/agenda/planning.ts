import type { Instant } from '../programme/model';
import { findEntry, type Programme, type Span } from '../programme/programme';
import { nameKey } from '../text/fold';
import { MINUTE } from '../time/zone';
import type { AgendaCard } from './agenda';
import { busySpans, freeSpans } from './conflicts';

const SHORTEST_GAP = 15 * MINUTE;

/** The free times between one day's cards. */
export function gapsBetween(cards: readonly AgendaCard[]) {
  const busy = cards.flatMap(busySpans);
  const day = {
    startsAt: Math.min(...busy.map(span => span.startsAt)),
    endsAt: Math.max(...busy.map(span => span.endsAt)),
  };
  return freeSpans(day, busy).filter(
    gap => gap.endsAt - gap.startsAt >= SHORTEST_GAP,
  );
}

/** Sessions that lie inside a gap, and poster sessions open during it. */
export const sessionsFitting = (programme: Programme, gap: Span) =>
  programme.sessions.filter(session =>
    session.type === 'poster'
      ? Math.min(session.endsAt, gap.endsAt) -
          Math.max(session.startsAt, gap.startsAt) >=
        SHORTEST_GAP
      : session.startsAt >= gap.startsAt && session.endsAt <= gap.endsAt,
  );

export function nowAndNext(cards: readonly AgendaCard[], now: Instant) {
  const ahead = cards.filter(card => !card.cancelled && card.endsAt > now);
  return {
    now: ahead.find(card => card.startsAt <= now),
    next: ahead.find(card => card.startsAt > now),
  };
}

/** The ids of sessions with the same title, or of talks with the same number, at another time. */
export function otherShowings(programme: Programme, id: string) {
  const place = findEntry(programme, id);
  if (!place) {
    return [];
  }
  const { session, talk } = place;
  const others = programme.sessions.filter(
    other => other.startsAt !== session.startsAt,
  );
  const title = nameKey(session.title);
  const showings = talk
    ? others
        .flatMap(other => programme.talksBySession.get(other.id) ?? [])
        .filter(other => talk.number && other.number === talk.number)
    : others.filter(other => nameKey(other.title) === title);
  return showings.map(showing => showing.id);
}
