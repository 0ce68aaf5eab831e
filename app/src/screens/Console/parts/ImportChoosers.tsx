import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { day } from '@congress/core/contract/fields';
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
import { TextField } from '../../../components/TextField';
import { Heading } from './Heading';
import { Picker } from './Picker';

export interface Choosing {
  choices: ImportChoices;
  /** Previews the file again, with these choices changed. */
  preview(changed?: ImportChoices): void;
}

export function ColumnChooser({
  columns,
  choices,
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
      {columns.map(({ header, field }, index) => (
        <Picker
          key={index}
          label={header}
          rows={rows}
          none={t('import.unused')}
          value={field ?? ''}
          onChange={id => choose(header, id)}
        />
      ))}
    </Card>
  );
}

export function TypeChooser({
  types,
  choices,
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
      {types.map(({ label, type, sessions }, index) => (
        <Picker
          key={index}
          label={`${label} (${sessions})`}
          rows={rows}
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

export function StartDateChooser({ preview }: Choosing) {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState('');
  return (
    <>
      <TextField
        label={t('console.firstDay')}
        hint={t('console.dateHint')}
        value={startDate}
        onChangeText={setStartDate}
      />
      <Button
        label={t('common.continue')}
        disabled={!day.safeParse(startDate).success}
        onPress={() => preview({ startDate })}
      />
    </>
  );
}
