import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, textScale } from '../styles/fonts';
import { radius, spacing } from '../styles/spacing';
import { makeStyles, useColors } from '../styles/theme';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
}

export function TextField({
  label,
  hint,
  error,
  style,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.field, style]}>
      <AppText size={14} weight="medium">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        {...props}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          Boolean(error) && styles.wrong,
        ]}
      />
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

const useStyles = makeStyles(colors => ({
  field: { gap: spacing.xs },
  input: {
    ...fonts.regular,
    minHeight: 50,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    fontSize: 16 * textScale,
    color: colors.text,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  wrong: { borderColor: colors.danger },
}));
