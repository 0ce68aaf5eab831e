import { useMemo } from 'react';
import { nameKey } from '@congress/core/text/fold';

export interface Row {
  id: string;
  label: string;
  detail?: string | null;
  /** Searched, but not shown. */
  keywords?: string;
}

/** The rows that hold every word of the query. Pass the same array while it hasn't changed. */
export function useMatches<Item extends Row>(rows: Item[], query: string) {
  const texts = useMemo(
    () =>
      rows.map(row =>
        nameKey(`${row.label} ${row.detail ?? ''} ${row.keywords ?? ''}`),
      ),
    [rows],
  );
  return useMemo(() => {
    const words = nameKey(query).split(' ');
    return rows.filter((_row, index) =>
      words.every(word => texts[index]?.includes(word)),
    );
  }, [rows, texts, query]);
}
