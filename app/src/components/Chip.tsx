import { View } from 'react-native';
import type { Icon } from '../assets/icons';
import { radius, spacing } from '../styles/spacing';
import { makeStyles, useColors } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable, type TouchableProps } from './Touchable';

/** `label` is shown, and spoken unless there is an `aria-label`. */
export function Chip({
  selected = false,
  icon: Symbol,
  ...props
}: TouchableProps & { label: string; selected?: boolean; icon?: Icon }) {
  const styles = useStyles();
  const colors = useColors();
  const color = selected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      {...props}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {Symbol && <Symbol size={16} color={colors[color]} />}
        <AppText
          size={14}
          weight="medium"
          color={color}
          numberOfLines={2}
          style={styles.label}
        >
          {props.label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(colors => ({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
