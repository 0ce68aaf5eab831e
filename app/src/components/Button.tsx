import { ActivityIndicator } from 'react-native';
import type { Icon } from '../assets/icons';
import { radius, spacing } from '../styles/spacing';
import { makeStyles, useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_COLOR = {
  primary: 'onPrimary',
  secondary: 'onTint',
  plain: 'link',
  danger: 'danger',
} as const;

interface Props extends TouchableProps {
  label: string;
  kind?: keyof typeof TEXT_COLOR;
  icon?: Icon;
  busy?: boolean;
}

export function Button({
  kind = 'primary',
  icon: Symbol,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const color = useColors()[TEXT_COLOR[kind]];
  return (
    <Touchable
      {...props}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        Symbol && <Symbol size={20} color={color} />
      )}
      <AppText
        weight="medium"
        color={TEXT_COLOR[kind]}
        center
        style={styles.text}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  button: {
    minHeight: 50,
    borderRadius: radius.card,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  text: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.tint },
  plain: {},
  danger: { backgroundColor: colors.dangerTint },
}));
