import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { CloseIcon, KeyIcon } from '../assets/icons';
import { selectProfile } from '../shared/redux/account';
import { api } from '../shared/redux/appStore';
import { useAppSelector } from '../shared/redux/hooks';
import { passkeys } from '../shared/services/passkeys';
import { describePasskeyError } from '../shared/utils/describePasskeyError';
import { useFormat } from '../shared/utils/useFormat';
import { useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Banner } from './Banner';
import { Button } from './Button';
import { Card } from './Card';
import { confirm } from './confirm';
import { Heading } from './Heading';
import { ListRow } from './ListRow';
import { QueryState } from './QueryState';

async function addPasskey() {
  const body = await passkeys.create(await api.call('startPasskey'));
  if (body) {
    await api.call('addPasskey', { body });
  }
}

export function PasskeysSection() {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const held = useQuery({
    queryKey: ['passkeys', useAppSelector(selectProfile)?.id],
    queryFn: () => api.call('listPasskeys'),
  });
  const change = useMutation({
    mutationFn: (step: () => Promise<void>) => step(),
    onSuccess: () => held.refetch(),
  });

  async function remove(passkeyId: string) {
    const question = {
      title: t('passkeys.removeQuestion'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (await confirm(question)) {
      change.mutate(() => api.call('removePasskey', { params: { passkeyId } }));
    }
  }

  return (
    <Card>
      <Heading>{t('passkeys.title')}</Heading>
      <AppText size={14} color="secondary">
        {t(passkeys.isSupported() ? 'passkeys.help' : 'passkeys.unsupported')}
      </AppText>
      <QueryState query={held}>
        {data =>
          data.passkeys.map(({ id, createdAt }) => (
            <ListRow
              key={id}
              testID="passkey-row"
              icon={KeyIcon}
              label={t('passkeys.added', {
                time: format.deviceDayAndTime(Date.parse(createdAt)),
              })}
              detail={t('passkeys.remove')}
              right={<CloseIcon size={20} color={colors.secondary} />}
              onPress={() => remove(id)}
            />
          ))
        }
      </QueryState>
      {change.isError && (
        <Banner
          inset
          tone="danger"
          message={describePasskeyError(t, change.error)}
        />
      )}
      {passkeys.isSupported() && (
        <Button
          kind="secondary"
          label={t('passkeys.add')}
          busy={change.isPending}
          onPress={() => change.mutate(addPasskey)}
        />
      )}
    </Card>
  );
}
