import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IMessage } from 'react-native-gifted-chat';
import { useMutation } from '@tanstack/react-query';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Refused } from '../../network/errors';
import { useAppDispatch } from '../../shared/redux/hooks';
import { discardEntry } from '../../shared/redux/outbox';
import {
  sendMessage,
  type Unsent,
} from '../../shared/redux/social/chatActions';
import { describeError } from '../../shared/utils/describeError';
import { spacing, radius } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';
import { useSentTime } from './useSentTime';

export interface Line extends IMessage {
  /** Null for the other side's. */
  state: 'sending' | 'sent' | 'read' | 'failed' | null;
  unsent?: Unsent;
}

function Refusal({ unsent }: { unsent: Unsent }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const retry = useMutation({
    mutationFn: () => dispatch(sendMessage(unsent, unsent.id)),
  });
  const discard = useMutation({
    mutationFn: () => dispatch(discardEntry(unsent.id)),
  });
  return (
    <>
      <AppText role="alert" size={14} color="danger">
        {describeError(
          t,
          retry.error ??
            discard.error ??
            new Refused(unsent.failure ?? '', 400),
        )}
      </AppText>
      <ButtonRow>
        <Button
          kind="plain"
          label={t('common.retry')}
          onPress={() => retry.mutate()}
        />
        <Button
          kind="plain"
          label={t('common.delete')}
          onPress={() => discard.mutate()}
        />
      </ButtonRow>
    </>
  );
}

/** The list draws every line again for each new one, so an unchanged bubble must cost nothing. */
export const Bubble = memo(function Message({
  text,
  createdAt,
  state,
  unsent,
}: Pick<Line, 'text' | 'createdAt' | 'state' | 'unsent'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const sentTime = useSentTime();
  const caption = [
    !unsent && sentTime(Number(createdAt)),
    state && t(`chats.states.${state}`),
  ];
  return (
    <View
      testID="message"
      style={[
        styles.bubble,
        state && styles.mine,
        state === 'failed' && styles.failed,
      ]}
    >
      <AppText selectable>{text}</AppText>
      <AppText
        size={12}
        color={state === 'failed' ? 'danger' : 'secondary'}
        style={styles.caption}
      >
        {caption.filter(Boolean).join(' · ')}
      </AppText>
      {unsent?.failure && <Refusal unsent={unsent} />}
    </View>
  );
});

const useStyles = makeStyles(colors => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '80%',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  caption: { alignSelf: 'flex-end' },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.tint },
  failed: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.danger,
  },
}));
