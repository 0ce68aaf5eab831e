import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Image,
  PanResponder,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import { AddIcon, MinusIcon } from '../assets/icons';
import {
  distanceTo,
  fitted,
  keptInFrame,
  moved,
  WHOLE,
  type Point,
  type Size,
  type Zoom,
} from '../shared/utils/zoom';
import { radius, spacing, TARGET } from '../styles/spacing';
import { makeStyles } from '../styles/theme';
import { IconButton } from './IconButton';

const STEP = 1.6;
const FOCUS_SCALE = 1.8;
const DRAG_STARTS_AT = 6;
/** Or a browser zooms the whole page. */
const OWN_GESTURES = { touchAction: 'none' } as ViewStyle;

/** Markers' targets overlap where they crowd. This finds the place that a press on one was nearest to. */
type Nearest = <Place extends Point>(
  event: GestureResponderEvent,
  pressed: Place,
  places: Place[],
) => Promise<Place>;

interface Props {
  uri: string;
  label: string;
  /** Only its proportions count. */
  size: Size;
  /** A place to zoom in on, from 0 to 1 across and down. */
  focus?: Point;
  /** Drawn over the picture. Scaled by `unzoomed`, a marker keeps its size. */
  overlay?(
    unzoomed: Animated.AnimatedDivision<number>,
    nearest: Nearest,
  ): ReactNode;
}

function gripOf(
  { nativeEvent: { touches } }: GestureResponderEvent,
  centre: Point,
) {
  const [first, second = first] = touches;
  return first && second
    ? {
        fingers: touches.length,
        x: (first.pageX + second.pageX) / 2 - centre.x,
        y: (first.pageY + second.pageY) / 2 - centre.y,
        spread:
          Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY) ||
          1,
      }
    : null;
}

function Zoomed({
  uri,
  label,
  size,
  focus,
  overlay,
  frame,
}: Props & { frame: Size }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const view = useRef<View>(null);
  const zoom = useRef(WHOLE);
  const [[scale, offset, unzoomed]] = useState(() => {
    const value = new Animated.Value(1);
    return [
      value,
      new Animated.ValueXY(),
      Animated.divide<number>(1, value),
    ] as const;
  });
  const { width, height } = fitted(size, frame);

  const { show, panHandlers } = useMemo(() => {
    let centre = { x: 0, y: 0 };
    let last: ReturnType<typeof gripOf> = null;
    function apply(wanted: Zoom) {
      zoom.current = keptInFrame(wanted, { width, height }, frame);
      scale.setValue(zoom.current.scale);
      offset.setValue(zoom.current);
    }
    const responder = PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onMoveShouldSetPanResponderCapture: (_event, drag) =>
        drag.numberActiveTouches > 1 ||
        Math.hypot(drag.dx, drag.dy) > DRAG_STARTS_AT,
      onPanResponderGrant() {
        last = null;
        view.current?.measureInWindow((x, y) => {
          centre = { x: x + frame.width / 2, y: y + frame.height / 2 };
          last = null;
        });
      },
      onPanResponderMove(event) {
        const grip = gripOf(event, centre);
        if (grip && last?.fingers === grip.fingers) {
          apply(moved(zoom.current, grip.spread / last.spread, last, grip));
        }
        last = grip;
      },
    });
    return { show: apply, panHandlers: responder.panHandlers };
  }, [frame, width, height, scale, offset]);

  useEffect(() => {
    show(
      focus
        ? {
            scale: FOCUS_SCALE,
            x: (0.5 - focus.x) * width * FOCUS_SCALE,
            y: (0.5 - focus.y) * height * FOCUS_SCALE,
          }
        : zoom.current,
    );
  }, [focus, show, width, height]);

  const nearest: Nearest = (
    { nativeEvent: { pageX, pageY } },
    pressed,
    places,
  ) =>
    new Promise(resolve =>
      view.current?.measure((_x, _y, _width, _height, left, top) => {
        const touch = {
          x: pageX - left - frame.width / 2,
          y: pageY - top - frame.height / 2,
        };
        const away = (place: Point) =>
          distanceTo(place, touch, zoom.current, { width, height });
        // A press from a keyboard or a screen reader has no place of its own.
        resolve(
          away(pressed) < TARGET
            ? places.reduce(
                (best, place) => (away(place) < away(best) ? place : best),
                pressed,
              )
            : pressed,
        );
      }),
    );

  const zoomBy = (factor: number) => () =>
    show(moved(zoom.current, factor, WHOLE, WHOLE));
  const transform = [...offset.getTranslateTransform(), { scale }];
  return (
    <>
      <View ref={view} {...panHandlers} style={[styles.frame, OWN_GESTURES]}>
        <Animated.View style={{ width, height, transform }}>
          <Image
            testID="zoomed"
            source={{ uri }}
            aria-label={label}
            resizeMethod="scale"
            style={{ width, height }}
          />
          {overlay?.(unzoomed, nearest)}
        </Animated.View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          icon={AddIcon}
          label={t('zoom.in')}
          onPress={zoomBy(STEP)}
        />
        <IconButton
          icon={MinusIcon}
          label={t('zoom.out')}
          onPress={zoomBy(1 / STEP)}
        />
      </View>
    </>
  );
}

/** A picture to pinch, drag and zoom by buttons. It fills the space that is left. */
export function ZoomView(props: Props) {
  const styles = useStyles();
  const [frame, setFrame] = useState<Size | null>(null);
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && setFrame(layout)
      }
    >
      {frame && <Zoomed {...props} frame={frame} />}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  fill: { flex: 1 },
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  buttons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
}));
