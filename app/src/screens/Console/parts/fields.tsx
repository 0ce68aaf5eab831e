import { Children, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FormText, type FormFieldProps } from '../../../components/FormText';
import type { TextFieldProps } from '../../../components/TextField';
import { textScale } from '../../../styles/fonts';
import { spacing } from '../../../styles/spacing';

const SHORT_FIELD_WIDTH = 130;

type Props<Values extends FieldValues> = FormFieldProps<Values, Values> &
  TextFieldProps;

/** Short fields side by side, as far as they fit, with a hint for them all. */
export function FieldRow({
  hint,
  least = SHORT_FIELD_WIDTH,
  children,
}: {
  hint?: string;
  /** The least width of a field. */
  least?: number;
  children: ReactNode;
}) {
  const flexBasis = least * textScale * useWindowDimensions().fontScale;
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {Children.map(children, field => (
          <View style={[styles.cell, { flexBasis }]}>{field}</View>
        ))}
      </View>
      {hint ? (
        <AppText size={12} color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FormTime<Values extends FieldValues>(props: Props<Values>) {
  return (
    <FormText
      keyboardType="numbers-and-punctuation"
      autoCorrect={false}
      placeholder="HH:MM"
      {...props}
    />
  );
}

export function FormDate<Values extends FieldValues>(props: Props<Values>) {
  const { t } = useTranslation();
  return <FormTime placeholder={t('console.dateHint')} {...props} />;
}

const styles = StyleSheet.create({
  group: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
