import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Colors } from '../styles/colors';
import { radius, spacing } from '../styles/spacing';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The look of the box that holds a field's value. */
export const fieldBox = (colors: Colors) => ({
  minHeight: 50,
  padding: spacing.md,
  borderRadius: radius.card,
  borderWidth: 1,
  borderColor: colors.line,
  backgroundColor: colors.card,
});

/** A label above an input, and its error or its hint below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { style?: StyleProp<ViewStyle>; children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      <AppText size={14} weight="medium">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" size={14} color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText size={12} color="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
