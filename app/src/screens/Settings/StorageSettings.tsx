import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import {
  freeSpace,
  selectFreeableBytes,
} from '../../shared/redux/alerts/files';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { toast } from '../../shared/services/toast';
import { describeError } from '../../shared/utils/describeError';
import { useFormat } from '../../shared/utils/useFormat';
import { SettingsCard } from './SettingsCard';

export function StorageSettings() {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const bytes = useAppSelector(selectFreeableBytes);
  async function free() {
    const confirmed = await confirm({
      title: t('settings.free'),
      message: t('settings.freeHint'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (confirmed) {
      await dispatch(freeSpace()).catch(error =>
        toast(describeError(t, error)),
      );
    }
  }
  return (
    <SettingsCard title={t('settings.storage')}>
      <AppText size={14} color="secondary" testID="space-used">
        {bytes > 0
          ? t('settings.spaceUsed', { size: format.size(bytes) })
          : t('settings.noFiles')}
      </AppText>
      {bytes > 0 && (
        <Button kind="secondary" label={t('settings.free')} onPress={free} />
      )}
    </SettingsCard>
  );
}
