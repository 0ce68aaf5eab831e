import { useTranslation } from 'react-i18next';
import { useMutation } from '@tanstack/react-query';
import { useForm, useController } from 'react-hook-form';
import type { Person } from '@congress/core/contract/people';
import { LIMITS } from '@congress/core/limits';
import { codePointLength } from '@congress/core/text/length';
import { Banner } from '../../components/Banner';
import { ComposerBar } from '../../components/ComposerBar';
import { Failure } from '../../components/Failure';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { sendMessage } from '../../shared/redux/social/chatActions';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';

export function Composer({
  person,
  onSend,
}: {
  person: Person;
  onSend(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const congressId = useAppSelector(selectOpenCongressId);
  const { control, getValues, setValue } = useForm({
    defaultValues: { body: '' },
  });
  const { field } = useController({ control, name: 'body' });
  const send = useMutation({
    mutationFn: (body: string) =>
      dispatch(sendMessage({ congressId, person, body })),
    onError: (_error, body) => setValue('body', body + getValues('body')),
  });
  const isEmpty = field.value.trim() === '';
  useDiscardGuard(!isEmpty);
  const length = codePointLength(field.value);
  const limit = LIMITS.messageLength;
  function submit() {
    send.mutate(field.value);
    setValue('body', '');
    onSend();
  }
  return (
    <>
      <Failure error={send.error} />
      {length > limit && (
        <Banner tone="danger" message={t('chats.tooLong', { limit, length })} />
      )}
      <ComposerBar
        testID="message-input"
        multiline
        label={t('chats.write')}
        value={field.value}
        onChangeText={field.onChange}
        send={{
          testID: 'message-send',
          label: t('chats.send'),
          disabled: isEmpty || length > limit,
          onPress: submit,
        }}
      />
    </>
  );
}
