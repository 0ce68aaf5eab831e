import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { signOut } from '../shared/redux/account';
import { api } from '../shared/redux/appStore';
import { useAppDispatch } from '../shared/redux/hooks';
import { Button } from './Button';
import { confirm } from './confirm';
import { Failure } from './Failure';

export function DeleteAccountSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const deletion = useMutation({
    async mutationFn() {
      await api.call('deleteAccount');
      await dispatch(signOut());
    },
  });

  async function ask() {
    const confirmed = await confirm({
      title: t('deleteAccount.question'),
      message: t('deleteAccount.warning'),
      confirmLabel: t('deleteAccount.confirm'),
      destructive: true,
    });
    if (confirmed) {
      deletion.mutate();
    }
  }

  return (
    <>
      <Failure error={deletion.error} />
      <Button
        kind="danger"
        label={t('deleteAccount.action')}
        busy={deletion.isPending}
        onPress={ask}
      />
    </>
  );
}
