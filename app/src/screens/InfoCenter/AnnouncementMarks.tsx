import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Pill } from '../../components/Pill';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectProgramme } from '../../shared/redux/programme';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing } from '../../styles/spacing';

interface Props {
  publishedAt: string;
  pinned?: boolean;
  unread?: boolean;
}

export function AnnouncementMarks({ publishedAt, pinned, unread }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const zone = useAppSelector(selectProgramme)?.zone;
  return (
    <View style={styles.marks}>
      {unread && <Pill label={t('info.unread')} />}
      {pinned && <Pill tone="plain" label={t('info.pinned')} />}
      {zone && (
        <AppText size={14} color="secondary">
          {format.dayAndTime(Date.parse(publishedAt), zone)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
