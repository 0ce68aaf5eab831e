import { overlaps, type Span } from '../programme/programme';
import { MINUTE } from '../time/zone';
import type { AgendaCard, AgendaEntry } from './agenda';

export interface Conflict {
  cardId: string;
  /** False when a talk with no time of its own only may clash. */
  certain: boolean;
}

export type Clash = 'certain' | 'possible';

type Timed = Span & Pick<AgendaEntry, 'id' | 'timing'>;

/** The least free time in which posters can be visited. */
const POSTER_VISIT = 15 * MINUTE;

export const lengthOf = (span: Span) => span.endsAt - span.startsAt;

/** The times a card takes up, or may. Posters take none. */
export const busySpans = ({ meeting, entries }: AgendaCard): Timed[] =>
  meeting
    ? [{ ...meeting, timing: 'fixed' }]
    : entries.filter(entry => entry.timing !== 'dropIn' && !entry.cancelled);

function clashOf(these: Timed[], those: Timed[]) {
  let clash: Clash | null = null;
  for (const one of these) {
    for (const other of those) {
      if (overlaps(one, other)) {
        if (one.timing === 'fixed' && other.timing === 'fixed') {
          return 'certain';
        }
        clash = 'possible';
      }
    }
  }
  return clash;
}

const neighboursOf = (card: AgendaCard, cards: readonly AgendaCard[]) =>
  cards.filter(other => overlaps(card, other) && other.id !== card.id);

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

function leavesNoVisit(slot: Span, busy: readonly Timed[]) {
  const fixed = busy.filter(span => span.timing === 'fixed');
  const free = freeSpans(slot, fixed).reduce(
    (sum, span) => sum + lengthOf(span),
    0,
  );
  return free < Math.min(POSTER_VISIT, lengthOf(slot));
}

/** A card and its entries, marked with what `cards` leave of their time. */
export function withConflicts(
  card: AgendaCard,
  cards: readonly AgendaCard[],
): AgendaCard {
  const neighbours = neighboursOf(card, cards);
  if (neighbours.length === 0) {
    return card;
  }
  const own = busySpans(card);
  const taken = neighbours.flatMap(busySpans);
  return {
    ...card,
    entries: card.entries.map(entry => ({
      ...entry,
      clash: own.includes(entry) ? clashOf([entry], taken) : null,
    })),
    clash: clashOf(own, taken),
    conflicts: neighbours.flatMap(other => {
      const clash = clashOf(own, busySpans(other));
      return clash ? { cardId: other.id, certain: clash === 'certain' } : [];
    }),
    squeezed: card.entries.some(
      entry =>
        entry.timing === 'dropIn' &&
        !entry.cancelled &&
        leavesNoVisit(entry, taken),
    ),
  };
}

/** The cards that a card conflicts with: first those it surely does. */
export const rivalsOf = (card: AgendaCard, cards: readonly AgendaCard[]) =>
  [...card.conflicts]
    .sort((a, b) => Number(b.certain) - Number(a.certain))
    .flatMap(({ cardId, certain }) => {
      const rival = cards.find(other => other.id === cardId);
      return rival ? { card: rival, certain } : [];
    });

/** Every card and entry that clashes, by id. A session clashes when anything on its card does. */
export function clashesById(cards: readonly AgendaCard[]) {
  const clashes = new Map<string, Clash>();
  for (const card of cards) {
    for (const { id, clash } of [...card.entries, card]) {
      if (clash) {
        clashes.set(id, clash);
      }
    }
  }
  return clashes;
}
