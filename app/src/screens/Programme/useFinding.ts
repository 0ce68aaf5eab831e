import { useCallback, useMemo, useReducer, useState } from 'react';
import {
  acceptsFor,
  activeFilterCount,
  NO_FILTERS,
  type Accepts,
} from '@congress/core/programme/filters';
import type { Day } from '@congress/core/programme/model';
import { openingDayOf } from '@congress/core/programme/phase';
import type { Programme } from '@congress/core/programme/programme';
import { search } from '@congress/core/search/search';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectStarredIds } from '../../shared/redux/stars';
import { useMinute } from '../../shared/utils/useMinute';
import {
  coversAbstracts,
  useSearchIndex,
} from '../../shared/utils/useSearchIndex';

const NO_STARS: ReadonlySet<string> = new Set();

export type Found = ReturnType<typeof useFinding>['found'];

/** The user's day, words and filters, and what they select. */
export function useFinding(programme: Programme) {
  const now = useMinute();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const latestIndex = useSearchIndex(programme);
  const index = query ? latestIndex : null;
  // Each tap on a day is a new visit, so that another tap on Today returns to now.
  const [{ chosenDay, visit }, chooseDay] = useReducer(
    (was: { visit: number }, next: Day | null) => ({
      chosenDay: next,
      visit: was.visit + 1,
    }),
    { chosenDay: openingDayOf(programme, now), visit: 0 },
  );
  const [searchDay, setSearchDay] = useState<Day | null>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  // Stars and the time count only under their filters, so that a star redraws one row.
  const starredIds = useAppSelector(state =>
    filters.starredOnly ? selectStarredIds(state) : NO_STARS,
  );
  const cutOff = filters.hidePast ? now : 0;
  const context = useMemo(
    () => ({ programme, starredIds, now: cutOff }),
    [programme, starredIds, cutOff],
  );

  // A sync can take the chosen day away.
  const ifHeld = (day: Day | null) =>
    day && programme.sessionsByDay.has(day) ? day : null;
  const day = query
    ? ifHeld(searchDay)
    : (ifHeld(chosenDay) ?? openingDayOf(programme, now));

  const { ofDay, find } = useMemo(() => {
    const sessions = (day && programme.sessionsByDay.get(day)) || [];
    const onDay = new Set(sessions);
    return {
      ofDay: sessions,
      find: (accepts?: Accepts) =>
        index &&
        search(
          index,
          programme,
          query,
          day
            ? (session, talk) =>
                onDay.has(session) && (accepts?.(session, talk) ?? true)
            : accepts,
        ),
    };
  }, [programme, index, query, day]);

  const found = useMemo(() => {
    const accepts = acceptsFor(filters, context);
    return {
      programme,
      day,
      visit,
      filters,
      query,
      lacksAbstracts: index && !coversAbstracts(index),
      sessions: ofDay.filter(session => accepts(session, null)),
      results: find(activeFilterCount(filters) > 0 ? accepts : undefined),
    };
  }, [programme, day, visit, filters, query, index, ofDay, find, context]);

  const unfiltered = useCallback(() => {
    const results = find();
    return results
      ? [...results.sessions, ...results.talks]
      : ofDay.map(session => ({ session, talk: null }));
  }, [find, ofDay]);

  const setQuery = useCallback((text: string) => {
    setTyped(text);
    if (text === '') {
      setSearchDay(null);
    }
  }, []);

  return {
    now,
    found,
    unfiltered,
    setDay: query ? setSearchDay : chooseDay,
    query: typed,
    setQuery,
    isSearching: query !== '',
    filters,
    setFilters,
    context,
  };
}
