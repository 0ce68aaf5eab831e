import { useRef, useState } from 'react';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { QUESTION_LENGTH, type Turn } from '@congress/core/contract/assistant';
import { LIMITS } from '@congress/core/limits';
import { languageOf } from '@congress/core/people';
import { AssistantIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ComposerBar } from '../../components/ComposerBar';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { selectProfile } from '../../shared/redux/account';
import { api } from '../../shared/redux/appStore';
import { selectCongress } from '../../shared/redux/congresses';
import { useAppSelector } from '../../shared/redux/hooks';
import { selectOffline } from '../../shared/redux/sync';
import { describeError } from '../../shared/utils/describeError';
import { spacing } from '../../styles/spacing';
import { TurnView } from './TurnView';

const PROMPTS = ['now', 'tomorrow', 'plenaries'] as const;

export default function AssistantScreen() {
  const { t, i18n } = useTranslation();
  const congressId = useAppSelector(selectCongress)?.id ?? '';
  const offline = useAppSelector(selectOffline);
  const queryKey = ['assistant', useAppSelector(selectProfile)?.id, congressId];
  const queries = useQueryClient();
  const list = useRef<ScrollView>(null);
  const [draft, setDraft] = useState('');
  const history = useQuery({
    queryKey,
    queryFn: async () =>
      (await api.call('listAssistantTurns', { params: { congressId } })).turns,
    enabled: !offline,
  });
  const ask = useMutation({
    mutationFn: (question: string) =>
      api.call('askAssistant', {
        body: { congressId, question, language: languageOf(i18n.language) },
      }),
    async onSuccess({ turns }, question) {
      setDraft(typed => (typed === question ? '' : typed));
      await queries.cancelQueries({ queryKey });
      queries.setQueryData<Turn[]>(queryKey, (earlier = []) => [
        ...earlier,
        ...turns,
      ]);
    },
  });
  const disabled = offline || ask.isPending;
  const send = () => !disabled && draft.trim() && ask.mutate(draft);

  const conversation = (turns: Turn[]) =>
    turns.length === 0 ? (
      <EmptyState
        icon={AssistantIcon}
        title={t('assistant.empty')}
        message={t('assistant.emptyHelp', {
          limit: LIMITS.assistantQuestionsPerDay,
        })}
      />
    ) : (
      turns.map((turn, index) => (
        <View
          key={turn.id}
          // The last question goes to the top, so that its answer is read from the start.
          onLayout={({ nativeEvent: { layout } }) =>
            index === turns.length - 2 &&
            list.current?.scrollTo({
              y: layout.y - spacing.sm,
              animated: false,
            })
          }
        >
          <TurnView {...turn} />
        </View>
      ))
    );

  return (
    <Screen title={t('menu.Assistant')}>
      {offline && <Banner message={t('assistant.offline')} />}
      <ScrollView
        ref={list}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.turns}
      >
        {offline ? (
          conversation(history.data ?? [])
        ) : (
          <QueryState query={history}>{conversation}</QueryState>
        )}
      </ScrollView>
      {ask.isPending && (
        <View>
          <Loading />
        </View>
      )}
      {!history.data?.length && (
        <ChipRow>
          {PROMPTS.map(name => t(`assistant.prompts.${name}`)).map(prompt => (
            <Chip
              key={prompt}
              role="button"
              aria-checked={undefined}
              label={prompt}
              disabled={disabled}
              onPress={() => ask.mutate(prompt)}
            />
          ))}
        </ChipRow>
      )}
      {ask.isError && !offline && (
        <Banner tone="danger" message={describeError(t, ask.error)} />
      )}
      <AppText size={12} color="secondary" center style={styles.notice}>
        {t('assistant.notice')}
      </AppText>
      <ComposerBar
        testID="assistant-input"
        label={t('assistant.question')}
        value={draft}
        onChangeText={setDraft}
        onSubmitEditing={send}
        editable={!offline}
        maxLength={QUESTION_LENGTH}
        returnKeyType="send"
        send={{
          label: t('assistant.send'),
          disabled: disabled || !draft.trim(),
          onPress: send,
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  turns: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  notice: { padding: spacing.sm },
});
