import { useState, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { fonts, textScale } from '../styles/fonts';
import { makeStyles, useColors } from '../styles/theme';
import { Field, fieldBox, type FieldProps } from './Field';

/** On a phone a field grows with its text unasked. */
const GROWING: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

export interface TextFieldProps extends TextInputProps, FieldProps {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.secondary}
        {...props}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.wrong,
        ]}
      />
    </Field>
  );
}

const useStyles = makeStyles(colors => ({
  input: {
    ...fieldBox(colors),
    ...fonts.regular,
    fontSize: 16 * textScale,
    color: colors.text,
  },
  multiline: {
    minHeight: 120,
    maxHeight: 360,
    textAlignVertical: 'top',
    ...GROWING,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colors.danger, outlineColor: colors.danger },
}));
