import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  Pressable,
  type GestureResponderEvent,
  View,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import type { FloorLevel, Pin } from '@congress/core/programme/model';
import { Banner } from '../../../components/Banner';
import { Loading } from '../../../components/Loading';
import { congressFile } from '../../../shared/redux/alerts/files';
import { useFile } from '../../../shared/utils/useFile';
import { makeStyles } from '../../../styles/theme';
import { useConsole } from './useConsole';

type Point = Pick<Pin, 'x' | 'y'>;

const DOT = 14;
const withinPlan = (share: number) => Math.min(1, Math.max(0, share));
const placed = ({ x, y }: Point) =>
  ({ left: `${x * 100}%`, top: `${y * 100}%` }) as const;

export function PinPlacer({
  level,
  others,
  value,
  onChange,
}: {
  level: FloorLevel;
  others: Pin[];
  value: Point;
  onChange(point: Point): void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const aspectRatio = level.width / level.height;
  const tallest = useWindowDimensions().height * 0.75;
  const plan = useRef<View>(null);
  const file = useFile(
    congressFile(useConsole().params.congressId, level.fileId),
  );
  const place = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) =>
    plan.current?.measure((_x, _y, width, height, left, top) => {
      // A press from the keyboard has no place.
      if (pageX !== undefined) {
        onChange({
          x: withinPlan((pageX - left) / width),
          y: withinPlan((pageY - top) / height),
        });
      }
    });
  if (!file.uri) {
    return file.status === 'loading' ? (
      <Loading />
    ) : (
      <Banner
        inset
        tone="danger"
        message={t('errors.unreachable')}
        action={{ label: t('common.retry'), onPress: file.retry }}
      />
    );
  }
  return (
    <Pressable
      ref={plan}
      role="button"
      testID="plan"
      aria-label={t('console.tapPlan')}
      onPress={place}
      style={[styles.plan, { aspectRatio, maxWidth: tallest * aspectRatio }]}
    >
      <Image source={{ uri: file.uri }} style={StyleSheet.absoluteFill} />
      {others.map(pin => (
        <View key={pin.id} style={[styles.dot, placed(pin)]} />
      ))}
      <View style={[styles.dot, styles.own, placed(value)]} />
    </Pressable>
  );
}

const useStyles = makeStyles(colors => ({
  plan: { width: '100%', alignSelf: 'center' },
  dot: {
    position: 'absolute',
    width: DOT,
    height: DOT,
    margin: -DOT / 2,
    borderRadius: DOT,
    borderWidth: 2,
    borderColor: colors.paper,
    backgroundColor: colors.secondary,
  },
  own: { backgroundColor: colors.primary, transform: [{ scale: 1.8 }] },
}));
