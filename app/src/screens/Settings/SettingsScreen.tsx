import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { LanguageChoice } from '../../components/LanguageChoice';
import { confirm } from '../../components/confirm';
import { DeleteAccountSection } from '../../components/DeleteAccountSection';
import { PasskeysSection } from '../../components/PasskeysSection';
import { Screen } from '../../components/Screen';
import { signOut } from '../../shared/redux/account';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectWaitingCount } from '../../shared/redux/sync';
import { toast } from '../../shared/services/toast';
import { NotificationSettings } from './NotificationSettings';
import { ProfileSettings } from './ProfileSettings';
import { StorageSettings } from './StorageSettings';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const waiting = useAppSelector(selectWaitingCount);
  const [isLeaving, setLeaving] = useState(false);
  async function leave() {
    const confirmed = await confirm({
      title: t('settings.signOut'),
      message:
        waiting > 0
          ? t('settings.unsent', { count: waiting })
          : t('settings.signOutHint'),
      confirmLabel: t('settings.signOut'),
      destructive: waiting > 0,
    });
    if (confirmed) {
      setLeaving(true);
      await dispatch(signOut()).catch(() => toast(t('sync.storage')));
      setLeaving(false);
    }
  }
  return (
    <Screen title={t('menu.Settings')} scroll>
      <ProfileSettings />
      <Card>
        <LanguageChoice />
      </Card>
      <NotificationSettings />
      <StorageSettings />
      <PasskeysSection />
      <Button
        kind="secondary"
        testID="sign-out"
        label={t('settings.signOut')}
        busy={isLeaving}
        onPress={leave}
      />
      <DeleteAccountSection />
    </Screen>
  );
}
