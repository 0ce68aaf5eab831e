import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { SwitchRow } from '../../components/SwitchRow';
import { allowNotifications } from '../../shared/redux/alerts/notify';
import { updateReminders } from '../../shared/redux/alerts/reminders';
import {
  selectReminderState,
  selectSwitches,
  switched,
} from '../../shared/redux/alerts/settings';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { notifications } from '../../shared/services/notifications';
import { NOTICE_KINDS } from '../../shared/services/notifications/types';
import { SettingsCard } from './SettingsCard';

function ReminderStatus() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const state = useAppSelector(selectReminderState);
  const inBrowser = useAppSelector(
    ({ reminders }) => reminders.status?.timing === 'whileOpen',
  );
  if (!state) {
    return null;
  }
  const remedies = {
    unasked: {
      label: t('reminders.allow'),
      onPress: () => dispatch(allowNotifications()),
    },
    denied: !inBrowser && {
      label: t('reminders.allow'),
      onPress: () => notifications.openSettings('notifications'),
    },
    inexact: {
      label: t('reminders.allowExact'),
      onPress: () => notifications.openSettings('alarms'),
    },
    failed: {
      label: t('common.retry'),
      onPress: () => dispatch(updateReminders()),
    },
  };
  const remedy = state in remedies && remedies[state as keyof typeof remedies];
  return (
    <>
      <AppText
        role="status"
        size={14}
        color="secondary"
        testID="reminder-status"
      >
        {t(`reminders.status.${state}`)}
      </AppText>
      {remedy && <Button kind="secondary" {...remedy} />}
    </>
  );
}

export function NotificationSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const switches = useAppSelector(selectSwitches);
  return (
    <SettingsCard title={t('settings.notifications')}>
      <ReminderStatus />
      {NOTICE_KINDS.map(kind => (
        <SwitchRow
          key={kind}
          label={t(`settings.kinds.${kind}`)}
          value={switches[kind]}
          onChange={on => dispatch(switched({ kind, on }))}
        />
      ))}
    </SettingsCard>
  );
}
