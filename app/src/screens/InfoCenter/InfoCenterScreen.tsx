import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { InfoIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncedList } from '../../components/SyncedList';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../routes/names';
import { useAppDispatch } from '../../shared/redux/hooks';
import {
  announcementRead,
  type ShownAnnouncement,
} from '../../shared/redux/social/announcements';
import { preview } from '../../shared/utils/preview';
import { spacing } from '../../styles/spacing';
import { AnnouncementMarks } from './AnnouncementMarks';
import { useAnnouncements } from './useAnnouncements';

interface ItemProps {
  announcement: ShownAnnouncement;
  isOpen: boolean;
  onPress(): void;
}

function Item({ announcement, isOpen, onPress }: ItemProps) {
  const { title, body, unread } = announcement;
  return (
    <Card testID="announcement-row">
      <Touchable aria-expanded={isOpen} style={styles.head} onPress={onPress}>
        <AnnouncementMarks {...announcement} />
        <AppText size={18} weight={unread ? 'bold' : 'medium'}>
          {title}
        </AppText>
        {!isOpen && (
          <AppText color="secondary" numberOfLines={2}>
            {preview(body)}
          </AppText>
        )}
      </Touchable>
      {isOpen && <AppText selectable>{body}</AppText>}
    </Card>
  );
}

export default function InfoCenterScreen({
  route,
  navigation,
}: ScreenProps<'InfoCenter'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { announcements, isKnown, footer } = useAnnouncements();
  const openId = route.params?.id;
  useEffect(() => {
    if (openId) {
      dispatch(announcementRead(openId));
    }
  }, [dispatch, openId]);
  return (
    <Screen title={t('menu.InfoCenter')}>
      <SyncBanner />
      <SyncedList
        isKnown={isKnown}
        data={announcements}
        renderItem={({ item }) => (
          <Item
            announcement={item}
            isOpen={item.id === openId}
            onPress={() =>
              navigation.setParams({
                id: item.id === openId ? undefined : item.id,
              })
            }
          />
        )}
        ListFooterComponent={footer}
        ListEmptyComponent={
          <EmptyState
            icon={InfoIcon}
            title={t('info.none')}
            message={t('info.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ head: { gap: spacing.xs } });
