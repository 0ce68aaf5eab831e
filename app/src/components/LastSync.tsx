import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../shared/redux/hooks';
import {
  selectRefusedStarCount,
  selectSync,
  selectWaitingCount,
} from '../shared/redux/sync';
import { useFormat } from '../shared/utils/useFormat';
import { useMinute } from '../shared/utils/useMinute';
import { spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';

export function LastSync() {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const lastSyncAt = useAppSelector(state => selectSync(state).lastSyncAt);
  // Online a change waits for an instant, and counting it would only make the line flicker.
  const waiting = useAppSelector(state => {
    const { offline, failure } = selectSync(state);
    return offline || failure ? selectWaitingCount(state) : 0;
  });
  const refused = useAppSelector(selectRefusedStarCount);
  const now = useMinute();
  const when = (at: number) =>
    new Date(at).toDateString() === new Date(now).toDateString()
      ? format.deviceTime(at)
      : format.deviceDayAndTime(at);
  const facts = [
    lastSyncAt ? t('sync.last', { time: when(lastSyncAt) }) : t('sync.never'),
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
