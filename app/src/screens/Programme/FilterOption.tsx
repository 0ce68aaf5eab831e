import { memo } from 'react';
import { View } from 'react-native';
import { CheckIcon } from '../../assets/icons';
import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

interface Props {
  value: string;
  name: string;
  count: number;
  checked: boolean;
  onToggle(value: string): void;
}

export const FilterOption = memo(function Option({
  value,
  name,
  count,
  checked,
  onToggle,
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      label={`${name}, ${count}`}
      onPress={() => onToggle(value)}
      style={styles.option}
    >
      <View style={[styles.box, checked && styles.checked]}>
        {checked && (
          <CheckIcon size={16} strokeWidth={3} color={colors.onPrimary} />
        )}
      </View>
      <AppText color={count > 0 ? 'text' : 'secondary'} style={styles.name}>
        {name}
      </AppText>
      <AppText size={14} color="secondary">
        {count}
      </AppText>
    </Touchable>
  );
});

const useStyles = makeStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.xs,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  name: { flex: 1 },
}));
