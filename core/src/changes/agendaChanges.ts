import type { AgendaCard } from '../agenda/agenda';

/** The sessions and talks whose changes concern the user. */
export const idsOn = (agenda: readonly AgendaCard[]) =>
  agenda.flatMap(card => [card.id, ...card.entries.map(entry => entry.id)]);

const clashesIn = (agenda: readonly AgendaCard[]) =>
  agenda.flatMap(card =>
    card.conflicts.map(({ cardId }) => `${card.id} ${cardId}`),
  );

export function hasNewConflict(
  before: readonly AgendaCard[],
  after: readonly AgendaCard[],
) {
  const known = new Set(clashesIn(before));
  return clashesIn(after).some(clash => !known.has(clash));
}
