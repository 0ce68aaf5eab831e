import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Control } from 'react-hook-form';
import type { SessionFields, TalkFields } from '@congress/core/console/fields';
import { FormText } from '../../../components/FormText';
import { FieldRow, FormTime } from './fields';
import { FormPeople } from './FormPeople';

type Shared = Pick<
  SessionFields | TalkFields,
  'title' | 'start' | 'end' | 'speakerIds' | 'abstract'
>;

interface Props<Values extends Shared> {
  control: Control<Values, unknown, Values>;
  /** The day, or the session, that the times belong to. */
  within: ReactNode;
  timeHint: string;
  /** The fields between the times and the speakers. */
  children: ReactNode;
}

/** The fields that a session and a talk share, around those that they don't. */
export function EntryFields<Values extends Shared>({
  within,
  timeHint,
  children,
  ...form
}: Props<Values>) {
  const { t } = useTranslation();
  // react-hook-form can't tell that a generic form has the names of its constraint.
  const control = form.control as unknown as Control<Shared, unknown, Shared>;
  return (
    <>
      <FormText
        control={control}
        name="title"
        label={t('console.titleField')}
      />
      {within}
      <FieldRow hint={timeHint}>
        <FormTime control={control} name="start" label={t('console.start')} />
        <FormTime control={control} name="end" label={t('console.end')} />
      </FieldRow>
      {children}
      <FormPeople
        control={control}
        name="speakerIds"
        label={t('console.speakers')}
      />
      <FormText
        control={control}
        name="abstract"
        label={t('console.abstract')}
        multiline
      />
    </>
  );
}
