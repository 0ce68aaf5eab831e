import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signInCode } from '@congress/core/contract/accounts';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormText } from '../../components/FormText';
import { Heading } from '../../components/Heading';
import { signIn } from '../../shared/redux/account';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch } from '../../shared/redux/hooks';
import { describeError } from '../../shared/utils/describeError';

export interface CodeRequest {
  email: string;
  delivery: 'mail' | 'terminal';
}

const fields = z.object({ code: signInCode });

export function CodeStep({
  email,
  delivery,
  onBack,
}: CodeRequest & { onBack(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { code: '' },
  });
  const verify = useMutation({
    mutationFn: async (code: string) =>
      dispatch(signIn(await api.call('verifyCode', { body: { email, code } }))),
  });
  const submit = handleSubmit(({ code }) => {
    if (!verify.isPending) {
      verify.mutate(code);
    }
  });
  return (
    <>
      <Heading>{t('signIn.codeTitle')}</Heading>
      <AppText size={14} color="secondary">
        {t(`signIn.sent.${delivery}`, { email })}
      </AppText>
      <FormText
        control={control}
        name="code"
        testID="code-input"
        label={t('signIn.code')}
        error={verify.error ? describeError(t, verify.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      <Button
        testID="continue"
        label={t('signIn.title')}
        busy={verify.isPending}
        onPress={submit}
      />
      <Button kind="plain" label={t('signIn.newCode')} onPress={onBack} />
    </>
  );
}
