import { useMemo, useState } from 'react';
import { groupBy } from '@congress/core/collections';
import type { Instant, Session } from '@congress/core/programme/model';
import { sessionToOpenAt } from '@congress/core/programme/phase';
import type { Programme } from '@congress/core/programme/programme';
import { EntryList, type ListItem } from '../../components/EntryList';
import { useAppDispatch } from '../../shared/redux/hooks';
import { syncNow } from '../../shared/redux/sync';
import { useFormat } from '../../shared/utils/useFormat';

interface Props {
  sessions: Session[];
  programme: Programme;
  /** Null unless the day is today. */
  now: Instant | null;
}

export function DayList({ programme: { zone }, sessions, now }: Props) {
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const items = useMemo(
    () =>
      [...groupBy(sessions, session => session.startsAt)].flatMap(
        ([start, group]): ListItem[] => [
          { kind: 'heading', key: `${start}`, text: format.time(start, zone) },
          ...group.map(({ id }) => ({
            kind: 'entry' as const,
            key: id,
            row: { id, testID: 'programme-row' },
          })),
        ],
      ),
    [sessions, format, zone],
  );
  const [firstIndex] = useState(() => {
    const start =
      now === null ? null : sessionToOpenAt(sessions, now)?.startsAt;
    return items.findIndex(item => item.key === `${start}`);
  });

  async function refresh() {
    setRefreshing(true);
    await dispatch(syncNow());
    setRefreshing(false);
  }

  return (
    <EntryList
      testID="programme-list"
      items={items}
      stickyHeadings
      initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}
