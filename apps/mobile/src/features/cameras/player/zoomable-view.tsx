import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_DELAY_MS = 250;

type Point = { x: number; y: number };
type Transform = Point & { scale: number };

/** Pinch or double-tap to zoom, and drag to pan. The content always covers the view. */
export function ZoomableView({ children, onTap }: PropsWithChildren<{ onTap(): void }>) {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue<Transform>({ x: 0, y: 0, scale: 1 });

  function clampTranslation({ x, y, scale }: Transform): Transform {
    'worklet';
    const maxX = (size.get().width * (scale - 1)) / 2;
    const maxY = (size.get().height * (scale - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale };
  }

  /** Returns the transform at `scale` that keeps the content under `focus` stationary. */
  function getZoomTransform(focus: Point, scale: number): Transform {
    'worklet';
    const previous = transform.get();
    const focusX = focus.x - size.get().width / 2;
    const focusY = focus.y - size.get().height / 2;
    return clampTranslation({
      x: focusX - ((focusX - previous.x) * scale) / previous.scale,
      y: focusY - ((focusY - previous.y) * scale) / previous.scale,
      scale,
    });
  }

  const pinch = Gesture.Pinch()
    .withTestId('video-pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      transform.set(getZoomTransform({ x: focalX, y: focalY }, scale));
    });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y, scale } = transform.get();
      transform.set(clampTranslation({ x: x + changeX, y: y + changeY, scale }));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .onStart((focus) => {
      const scale = transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      transform.set(withTiming(getZoomTransform(focus, scale)));
    });
  const tap = Gesture.Tap().onStart(() => scheduleOnRN(onTap));

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), Gesture.Exclusive(doubleTap, tap))}
    >
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent: { layout } }) => {
          size.set({ width: layout.width, height: layout.height });
          transform.set({ x: 0, y: 0, scale: 1 });
        }}
      >
        <Animated.View testID="zoomable-content" style={[StyleSheet.absoluteFill, contentStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
