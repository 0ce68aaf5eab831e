import { useTranslation } from 'react-i18next';
import { ProfileForm } from '../../components/ProfileForm';
import { Screen } from '../../components/Screen';

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  return (
    <Screen scroll back={false} title={t('profileForm.title')}>
      <ProfileForm />
    </Screen>
  );
}
