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
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = makeStyles(colors => ({
  track: {
    width: 48,
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
  on: {
    alignItems: 'flex-end',
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.round,
    backgroundColor: colors.secondary,
    transform: [{ scale: 0.8 }],
  },
  thumbOn: { backgroundColor: colors.paper, transform: [{ scale: 1.1 }] },
}));
