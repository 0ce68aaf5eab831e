import { Animated, View, type GestureResponderEvent } from 'react-native';
import type { Pin } from '@congress/core/programme/model';
import { Touchable } from '../../components/Touchable';
import { PIN_ICONS } from '../../shared/utils/pinIcons';
import { radius, TARGET } from '../../styles/spacing';
import { makeStyles, useColors } from '../../styles/theme';

interface Props {
  pin: Pin;
  selected: boolean;
  scale: Animated.AnimatedDivision<number>;
  onPress(event: GestureResponderEvent): void;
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
        <View style={selected && styles.halo}>
          <View style={[styles.dot, selected && styles.selected]}>
            <Symbol size={selected ? 22 : 12} color={colors.onPrimary} />
          </View>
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
  target: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    padding: 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.paper,
    backgroundColor: colors.primary,
  },
  selected: { padding: 7 },
  halo: {
    padding: 4,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
