import { useState, useEffect, type ReactNode } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  useNavigation,
  useRoute,
  usePreventRemove,
} from '@react-navigation/native';
import { useQuery, skipToken } from '@tanstack/react-query';
import type { z } from 'zod';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { confirm } from '../../../components/confirm';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Refused } from '../../../network/errors';
import { spacing, CONTENT_WIDTH } from '../../../styles/spacing';
import { Action } from './Action';
import { Failure } from './Failure';
import { useChange } from './useConsole';

export interface EditorProps<Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Values, Values>;
  initial: Values;
  save(values: Values): Promise<unknown>;
  saveLabel?: string;
  /** Something outside the fields is still missing. */
  isIncomplete?: boolean;
  /** Reads the stored values, to merge with after someone else's change. */
  load?(): Promise<Values>;
  /** The screen closes once this has run. */
  removal?: { label: string; question?: string; run(): Promise<unknown> };
  children(form: UseFormReturn<Values, unknown, Values>): ReactNode;
}

/** The console's form: it validates, saves and closes, and asks before it drops typed text. */
export function Editor<Values extends FieldValues>({
  title,
  schema,
  initial,
  save,
  saveLabel,
  isIncomplete,
  load,
  removal,
  children,
}: EditorProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const [isDone, setDone] = useState(false);
  const form = useForm<Values, unknown, Values>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Values>,
  });
  const { isDirty, errors, defaultValues } = form.formState;

  function keepEditsOver(stored: Values) {
    const edits = Object.entries(form.getValues()).filter(
      ([name, value]) => String(value) !== String(defaultValues?.[name]),
    );
    form.reset(stored);
    form.reset(
      { ...stored, ...Object.fromEntries(edits) },
      { keepDefaultValues: true },
    );
  }
  const saving = useChange(async (values: Values) => {
    try {
      await save(values);
    } catch (error) {
      if (load && error instanceof Refused && error.code === 'edit_conflict') {
        keepEditsOver(await load());
      }
      throw error;
    }
  });

  usePreventRemove(isDirty && !isDone, async ({ data }) => {
    if (
      await confirm({
        title: t('console.discardQuestion'),
        confirmLabel: t('console.discard'),
        destructive: true,
      })
    ) {
      navigation.dispatch(data.action);
    }
  });
  useEffect(() => {
    if (isDone && navigation.isFocused()) {
      navigation.goBack();
    }
  }, [isDone, navigation]);
  const close = () => setDone(true);

  return (
    <Screen
      scroll
      title={title}
      footer={
        <View style={[styles.footer, { marginBottom: bottom }]}>
          {Object.keys(errors).length > 0 && (
            <Banner tone="danger" message={t('console.checkFields')} />
          )}
          <Failure error={saving.error} />
          <Button
            testID="save"
            label={saveLabel ?? t('common.save')}
            busy={saving.isPending}
            disabled={isIncomplete}
            onPress={form.handleSubmit(values =>
              saving.mutate(values, { onSuccess: close }),
            )}
          />
        </View>
      }
    >
      {children(form)}
      {removal && <Action {...removal} onDone={close} />}
    </Screen>
  );
}

/** An editor for what the server holds, or with no `load` for something new. */
export function StoredEditor<Values extends FieldValues>(
  props: EditorProps<Values>,
) {
  const { load, initial, title } = props;
  const query = useQuery({
    queryKey: ['editor', useRoute().key],
    queryFn: load ?? skipToken,
    gcTime: 0,
    staleTime: Infinity,
  });
  return !load || query.data ? (
    <Editor {...props} initial={query.data ?? initial} />
  ) : (
    <Screen title={title}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    padding: spacing.md,
    gap: spacing.sm,
  },
});
