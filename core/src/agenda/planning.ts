import type { Day, Instant, Session, Talk } from '../programme/model';
import { talkSpan, type Programme, type Span } from '../programme/programme';
import { suggest, type Suggestion } from '../suggestions/suggest';
import { MINUTE } from '../time/zone';
import {
  previewOf,
  spanOver,
  type AgendaCard,
  type AgendaEntry,
} from './agenda';
import {
  busySpans,
  freeSpans,
  lengthOf,
  rivalsOf,
  withConflicts,
} from './conflicts';

const SHORTEST_GAP = 15 * MINUTE;
const SUGGESTIONS = 3;
/** Only this many of the best matches are weighed by the user's free time. */
const SHORTLIST = 12;

/** The free times between one day's cards. Posters take none, but can be the day's first or last. */
export function gapsBetween(cards: readonly AgendaCard[]) {
  const busy = cards.flatMap(busySpans);
  const afterAndBeforePosters = cards
    .flatMap(visitsOf)
    .filter(isDropIn)
    .map(visit => ({ startsAt: visit.endsAt, endsAt: visit.startsAt }));
  return freeSpans(spanOver([...busy, ...afterAndBeforePosters]), busy).filter(
    gap => lengthOf(gap) >= SHORTEST_GAP,
  );
}

/**
 * The ids of what can be attended in a gap: sessions that lie inside it, timed talks of the
 * sessions that don't, and poster sessions that are open for long enough.
 */
export function whatFits(programme: Programme, gap: Span) {
  const fits = (span: Span | null): span is Span =>
    span !== null && span.startsAt >= gap.startsAt && span.endsAt <= gap.endsAt;
  const sessions: string[] = [];
  const posters: string[] = [];
  const talks: (Span & { id: string })[] = [];
  for (const session of programme.sessions) {
    const shared =
      Math.min(session.endsAt, gap.endsAt) -
      Math.max(session.startsAt, gap.startsAt);
    if (session.type === 'poster') {
      if (shared >= SHORTEST_GAP || fits(session)) {
        posters.push(session.id);
      }
    } else if (shared === lengthOf(session)) {
      sessions.push(session.id);
    } else if (shared > 0) {
      for (const talk of programme.talksBySession.get(session.id) ?? []) {
        const span = talkSpan(talk, session);
        if (fits(span)) {
          talks.push({ ...span, id: talk.id });
        }
      }
    }
  }
  talks.sort((a, b) => a.startsAt - b.startsAt);
  return { sessions, talks: talks.map(talk => talk.id), posters };
}

/** One stay in one room. */
export interface Visit extends Span {
  id: string;
  card: AgendaCard;
  /** Set when the visit is for this timed talk alone. */
  talk: Talk | null;
  entries: AgendaEntry[];
}

/** A card is one visit, unless it holds only timed talks: the user is free between those. */
export function visitsOf(card: AgendaCard): Visit[] {
  const entries = card.entries.filter(entry => !entry.cancelled);
  const { id, startsAt, endsAt } = card;
  return card.meeting ||
    entries.some(({ talk }) => !talk || talk.startOffset === null)
    ? [{ id, startsAt, endsAt, card, talk: null, entries }]
    : entries.map(entry => ({ ...entry, card, entries: [entry] }));
}

export const isDropIn = ({ card, entries }: Visit) =>
  !card.meeting && entries.every(entry => entry.timing === 'dropIn');

/** Lowest first: what others count on, then what has a set time, then posters. */
const urgencyOf = (visit: Visit) =>
  visit.card.meeting || visit.entries.some(entry => entry.duty)
    ? 0
    : 1 + Number(isDropIn(visit));

/** Where to be now, and where next. Of several at once, the most pressing. */
export function nowAndNext(cards: readonly AgendaCard[], now: Instant) {
  const ahead = cards.flatMap(visitsOf).filter(visit => visit.endsAt > now);
  return {
    now: ahead
      .filter(visit => visit.startsAt <= now)
      .sort(
        (a, b) => urgencyOf(a) - urgencyOf(b) || b.startsAt - a.startsAt,
      )[0],
    next: ahead
      .filter(visit => visit.startsAt > now)
      .sort(
        (a, b) => a.startsAt - b.startsAt || urgencyOf(a) - urgencyOf(b),
      )[0],
  };
}

/** The sides of a card's conflict: its own visits first, then those of the cards it clashes with. */
export function contendersWith(id: string, agenda: readonly AgendaCard[]) {
  const card = agenda.find(each => each.id === id);
  const cards = card?.clash
    ? [card, ...rivalsOf(card, agenda).map(rival => rival.card)]
    : [];
  return cards
    .flatMap(each => visitsOf(withConflicts(each, cards)))
    .filter(
      visit => visit.card.meeting || visit.entries.some(entry => entry.clash),
    );
}

/** The ids of a session's timed talks that aren't on the agenda, and would clash there. */
export function talksThatWouldClash(
  session: Session,
  talks: readonly Talk[],
  agenda: readonly AgendaCard[],
) {
  const held = agenda.find(card => card.id === session.id)?.entries ?? [];
  return talks
    .filter(
      talk =>
        talk.startOffset !== null &&
        !held.some(entry => entry.id === talk.id) &&
        previewOf({ session, talk }, agenda).clash === 'certain',
    )
    .map(talk => talk.id);
}

/** How many pairs of these cards clash, each counted once. */
export function countClashes(cards: readonly AgendaCard[]) {
  const ids = new Set(cards.map(card => card.id));
  const pairs = cards.flatMap(card =>
    card.conflicts.filter(({ cardId }) => !ids.has(cardId) || cardId > card.id),
  );
  const certain = pairs.filter(pair => pair.certain).length;
  return { certain, possible: pairs.length - certain };
}

/**
 * A few sessions of a day that resemble the stars and aren't on the agenda: first those that the
 * user has time for. Until the congress is over, only those still to come.
 */
export function suggestionsFor(
  programme: Programme,
  agenda: readonly AgendaCard[],
  day: Day,
  now: Instant,
) {
  const starredIds = new Set(
    agenda.flatMap(card => card.entries).map(entry => entry.id),
  );
  const isOver = programme.sessions.every(session => session.startsAt < now);
  const candidates = (programme.sessionsByDay.get(day) ?? []).filter(
    session => isOver || session.startsAt >= now,
  );
  const clashes = ({ session }: Suggestion) =>
    Number(previewOf({ session, talk: null }, agenda).clash === 'certain');
  return suggest(programme, starredIds, candidates)
    .slice(0, SHORTLIST)
    .sort((a, b) => clashes(a) - clashes(b))
    .slice(0, SUGGESTIONS);
}
