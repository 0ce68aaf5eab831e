import { useState, useMemo } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CloseIcon, ForwardIcon } from '../../../assets/icons';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { FormFieldProps } from '../../../components/FormText';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { useColors } from '../../../styles/theme';
import { speakerRows } from './rows';
import { useConsole } from './useConsole';
import { useMatches, type Row } from './useMatches';

const SHOWN = 40;

interface Options {
  label: string;
  rows: Row[];
}

function PickerSheet({
  label,
  rows,
  onPick,
  onClose,
}: Options & { onPick(id: string): void; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useMatches(rows, query);
  return (
    <Sheet title={label} onClose={onClose}>
      <SearchField
        label={t('console.search')}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {matches.slice(0, SHOWN).map(row => (
          <ListRow
            key={row.id}
            label={row.label}
            detail={row.detail}
            onPress={() => {
              onClose();
              onPick(row.id);
            }}
          />
        ))}
      </View>
      {matches.length === 0 && <EmptyState title={t('console.noMatch')} />}
      {matches.length > SHOWN && (
        <AppText color="secondary">{t('console.searchForMore')}</AppText>
      )}
    </Sheet>
  );
}

/** One of many rows. With `none`, the empty id is offered under that name. */
export function Picker({
  label,
  rows,
  none,
  value,
  onChange,
}: Options & { none?: string; value: string; onChange(id: string): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const offered = useMemo(
    () => (none ? [{ id: '', label: none }, ...rows] : rows),
    [none, rows],
  );
  return (
    <>
      <ListRow
        label={label}
        detail={
          offered.find(row => row.id === value)?.label ?? t('console.choose')
        }
        right={<ForwardIcon color={colors.secondary} />}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          label={label}
          rows={offered}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

export function FormPicker<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormFieldProps<Values, Values> & Options & { none?: string }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <View>
      <Picker {...props} value={field.value} onChange={field.onChange} />
      {fieldState.error && (
        <AppText role="alert" size={14} color="danger">
          {t('validation.required')}
        </AppText>
      )}
    </View>
  );
}

export function FormPeople<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values, Values> & { label: string }) {
  const { t } = useTranslation();
  const { programme } = useConsole();
  const { field } = useController({ control, name });
  const [rows, setRows] = useState<Row[] | null>(null);
  const ids: string[] = field.value;
  const without = (id: string) => ids.filter(each => each !== id);
  return (
    <View>
      <AppText size={14} weight="medium">
        {label}
      </AppText>
      {ids.map(id => {
        const person = programme.speakerById.get(id)?.name ?? '';
        return (
          <ListRow
            key={id}
            icon={CloseIcon}
            label={person}
            aria-label={t('console.remove', { name: person })}
            onPress={() => field.onChange(without(id))}
          />
        );
      })}
      <Button
        kind="plain"
        label={t('console.addTo', { list: label })}
        onPress={() => setRows(speakerRows(programme))}
      />
      {rows && (
        <PickerSheet
          label={label}
          rows={rows}
          onPick={id => field.onChange([...without(id), id])}
          onClose={() => setRows(null)}
        />
      )}
    </View>
  );
}
