import { overlaps, type Span } from '../programme/programme';
import { MINUTE } from '../time/zone';
import type { AgendaCard, AgendaEntry } from './agenda';

export interface Conflict {
  cardId: string;
  /** False when a talk with no time of its own only may clash. */
  certain: boolean;
}

/** The least free time in which posters can be visited. */
const POSTER_VISIT = 15 * MINUTE;

const entriesTimed = (
  card: AgendaCard,
  timing: AgendaEntry['timing'],
): Span[] =>
  card.entries.filter(entry => entry.timing === timing && !entry.cancelled);

const fixedSpans = (card: AgendaCard) =>
  card.meeting ? [card.meeting] : entriesTimed(card, 'fixed');

/** The times a card takes up, or may. Posters take none. */
export const busySpans = (card: AgendaCard) => [
  ...fixedSpans(card),
  ...entriesTimed(card, 'during'),
];

const anyOverlap = (these: Span[], those: Span[]) =>
  these.some(one => those.some(other => overlaps(one, other)));

export const findConflicts = (
  card: AgendaCard,
  cards: readonly AgendaCard[],
): Conflict[] =>
  cards
    .filter(
      other =>
        other.id !== card.id &&
        overlaps(card, other) &&
        anyOverlap(busySpans(card), busySpans(other)),
    )
    .map(other => ({
      cardId: other.id,
      certain: anyOverlap(fixedSpans(card), fixedSpans(other)),
    }));

/** The parts of `slot` that no busy span covers. */
export function freeSpans(slot: Span, busy: readonly Span[]) {
  const free: Span[] = [];
  let from = slot.startsAt;
  for (const span of busy
    .filter(each => overlaps(each, slot))
    .sort((a, b) => a.startsAt - b.startsAt)) {
    if (span.startsAt > from) {
      free.push({ startsAt: from, endsAt: span.startsAt });
    }
    from = Math.max(from, span.endsAt);
  }
  return from < slot.endsAt
    ? [...free, { startsAt: from, endsAt: slot.endsAt }]
    : free;
}

export const isSqueezed = (card: AgendaCard, cards: readonly AgendaCard[]) =>
  entriesTimed(card, 'dropIn').some(slot => {
    const busy = cards
      .filter(other => other.id !== card.id && overlaps(other, slot))
      .flatMap(fixedSpans);
    const free = freeSpans(slot, busy).reduce(
      (sum, span) => sum + span.endsAt - span.startsAt,
      0,
    );
    return free < Math.min(POSTER_VISIT, slot.endsAt - slot.startsAt);
  });
