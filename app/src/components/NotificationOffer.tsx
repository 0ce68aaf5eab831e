import { useTranslation } from 'react-i18next';
import { allowNotifications } from '../shared/redux/alerts/notify';
import { selectReminderState } from '../shared/redux/alerts/settings';
import { useAppDispatch, useAppSelector } from '../shared/redux/hooks';
import { Banner } from './Banner';

/** For those who only receive. Everyone else is asked at their first star, message or meeting. */
export function NotificationOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isUnasked = useAppSelector(
    state =>
      !state.notificationSettings.asked &&
      selectReminderState(state) === 'unasked',
  );
  return isUnasked ? (
    <Banner
      inset
      message={t('people.alertsOffer')}
      action={{
        label: t('people.alertsAllow'),
        onPress: () => dispatch(allowNotifications()),
      }}
    />
  ) : null;
}
