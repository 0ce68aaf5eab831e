import { useState, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AddIcon, CloseIcon } from '../../../assets/icons';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import type { FormFieldProps } from '../../../components/FormText';
import { spacing } from '../../../styles/spacing';
import { PickerSheet } from './Picker';
import { speakerRows } from './rows';
import { useConsole } from './useConsole';

function SpeakerSheet(props: {
  label: string;
  onPick(id: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { programme } = useConsole();
  const rows = useMemo(() => speakerRows(programme), [programme]);
  return (
    <PickerSheet
      {...props}
      rows={rows}
      footer={
        <Button
          kind="secondary"
          label={t('console.newSpeaker')}
          onPress={() => {
            props.onClose();
            navigation.navigate('EditSpeaker', {});
          }}
        />
      }
    />
  );
}

/** A list of people from the faculty. */
export function FormPeople<Values extends FieldValues>({
  control,
  name,
  label,
}: FormFieldProps<Values, Values> & { label: string }) {
  const { t } = useTranslation();
  const { programme } = useConsole();
  const { field } = useController({ control, name });
  const [isOpen, setOpen] = useState(false);
  const ids: string[] = field.value;
  const without = (id: string) => ids.filter(each => each !== id);
  const asButton = { role: 'button', 'aria-checked': undefined } as const;
  return (
    <Field label={label}>
      <View style={styles.people}>
        {ids.map(id => {
          const person = programme.speakerById.get(id)?.name ?? '…';
          return (
            <Chip
              key={id}
              {...asButton}
              selected
              icon={CloseIcon}
              label={person}
              aria-label={t('console.remove', { name: person })}
              onPress={() => field.onChange(without(id))}
            />
          );
        })}
        <Chip
          {...asButton}
          icon={AddIcon}
          label={t('console.add')}
          aria-label={t('console.addTo', { list: label })}
          onPress={() => setOpen(true)}
        />
      </View>
      {isOpen && (
        <SpeakerSheet
          label={label}
          onPick={id => field.onChange([...without(id), id])}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  people: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
