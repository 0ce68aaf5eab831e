import { useTranslation } from 'react-i18next';
import { useQuery } from '@tanstack/react-query';
import { inReadingOrder } from '@congress/core/social/announcements';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { api } from '../../shared/redux/appStore';
import { useAppSelector } from '../../shared/redux/hooks';
import {
  selectAnnouncements,
  selectDroppedUpTo,
} from '../../shared/redux/social/announcements';
import { selectOpenCongressId } from '../../shared/redux/social/badges';

/** The stored announcements, and a footer that fetches those for which the device had no room. */
export function useAnnouncements() {
  const { t } = useTranslation();
  const congressId = useAppSelector(selectOpenCongressId);
  const stored = useAppSelector(state =>
    selectAnnouncements(state, congressId),
  );
  const droppedUpTo = useAppSelector(state =>
    selectDroppedUpTo(state, congressId),
  );
  const isKnown = useAppSelector(
    state => congressId in state.announcements.byCongress,
  );
  const all = useQuery({
    queryKey: ['announcements', congressId],
    queryFn: () => api.call('listAnnouncements', { params: { congressId } }),
    enabled: false,
    gcTime: 0,
  });
  const storedIds = new Set(stored.map(each => each.id));
  const earlier = (all.data?.announcements ?? [])
    .filter(each => !storedIds.has(each.id) && each.publishedAt <= droppedUpTo)
    .map(each => ({ ...each, unread: false }));
  return {
    announcements: inReadingOrder([...stored, ...earlier]),
    isKnown,
    refetchEarlier: () => all.data && all.refetch(),
    footer:
      droppedUpTo && !all.data ? (
        <>
          <Failure error={all.error} />
          <Button
            kind="plain"
            label={t('info.earlier')}
            busy={all.isFetching}
            onPress={() => all.refetch()}
          />
        </>
      ) : null,
  };
}
