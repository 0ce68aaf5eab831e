import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import { email, serverAddress } from '@congress/core/contract/fields';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { FormText } from '../../components/FormText';
import { Heading } from '../../components/Heading';
import { PasskeySignIn } from '../../components/PasskeySignIn';
import { Refused } from '../../network/errors';
import {
  selectLanguage,
  selectServerUrl,
  serverUrlChanged,
} from '../../shared/redux/account';
import { api } from '../../shared/redux/appStore';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import type { CodeRequest } from './CodeStep';

/** In a browser the server is where the page came from. */
const ASKS_FOR_SERVER = Platform.OS !== 'web';

const fields = z.object({
  email,
  server: ASKS_FOR_SERVER ? serverAddress : z.string(),
});

export function EmailStep({
  lastEmail,
  onSent,
}: {
  lastEmail: string;
  onSent(request: CodeRequest): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useAppSelector(selectLanguage);
  const server = useAppSelector(selectServerUrl);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(fields),
    defaultValues: { email: lastEmail, server },
  });
  const request = useMutation({
    mutationFn(values: z.output<typeof fields>) {
      if (ASKS_FOR_SERVER) {
        dispatch(serverUrlChanged(values.server));
      }
      return api.call('requestCode', {
        body: { email: values.email, language },
      });
    },
    onSuccess: ({ delivery }, values) =>
      onSent({ email: values.email, delivery }),
  });
  const submit = handleSubmit(values => {
    // The keyboard's key isn't disabled with the button, and each request uses up one of the hour's codes.
    if (!request.isPending) {
      request.mutate(values);
    }
  });
  const { error, variables } = request;
  return (
    <>
      <Heading>{t('signIn.title')}</Heading>
      <AppText size={14} color="secondary">
        {t('signIn.intro')}
      </AppText>
      {ASKS_FOR_SERVER && (
        <FormText
          control={control}
          name="server"
          testID="server-input"
          label={t('signIn.server')}
          hint={t('signIn.serverHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <FormText
        control={control}
        name="email"
        testID="email-input"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <Failure error={error} />
      <Button
        testID="continue"
        label={t('signIn.sendCode')}
        busy={request.isPending}
        onPress={submit}
      />
      {error instanceof Refused &&
        error.code === 'too_many_codes' &&
        variables && (
          <Button
            kind="secondary"
            label={t('signIn.haveCode')}
            onPress={() => onSent({ email: variables.email, delivery: 'mail' })}
          />
        )}
      <PasskeySignIn />
    </>
  );
}
