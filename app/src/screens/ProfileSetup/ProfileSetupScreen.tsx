import { useTranslation } from 'react-i18next';
import { Loading } from '../../components/Loading';
import { ProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { selectProfile } from '../../shared/redux/account';
import { useAppSelector } from '../../shared/redux/hooks';

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  // An empty form must not overwrite a profile that hasn't arrived yet.
  const hasArrived = useAppSelector(selectProfile) !== null;
  return (
    <Screen scroll back={false} title={t('profileForm.title')}>
      <SyncBanner />
      {hasArrived ? <ProfileForm /> : <Loading />}
    </Screen>
  );
}
