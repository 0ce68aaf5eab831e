import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryHit, SearchResults } from '@congress/core/search/search';
import { termsOf } from '@congress/core/search/words';
import { EntryList, type ListItem } from '../../components/EntryList';

const GROUPS = ['sessions', 'talks', 'people'] as const;
type Group = (typeof GROUPS)[number];

/** So that the next group is in reach. */
const SHOWN_AT_FIRST = 5;
/** The last group's other rows, which can be thousands, wait until these are scrolled through. */
const SHOWN_OF_LAST = 40;

/** The group with the best match comes first. */
export function ResultList({
  results,
  query,
  view,
}: {
  results: SearchResults;
  query: string;
  /** The list starts afresh when this text or the query changes. */
  view: string;
}) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState({ query, groups: [] as Group[] });
  const { items, openLast } = useMemo(() => {
    const whole = opened.query === query ? opened.groups : [];
    const open = (group?: Group) =>
      group &&
      !whole.includes(group) &&
      setOpened({ query, groups: [...whole, group] });
    const terms = termsOf(query);
    const entry = ({ session, talk }: EntryHit): ListItem => {
      const { id } = talk ?? session;
      const row = { id, terms, showDay: true, testID: 'programme-row' };
      return { kind: 'entry', key: id, row };
    };
    const best = (group: Group) => results[group][0]?.score ?? 0;
    const groups = GROUPS.filter(best).sort((a, b) => best(b) - best(a));
    const last = groups[groups.length - 1];
    const rowsOf = (group: Group): ListItem[] => {
      const n = results[group].length;
      const atFirst = group === last ? SHOWN_OF_LAST : SHOWN_AT_FIRST;
      const shown = whole.includes(group) ? n : atFirst;
      const more: ListItem = {
        kind: 'action',
        key: `all-${group}`,
        label: t('programme.showAll', { n }),
        onPress: () => open(group),
      };
      return [
        { kind: 'heading', key: group, text: t(`programme.${group}`, { n }) },
        ...(group === 'people'
          ? results.people.slice(0, shown).map(({ speaker }) => ({
              kind: 'speaker' as const,
              key: speaker.id,
              speaker,
            }))
          : results[group].slice(0, shown).map(entry)),
        ...(shown < n ? [more] : []),
      ];
    };
    return { items: groups.flatMap(rowsOf), openLast: () => open(last) };
  }, [results, query, opened, t]);
  return (
    <EntryList
      items={items}
      topOn={view + query}
      onEndReached={openLast}
      onEndReachedThreshold={1}
    />
  );
}
