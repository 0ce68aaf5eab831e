import { useMemo, useState } from 'react';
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
import { useSearchIndex } from '../../shared/utils/useSearchIndex';

const NO_STARS: ReadonlySet<string> = new Set();

/** The user's day, words and filters, and what they select. */
export function useFinding(programme: Programme) {
  const now = useMinute();
  const index = useSearchIndex(programme);
  const [chosenDay, setChosenDay] = useState(() =>
    openingDayOf(programme, now),
  );
  const [searchDay, setSearchDay] = useState<Day | null>(null);
  const [query, setQuery] = useState('');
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

  const isSearching = query.trim() !== '';
  const listDay =
    chosenDay && programme.sessionsByDay.has(chosenDay)
      ? chosenDay
      : openingDayOf(programme, now);
  const day = isSearching ? searchDay : listDay;
  const ofDay = day ? programme.sessionsByDay.get(day) : undefined;

  const { sessions, results, unfiltered } = useMemo(() => {
    const accepts = acceptsFor(filters, context);
    const inDay = ofDay && new Set(ofDay);
    const onDay: Accepts = session => !inDay || inDay.has(session);
    const isNarrowed = inDay || activeFilterCount(filters) > 0;
    const find = (wanted?: Accepts) =>
      isSearching && index ? search(index, programme, query, wanted) : null;
    return {
      sessions: (ofDay ?? []).filter(session => accepts(session, null)),
      results: find(
        isNarrowed
          ? (...entry) => onDay(...entry) && accepts(...entry)
          : undefined,
      ),
      unfiltered() {
        const found = find(onDay);
        return found
          ? [...found.sessions, ...found.talks]
          : (ofDay ?? []).map(session => ({ session, talk: null }));
      },
    };
  }, [programme, index, query, isSearching, ofDay, filters, context]);

  return {
    now,
    day,
    setDay: isSearching ? setSearchDay : setChosenDay,
    query,
    setQuery(text: string) {
      setQuery(text);
      if (text === '') {
        setSearchDay(null);
      }
    },
    isSearching,
    filters,
    setFilters,
    context,
    sessions,
    results,
    unfiltered,
  };
}
