import { useState, useMemo, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CheckIcon, OpenIcon } from '../../../assets/icons';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Field, fieldBox, type FieldProps } from '../../../components/Field';
import type { FormFieldProps } from '../../../components/FormText';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Sheet } from '../../../components/Sheet';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../styles/spacing';
import { makeStyles, useColors } from '../../../styles/theme';
import { useMatches, type Row } from './useMatches';

const SHOWN = 40;
const SEARCHED_FROM = 8;

interface SheetProps {
  label: string;
  rows: Row[];
  value?: string;
  footer?: ReactNode;
  onPick(id: string): void;
  onClose(): void;
}

export function PickerSheet({
  label,
  rows,
  value,
  footer,
  onPick,
  onClose,
}: SheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [query, setQuery] = useState('');
  const matches = useMatches(rows, query);
  return (
    <Sheet title={label} footer={footer} onClose={onClose}>
      {rows.length >= SEARCHED_FROM && (
        <SearchField
          label={t('console.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <View>
        {matches.slice(0, SHOWN).map(row => (
          <ListRow
            key={row.id}
            label={row.label}
            detail={row.detail}
            right={row.id === value && <CheckIcon color={colors.accent} />}
            onPress={() => {
              onClose();
              onPick(row.id);
            }}
          />
        ))}
      </View>
      {query !== '' && matches.length === 0 && (
        <EmptyState title={t('console.noMatch')} />
      )}
      {matches.length > SHOWN && (
        <AppText color="secondary">{t('console.searchForMore')}</AppText>
      )}
    </Sheet>
  );
}

interface Options extends FieldProps {
  rows: Row[];
  /** The name under which the empty id is offered. */
  none?: string;
  disabled?: boolean;
}

/** One of many rows. */
export function Picker({
  rows,
  none,
  value,
  disabled,
  onChange,
  ...field
}: Options & { value: string; onChange(id: string): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const [isOpen, setOpen] = useState(false);
  const offered = useMemo(
    () => (none ? [{ id: '', label: none }, ...rows] : rows),
    [none, rows],
  );
  const chosen =
    offered.find(row => row.id === value)?.label ?? t('console.choose');
  return (
    <Field {...field}>
      <Touchable
        testID="picker"
        label={`${field.label}, ${chosen}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[styles.box, Boolean(field.error) && styles.wrong]}
      >
        <AppText color={value ? 'text' : 'secondary'} style={styles.chosen}>
          {chosen}
        </AppText>
        <OpenIcon size={20} color={colors.secondary} />
      </Touchable>
      {isOpen && (
        <PickerSheet
          label={field.label}
          rows={offered}
          value={value}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

export function FormPicker<Values extends FieldValues>({
  control,
  name,
  onPick,
  ...props
}: FormFieldProps<Values, Values> & Options & { onPick?(id: string): void }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  return (
    <Picker
      {...props}
      value={field.value}
      error={fieldState.error && t('validation.required')}
      onChange={id => {
        onPick?.(id);
        field.onChange(id);
      }}
    />
  );
}

const useStyles = makeStyles(colors => ({
  box: {
    ...fieldBox(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  wrong: { borderColor: colors.danger },
  chosen: { flex: 1 },
}));
