import { useTranslation } from 'react-i18next';
import SendIcon from 'lucide-react-native/icons/send';
import { Platform, TextInput, View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { useForm, useController } from 'react-hook-form';
import type { Person } from '@congress/core/contract/people';
import { LIMITS } from '@congress/core/limits';
import { codePointLength } from '@congress/core/text/length';
import { Banner } from '../../components/Banner';
import { Failure } from '../../components/Failure';
import { IconButton } from '../../components/IconButton';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { selectOpenCongressId } from '../../shared/redux/social/badges';
import { sendMessage } from '../../shared/redux/social/chatActions';
import { useDiscardGuard } from '../../shared/utils/useDiscardGuard';
import { spacing, radius, TARGET } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';
import { fonts, textScale } from '../../styles/fonts';

export function Composer({
  person,
  onSend,
}: {
  person: Person;
  onSend(): void;
}) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const colors = useColors();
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
      <View style={styles.bar}>
        <TextInput
          testID="message-input"
          multiline
          aria-label={t('chats.write')}
          placeholder={t('chats.write')}
          placeholderTextColor={colors.secondary}
          value={field.value}
          onChangeText={field.onChange}
          style={styles.input}
        />
        <IconButton
          testID="message-send"
          icon={SendIcon}
          color="link"
          label={t('chats.send')}
          disabled={isEmpty || length > limit}
          onPress={submit}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minHeight: TARGET,
    maxHeight: 3 * TARGET,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    color: colors.text,
    ...fonts.regular,
    fontSize: 16 * textScale,
    // A browser's field doesn't grow with its text unless told to.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
