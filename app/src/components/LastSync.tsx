import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../shared/redux/hooks';
import {
  selectRefusedStarCount,
  selectSync,
  selectWaitingCount,
} from '../shared/redux/sync';
import { useFormat } from '../shared/utils/useFormat';
import { spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';

export function LastSync() {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const lastSyncAt = useAppSelector(state => selectSync(state).lastSyncAt);
  const waiting = useAppSelector(selectWaitingCount);
  const refused = useAppSelector(selectRefusedStarCount);
  const facts = [
    lastSyncAt
      ? t('sync.last', { time: format.deviceDayAndTime(lastSyncAt) })
      : t('sync.never'),
    waiting > 0 && t('sync.waiting', { count: waiting }),
    refused > 0 && t('sync.refused', { count: refused }),
  ];
  return (
    <AppText
      testID="last-sync"
      size={12}
      color="secondary"
      center
      style={styles.line}
    >
      {facts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

const useStyles = makeStyles(() => ({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
}));
