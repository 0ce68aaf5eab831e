import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { InfoIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Touchable } from '../../components/Touchable';
import type { ScreenProps } from '../../routes/names';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import {
  selectAnnouncements,
  announcementRead,
} from '../../shared/redux/social/announcements';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';

export default function InfoCenterScreen({
  route,
  navigation,
}: ScreenProps<'InfoCenter'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const zone = useAppSelector(selectProgramme)?.zone;
  const congressId = useAppSelector(selectOpenCongressId);
  const announcements = useAppSelector(state =>
    selectAnnouncements(state, congressId),
  );
  const openId = route.params?.id;
  useEffect(() => {
    if (openId) {
      dispatch(announcementRead(openId));
    }
  }, [dispatch, openId]);
  return (
    <Screen scroll title={t('menu.InfoCenter')}>
      {announcements.map(({ id, title, body, pinned, unread, publishedAt }) => (
        <Card key={id} testID="announcement-row">
          <Touchable
            label={unread ? `${t('info.unread')}, ${title}` : title}
            aria-expanded={id === openId}
            style={styles.item}
            onPress={() =>
              navigation.setParams({ id: id === openId ? undefined : id })
            }
          >
            <View style={styles.marks}>
              {pinned && <Pill tone="plain" label={t('info.pinned')} />}
              {unread && <Pill label={t('info.unread')} />}
              {zone && (
                <AppText size={14} color="secondary">
                  {format.dayAndTime(Date.parse(publishedAt), zone)}
                </AppText>
              )}
            </View>
            <AppText size={18} weight={unread ? 'bold' : 'medium'}>
              {title}
            </AppText>
            {id !== openId && (
              <AppText color="secondary" numberOfLines={1}>
                {body}
              </AppText>
            )}
          </Touchable>
          {id === openId && <AppText selectable>{body}</AppText>}
        </Card>
      ))}
      {announcements.length === 0 && (
        <EmptyState
          icon={InfoIcon}
          title={t('info.none')}
          message={t('info.noneHint')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
