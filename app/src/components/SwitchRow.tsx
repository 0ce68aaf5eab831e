import { View } from 'react-native';
import { radius } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { ListRow } from './ListRow';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  testID?: string;
}

/** The whole row is the switch, so its target is large. */
export function SwitchRow({ value, onChange, ...props }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      right={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
  },
  on: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.paper,
  },
}));
