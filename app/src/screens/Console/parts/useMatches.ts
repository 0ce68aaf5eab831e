import { useMemo } from 'react';
import { nameKey } from '@congress/core/text/fold';
import { joined } from './rows';

export interface Row {
  id: string;
  label: string;
  detail?: string | null;
  /** What needs the organizer's eye, such as a double booking. */
  warning?: string | false;
  /** Searched, but not shown. */
  keywords?(): string;
}

/** The rows that hold every word of the query. Pass the same array while it hasn't changed. */
export function useMatches<Item extends Row>(rows: Item[], query: string) {
  const isSearching = query.trim() !== '';
  const texts = useMemo(
    () =>
      isSearching
        ? rows.map(({ label, detail, warning, keywords }) =>
            nameKey(joined(label, detail, warning, keywords?.())),
          )
        : null,
    [rows, isSearching],
  );
  return useMemo(() => {
    const words = nameKey(query).split(' ');
    return texts
      ? rows.filter((_row, index) =>
          words.every(word => texts[index]?.includes(word)),
        )
      : rows;
  }, [rows, texts, query]);
}
