import { View } from 'react-native';
import { spacing } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface ChoiceProps<Value> {
  options: readonly { value: Value; label: string; testID?: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {options.map(option => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          label={option.label}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          style={[styles.tab, option.value === value && styles.selected]}
        >
          <AppText
            size={14}
            weight="medium"
            center
            color={option.value === value ? 'link' : 'secondary'}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.line,
  },
  selected: { borderColor: colors.accent },
}));
