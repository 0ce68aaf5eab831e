import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { date } from '@congress/core/console/fields';
import {
  COLUMN_FIELDS,
  type ImportChoices,
  type ImportColumns,
  type ImportReport,
} from '@congress/core/contract/imports';
import { SESSION_TYPES } from '@congress/core/programme/model';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Choice } from '../../../components/Choice';
import { Heading } from '../../../components/Heading';
import { TextField } from '../../../components/TextField';
import { FieldRow } from './fields';
import { Picker } from './Picker';

const PICKER_WIDTH = 260;

export interface Choosing {
  choices: ImportChoices;
  isBusy: boolean;
  /** Previews the file again, with these choices changed. */
  preview(changed?: ImportChoices): void;
}

export function ColumnChooser({
  columns,
  choices,
  isBusy,
  preview,
}: Choosing & { columns: ImportColumns }) {
  const { t } = useTranslation();
  const rows = COLUMN_FIELDS.map(id => ({
    id,
    label: t(`import.columnFields.${id}`),
  }));
  function choose(header: string, id: string) {
    const field = COLUMN_FIELDS.find(each => each === id) ?? null;
    const kept = Object.entries(choices.columns ?? {}).filter(
      ([, other]) => !field || other !== field,
    );
    preview({ columns: { ...Object.fromEntries(kept), [header]: field } });
  }
  return (
    <Card>
      <Heading>{t('import.columns')}</Heading>
      <FieldRow least={PICKER_WIDTH}>
        {columns.map(({ header, field }, index) => (
          <Picker
            key={index}
            label={header}
            rows={rows}
            disabled={isBusy}
            none={t('import.unused')}
            value={field ?? ''}
            onChange={id => choose(header, id)}
          />
        ))}
      </FieldRow>
    </Card>
  );
}

export function TypeChooser({
  types,
  choices,
  isBusy,
  preview,
}: Choosing & Pick<ImportReport, 'types'>) {
  const { t } = useTranslation();
  const rows = SESSION_TYPES.map(id => ({
    id,
    label: t(`sessionTypes.${id}`),
  }));
  return (
    <Card>
      <Heading>{t('import.types')}</Heading>
      <FieldRow least={PICKER_WIDTH}>
        {types.map(({ label, type, sessions }, index) => (
          <Picker
            key={index}
            label={`${label} (${sessions})`}
            rows={rows}
            disabled={isBusy}
            value={type}
            onChange={id =>
              preview({
                types: {
                  ...choices.types,
                  [label]: SESSION_TYPES.find(each => each === id) ?? type,
                },
              })
            }
          />
        ))}
      </FieldRow>
    </Card>
  );
}

export function DateOrderChooser({ choices, preview }: Choosing) {
  const { t } = useTranslation();
  return (
    <Choice
      label={t('import.dateOrder')}
      value={choices.dateOrder ?? ''}
      onChange={order => preview({ dateOrder: order || undefined })}
      options={(['dmy', 'mdy'] as const).map(value => ({
        value,
        label: t(`import.${value}`),
      }))}
    />
  );
}

export function StartDateChooser({ choices, isBusy, preview }: Choosing) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(choices.startDate ?? '');
  const [isWrong, setWrong] = useState(false);
  function submit() {
    const startDate = date.safeParse(typed).data;
    setWrong(!startDate);
    if (startDate) {
      preview({ startDate });
    }
  }
  return (
    <>
      <TextField
        label={t('console.firstDay')}
        placeholder={t('console.dateHint')}
        keyboardType="numbers-and-punctuation"
        error={isWrong ? t('validation.isoDate') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
      />
      <Button
        kind="secondary"
        label={t('common.continue')}
        disabled={isBusy}
        onPress={submit}
      />
    </>
  );
}
