import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { UnixTime } from '../archive/unix-time';
import { MAX_SECONDS_PER_POINT, MIN_SECONDS_PER_POINT } from './ruler-window';

interface TimelineGestureOptions {
  playhead: SharedValue<UnixTime>;
  secondsPerPoint: SharedValue<number>;
  minTime: UnixTime;
  onScrubStart(): void;
  onSeek(time: UnixTime): void;
}

const DRAG_THRESHOLD_POINTS = 4;
const MIN_FLING_POINTS_PER_SECOND = 400;
const FLING_PROJECTION_SECONDS = 0.2;
const FLING_DURATION_MS = 500;

/** Drag and pinch write shared values on the UI thread; React sees only the start and the end. */
export function useTimelineGesture(options: TimelineGestureOptions) {
  const { playhead, secondsPerPoint, minTime, onScrubStart, onSeek } = options;
  const isDragging = useSharedValue(false);

  return useMemo(() => {
    function getDraggedTime(distancePoints: number): UnixTime {
      'worklet';
      const time = playhead.get() - distancePoints * secondsPerPoint.get();
      return clamp(time, minTime, Date.now() / 1000);
    }

    const seekToPlayhead = () => onSeek(playhead.get());

    const pan = Gesture.Pan()
      .withTestId('timeline-pan')
      .maxPointers(1)
      .activeOffsetX([-DRAG_THRESHOLD_POINTS, DRAG_THRESHOLD_POINTS])
      .onStart(() => {
        isDragging.set(true);
        cancelAnimation(playhead);
        scheduleOnRN(onScrubStart);
      })
      .onChange(({ changeX }) => playhead.set(getDraggedTime(changeX)))
      .onEnd(({ velocityX }) => {
        isDragging.set(false);
        if (Math.abs(velocityX) < MIN_FLING_POINTS_PER_SECOND) {
          scheduleOnRN(onSeek, playhead.get());
          return;
        }
        const time = getDraggedTime(velocityX * FLING_PROJECTION_SECONDS);
        const timing = { duration: FLING_DURATION_MS, easing: Easing.out(Easing.cubic) };
        playhead.set(
          withTiming(time, timing, () => {
            // An interrupted fling also ends the scrub, unless a new drag has taken over.
            if (!isDragging.get()) scheduleOnRN(seekToPlayhead);
          }),
        );
      });

    const pinch = Gesture.Pinch()
      .withTestId('timeline-pinch')
      .onChange(({ scaleChange }) => {
        const zoomedValue = secondsPerPoint.get() / scaleChange;
        secondsPerPoint.set(clamp(zoomedValue, MIN_SECONDS_PER_POINT, MAX_SECONDS_PER_POINT));
      });

    return Gesture.Simultaneous(pan, pinch);
  }, [playhead, secondsPerPoint, isDragging, minTime, onScrubStart, onSeek]);
}
