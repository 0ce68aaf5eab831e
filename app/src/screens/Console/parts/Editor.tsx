import { useState, useEffect, type ReactNode } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useQuery, skipToken } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Was } from '@congress/core/console/fields';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Failure } from '../../../components/Failure';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { Refused } from '../../../network/errors';
import { useDiscardGuard } from '../../../shared/utils/useDiscardGuard';
import { Action } from './Action';
import { Footer } from './Footer';
import { useChange } from './useConsole';

export interface EditorProps<Values extends FieldValues> {
  title: string;
  schema: z.ZodType<Values, Values>;
  initial: Values;
  /** `was` holds the values as they were read. */
  save(values: Values, was: Was): Promise<unknown>;
  saveLabel?: string;
  /** Something outside the fields is still missing. */
  isIncomplete?: boolean;
  /** Something outside the fields has changed. */
  isChanged?: boolean;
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
  isChanged = false,
  load,
  removal,
  children,
}: EditorProps<Values>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      await save(values, defaultValues);
    } catch (error) {
      if (load && error instanceof Refused && error.code === 'edit_conflict') {
        keepEditsOver(await load());
      }
      throw error;
    }
  });

  useDiscardGuard((isDirty || isChanged) && !isDone);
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
        <Footer>
          {Object.keys(errors).length > 0 && (
            <Banner inset tone="danger" message={t('console.checkFields')} />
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
        </Footer>
      }
    >
      {children(form)}
      {removal && (
        // With no question asked yet, leaving asks about typed text.
        <Action
          {...removal}
          onDone={removal.question ? close : navigation.goBack}
        />
      )}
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
