import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { KeyIcon } from '../assets/icons';
import { signIn } from '../shared/redux/account';
import { api } from '../shared/redux/appStore';
import { useAppDispatch } from '../shared/redux/hooks';
import { passkeys } from '../shared/services/passkeys';
import { describePasskeyError } from '../shared/utils/describePasskeyError';
import { Banner } from './Banner';
import { Button } from './Button';

export function PasskeySignIn() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const attempt = useMutation({
    async mutationFn() {
      const body = await passkeys.get(await api.call('startPasskeySignIn'));
      if (body) {
        await dispatch(signIn(await api.call('signInWithPasskey', { body })));
      }
    },
  });
  return passkeys.isSupported() ? (
    <>
      <Button
        kind="secondary"
        icon={KeyIcon}
        label={t('passkeys.signIn')}
        busy={attempt.isPending}
        onPress={() => attempt.mutate()}
      />
      {attempt.isError && (
        <Banner
          inset
          tone="danger"
          message={describePasskeyError(t, attempt.error)}
        />
      )}
    </>
  ) : null;
}
