import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/spacing';
import { AppText } from './AppText';
import { Chip } from './Chip';
import type { ChoiceProps } from './Tabs';

export function Choice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  bare,
}: ChoiceProps<Value> & {
  label: string;
  /** Centred, with a label for screen readers only. */
  bare?: boolean;
}) {
  return (
    <View role="radiogroup" aria-label={label}>
      {!bare && (
        <AppText size={14} weight="medium">
          {label}
        </AppText>
      )}
      <View style={[styles.options, bare && styles.centred]}>
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            testID={option.testID}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centred: { justifyContent: 'center', columnGap: spacing.xs },
});
