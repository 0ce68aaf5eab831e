import type { Instant, Session, Talk } from './model';
import { phaseOf } from './phase';
import { talkSpan, type Programme } from './programme';

export const FACETS = ['track', 'type', 'room'] as const;
export type Facet = (typeof FACETS)[number];

/** Values of one facet widen the choice; different facets narrow it. */
export interface Filters extends Record<Facet, readonly string[]> {
  starredOnly: boolean;
  hidePast: boolean;
}

export const NO_FILTERS: Filters = {
  track: [],
  type: [],
  room: [],
  starredOnly: false,
  hidePast: false,
};

/** A track's name, a room's id, and the organizer's label for the type or else the type. */
export const facetValueOf = (session: Session, facet: Facet) =>
  facet === 'track'
    ? session.track
    : facet === 'room'
      ? session.roomId
      : (session.typeLabel ?? session.type);

export const activeFilterCount = (filters: Filters) =>
  FACETS.reduce((count, facet) => count + filters[facet].length, 0) +
  Number(filters.starredOnly) +
  Number(filters.hidePast);

export const withValueToggled = (
  filters: Filters,
  facet: Facet,
  value: string,
): Filters => ({
  ...filters,
  [facet]: filters[facet].includes(value)
    ? filters[facet].filter(other => other !== value)
    : [...filters[facet], value],
});

/** Whether a session, or one talk in it, is wanted. */
export type Accepts = (session: Session, talk: Talk | null) => boolean;

export interface FilterContext {
  programme: Programme;
  starredIds: ReadonlySet<string>;
  now: Instant;
}

const starredTalksOf = (
  programme: Programme,
  session: Session,
  starredIds: ReadonlySet<string>,
) =>
  (programme.talksBySession.get(session.id) ?? []).filter(talk =>
    starredIds.has(talk.id),
  );

/** A session counts as starred when one of its talks is. What is running isn't past. */
export function acceptsFor(
  filters: Filters,
  { programme, starredIds, now }: FilterContext,
): Accepts {
  const chosen = FACETS.filter(facet => filters[facet].length > 0);
  const isStarred: Accepts = (session, talk) =>
    talk
      ? starredIds.has(talk.id)
      : starredIds.has(session.id) ||
        starredTalksOf(programme, session, starredIds).length > 0;
  const isPast: Accepts = (session, talk) =>
    phaseOf((talk && talkSpan(talk, session)) ?? session, now) === 'past';
  return (session, talk) =>
    chosen.every(facet =>
      filters[facet].includes(facetValueOf(session, facet) ?? ''),
    ) &&
    (!filters.starredOnly || isStarred(session, talk)) &&
    (!filters.hidePast || !isPast(session, talk));
}

/** For each of a facet's values that is chosen or among `entries`, how many of them it holds under the other filters. */
export function facetCounts(
  entries: readonly { session: Session; talk: Talk | null }[],
  facet: Facet,
  filters: Filters,
  context: FilterContext,
) {
  const accepts = acceptsFor({ ...filters, [facet]: [] }, context);
  const counts = new Map(filters[facet].map(value => [value, 0]));
  for (const { session, talk } of entries) {
    const value = facetValueOf(session, facet);
    if (value !== null) {
      counts.set(
        value,
        (counts.get(value) ?? 0) + Number(accepts(session, talk)),
      );
    }
  }
  return counts;
}
