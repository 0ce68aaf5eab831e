import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { SendIcon } from '../assets/icons';
import { fonts, textScale } from '../styles/fonts';
import { radius, spacing, TARGET } from '../styles/spacing';
import { makeStyles, useColors } from '../styles/theme';
import { IconButton } from './IconButton';

interface Props extends TextInputProps {
  label: string;
  send: { label: string; disabled: boolean; onPress(): void; testID?: string };
}

/** The field and send button at the foot of a conversation. */
export function ComposerBar({ label, send, ...input }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={useColors().secondary}
        {...input}
        style={styles.input}
      />
      <IconButton icon={SendIcon} color="link" {...send} />
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minHeight: TARGET,
    maxHeight: 3 * TARGET,
    minWidth: 0,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    color: colors.text,
    ...fonts.regular,
    fontSize: 16 * textScale,
    // A browser's field doesn't grow with its text unless told to.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
