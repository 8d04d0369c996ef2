import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { springs } from '../theme/tokens';
import { SHEET_EXIT_DURATION_MS } from './sheet-provider';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in and out with `isVisible`, and calls `onClose` after a downward drag. */
export function useSheetMotion(isVisible: boolean, onClose: () => void) {
  const { height: windowHeight } = useWindowDimensions();
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      isVisible
        ? withSpring(1, springs.sheet)
        : withTiming(0, { duration: SHEET_EXIT_DURATION_MS }),
    );
  }, [isVisible, openProgress]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      // The offset always returns to 0, because `onClose` may leave the sheet open.
      dragOffset.set(withSpring(0, springs.sheet));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    });

  const backdropStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight + dragOffset.get() }],
  }));

  return { dragGesture, backdropStyle, panelStyle };
}
