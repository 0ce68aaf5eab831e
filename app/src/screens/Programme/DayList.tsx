import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupBy } from '@congress/core/collections';
import type { Instant, Session } from '@congress/core/programme/model';
import { sessionsFrom } from '@congress/core/programme/phase';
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
  /** The list starts afresh when this text changes. */
  view: string;
}

/** A day under time headings. Today starts at now, with what had ended by then folded away. */
export function DayList({ programme: { zone }, sessions, now, view }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const [fold, setFold] = useState({ view, at: now });
  if (fold.view !== view) {
    setFold({ view, at: now });
  }
  const items = useMemo(() => {
    const shown = fold.at === null ? sessions : sessionsFrom(sessions, fold.at);
    const count = sessions.length - shown.length;
    const unfold: ListItem = {
      kind: 'action',
      key: 'earlier',
      label: t('programme.earlier', { count }),
      onPress: () => setFold({ ...fold, at: null }),
    };
    const rows = [...groupBy(shown, session => session.startsAt)].flatMap(
      ([start, group]): ListItem[] => [
        { kind: 'heading', key: `${start}`, text: format.time(start, zone) },
        ...group.map(({ id }) => ({
          kind: 'entry' as const,
          key: id,
          row: { id, testID: 'programme-row' },
        })),
      ],
    );
    return count > 0 ? [unfold, ...rows] : rows;
  }, [sessions, fold, format, zone, t]);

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
      topOn={view + fold.at}
      refreshing={refreshing}
      onRefresh={refresh}
    />
  );
}
