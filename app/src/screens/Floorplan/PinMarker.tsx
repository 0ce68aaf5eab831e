import InfoIcon from 'lucide-react-native/icons/info';
import DoorIcon from 'lucide-react-native/icons/door-open';
import StoreIcon from 'lucide-react-native/icons/store';
import { Animated, View } from 'react-native';
import type { Pin } from '@congress/core/programme/model';
import { Touchable } from '../../components/Touchable';
import { radius, TARGET } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

export const PIN_ICONS = {
  room: DoorIcon,
  booth: StoreIcon,
  service: InfoIcon,
};

interface Props {
  pin: Pin;
  selected: boolean;
  scale: Animated.AnimatedDivision<number>;
  onPress(): void;
}

export function PinMarker({ pin, selected, scale, onPress }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const Symbol = PIN_ICONS[pin.kind];
  const place = {
    left: `${pin.x * 100}%`,
    top: `${pin.y * 100}%`,
    transform: [{ scale }],
  } as const;
  return (
    <Animated.View style={[styles.place, selected && styles.onTop, place]}>
      <Touchable
        testID={selected ? 'pin-highlighted' : 'pin'}
        label={pin.label}
        onPress={onPress}
        style={styles.target}
      >
        <View style={[styles.dot, selected && styles.selected]}>
          <Symbol
            size={selected ? 22 : 11}
            color={selected ? colors.onDanger : colors.onPrimary}
          />
        </View>
      </Touchable>
    </Animated.View>
  );
}

const useStyles = makeStyles(colors => ({
  place: {
    position: 'absolute',
    marginLeft: -TARGET / 2,
    marginTop: -TARGET / 2,
  },
  onTop: { zIndex: 1 },
  target: { alignItems: 'center', justifyContent: 'center' },
  dot: {
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.paper,
    backgroundColor: colors.primary,
  },
  selected: { padding: 8, backgroundColor: colors.danger },
}));
