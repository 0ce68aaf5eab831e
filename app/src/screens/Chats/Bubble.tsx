import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMutation } from '@tanstack/react-query';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Failure } from '../../components/Failure';
import { Refused } from '../../network/errors';
import { useAppDispatch, useAppSelector } from '../../shared/redux/hooks';
import { discardEntry } from '../../shared/redux/outbox';
import { selectProgramme } from '../../shared/redux/programme';
import {
  sendMessage,
  type Unsent,
} from '../../shared/redux/social/chatActions';
import { useFormat } from '../../shared/utils/useFormat';
import { spacing, radius } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';
import type { IMessage } from 'react-native-gifted-chat';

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
      <Failure
        error={
          retry.error ?? discard.error ?? new Refused(unsent.failure ?? '', 400)
        }
      />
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
    </>
  );
}

export function Bubble({
  line: { text, createdAt, state, unsent },
}: {
  line: Line;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const zone = useAppSelector(selectProgramme)?.zone;
  const caption = [
    zone && !unsent && format.dayAndTime(Number(createdAt), zone),
    state && t(`chats.states.${state}`),
  ];
  return (
    <View testID="message" style={[styles.bubble, state && styles.mine]}>
      <AppText selectable>{text}</AppText>
      <AppText size={12} color={state === 'failed' ? 'danger' : 'secondary'}>
        {caption.filter(Boolean).join(' · ')}
      </AppText>
      {unsent?.failure && <Refusal unsent={unsent} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '80%',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', backgroundColor: colors.tint },
}));
