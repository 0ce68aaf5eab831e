import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { layOutGrid } from '@congress/core/programme/grid';
import type { Instant, Session } from '@congress/core/programme/model';
import type { Programme } from '@congress/core/programme/programme';
import { HOUR, MINUTE } from '@congress/core/time/zone';
import { AppText } from '../../components/AppText';
import { useFormat } from '../../shared/utils/useFormat';
import { textScale } from '../../styles/fonts';
import { spacing, TARGET } from '../../styles/spacing';
import { makeStyles } from '../../styles/theme';
import { GridCell } from './GridCell';

const GAP = 3;
/** Only cells near the screen are drawn. They are chosen anew after this many points of scrolling. */
const STEP = 200;

type Scroll = NativeSyntheticEvent<NativeScrollEvent>;

interface Props {
  programme: Programme;
  sessions: Session[];
  /** Null unless the day is today. */
  now: Instant | null;
}

/** Rooms across and time down, with both axes pinned. */
export function DayGrid({ programme, sessions, now }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const screen = useWindowDimensions();
  const scale = Math.max(1, screen.fontScale * textScale);
  const laneWidth = 110 * scale + TARGET;
  const headHeight = 40 * scale;
  // A day of short sessions needs taller hours than a day of symposia.
  const isBrisk =
    sessions.filter(one => one.endsAt - one.startsAt < 45 * MINUTE).length >
    sessions.length / 4;
  const hourHeight = (isBrisk ? 200 : 100) * scale;
  const grid = useMemo(
    () => layOutGrid(programme, sessions, (isBrisk ? 15 : 30) * MINUTE),
    [programme, sessions, isBrisk],
  );
  const yOf = (instant: Instant) =>
    ((instant - grid.startsAt) / HOUR) * hourHeight;
  const height = grid.hours.length * hourHeight;
  const nowY = now === null ? -1 : yOf(now);
  const showsNow = now !== null && nowY >= 0 && nowY <= height;

  const [startY] = useState(() => {
    const firstY = Math.min(
      ...grid.blocks
        .filter(
          ({ lane }) => lane === 0 || (lane + 1) * laneWidth < screen.width,
        )
        .map(({ startsAt }) => yOf(startsAt)),
    );
    // An early session in a distant room must not open the day on an empty screen.
    const dayY = firstY > screen.height / 2 ? firstY : 0;
    return Math.max(
      0,
      Math.min(now === null ? dayY : nowY, height) - hourHeight,
    );
  });
  const [x, setX] = useState(0);
  const [y, setY] = useState(0);
  const down = useRef<ScrollView>(null);
  useEffect(
    () => down.current?.scrollTo({ y: startY, animated: false }),
    [startY],
  );
  const { onScrollDown, pinned } = useMemo(() => {
    const offset = new Animated.Value(0);
    return {
      pinned: { transform: [{ translateY: Animated.multiply(offset, -1) }] },
      onScrollDown: Animated.event(
        [{ nativeEvent: { contentOffset: { y: offset } } }],
        {
          useNativeDriver: Platform.OS !== 'web',
          listener: ({ nativeEvent }: Scroll) =>
            setY(stepped(nativeEvent.contentOffset.y)),
        },
      ),
    };
  }, []);
  const isInView = (lane: number) =>
    (lane + 1) * laneWidth > x - STEP &&
    lane * laneWidth < x + screen.width + STEP;

  return (
    <View testID="programme-grid" style={styles.grid}>
      <View
        aria-hidden
        style={[styles.axis, { width: 56 * scale, marginTop: headHeight }]}
      >
        <Animated.View style={pinned}>
          {grid.hours.map(hour => (
            <AppText
              key={hour}
              size={12}
              color="secondary"
              center
              style={{ height: hourHeight }}
            >
              {format.time(hour, programme.zone)}
            </AppText>
          ))}
          {showsNow && (
            <AppText
              size={12}
              weight="bold"
              color="onPrimary"
              center
              style={[styles.clock, { top: nowY - 8 * scale }]}
            >
              {format.time(now, programme.zone)}
            </AppText>
          )}
        </Animated.View>
      </View>
      <ScrollView
        horizontal
        testID="grid-across"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setX(stepped(nativeEvent.contentOffset.x))
        }
      >
        <View style={{ width: grid.lanes.length * laneWidth }}>
          <View style={{ height: headHeight }}>
            {grid.lanes.map(
              (room, lane) =>
                isInView(lane) && (
                  <View
                    key={lane}
                    style={[
                      styles.room,
                      { left: lane * laneWidth, width: laneWidth - GAP },
                    ]}
                  >
                    <AppText
                      size={12}
                      weight="bold"
                      color="onTint"
                      numberOfLines={2}
                    >
                      {room ?? t('programme.noRoom')}
                    </AppText>
                  </View>
                ),
            )}
          </View>
          <Animated.ScrollView
            ref={down}
            testID="grid-down"
            nestedScrollEnabled
            scrollEventThrottle={16}
            onScroll={onScrollDown}
            style={styles.down}
          >
            <View style={{ height }}>
              {grid.hours.map(hour => (
                <View key={hour} style={[styles.line, { top: yOf(hour) }]} />
              ))}
              {grid.blocks.map(({ session, lane, startsAt, endsAt }) => {
                const top = yOf(startsAt);
                const bottom = yOf(endsAt);
                return (
                  isInView(lane) &&
                  bottom > y - STEP &&
                  top < y + screen.height + STEP && (
                    <GridCell
                      key={session.id}
                      programme={programme}
                      session={session}
                      left={lane * laneWidth}
                      top={top}
                      width={laneWidth - GAP}
                      height={bottom - top - GAP}
                      lines={Math.floor(
                        (bottom - top - spacing.md) / (16 * scale),
                      )}
                    />
                  )
                );
              })}
              {showsNow && (
                <View
                  testID="now-line"
                  style={[styles.line, styles.now, { top: nowY }]}
                />
              )}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
}

const stepped = (offset: number) => Math.round(offset / STEP) * STEP;

const useStyles = makeStyles(colors => ({
  grid: { flex: 1, flexDirection: 'row', paddingTop: spacing.xs },
  axis: { overflow: 'hidden' },
  down: { flex: 1, flexBasis: 0 },
  room: {
    position: 'absolute',
    top: 0,
    bottom: GAP,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: colors.tint,
  },
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.line,
    pointerEvents: 'none',
  },
  now: { height: 2, backgroundColor: colors.accent, opacity: 0.6 },
  clock: {
    position: 'absolute',
    left: GAP,
    right: 0,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    backgroundColor: colors.primary,
  },
}));
