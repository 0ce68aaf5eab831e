import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ForwardIcon } from '../../assets/icons';
import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { saveProfile, selectProfile } from '../../shared/redux/account';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { describeError } from '../../shared/utils/describeError';
import { useColors } from '../../styles/theme';
import { SettingsCard } from './SettingsCard';

export function ProfileSettings() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  const [saving, setSaving] = useState(false);
  const [failure, setFailure] = useState<unknown>(null);
  const forward = <ForwardIcon size={20} color={useColors().secondary} />;
  // The switch moves only once the server agrees, since it is a promise of privacy.
  async function setVisible(visible: boolean) {
    setSaving(true);
    setFailure(null);
    await dispatch(saveProfile({ visible })).catch(setFailure);
    setSaving(false);
  }
  return (
    <SettingsCard title={t('settings.profile')}>
      <ListRow
        label={t('settings.editProfile')}
        detail={profile?.email}
        right={forward}
        onPress={() => navigation.navigate('EditProfile')}
      />
      <SwitchRow
        label={t('settings.visible')}
        detail={t('settings.visibleHint')}
        value={profile?.visible ?? false}
        disabled={saving}
        onChange={setVisible}
      />
      {failure ? (
        <Banner inset tone="danger" message={describeError(t, failure)} />
      ) : null}
      <ListRow
        label={t('settings.blocked')}
        right={forward}
        onPress={() => navigation.navigate('Blocked')}
      />
    </SettingsCard>
  );
}
