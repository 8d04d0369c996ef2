import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { type HapticEffect, triggerHaptic } from '../haptics';
import { springs } from '../theme/tokens';

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps
  extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn' | 'onPressOut'> {
  onPress?(): void;
  haptic?: HapticEffect;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control. It shrinks and fades while pressed; reduced motion only fades it. */
export function ScalePressable({ haptic, onPress, style, ...pressableProps }: ScalePressableProps) {
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }));

  function handlePress() {
    if (haptic) triggerHaptic(haptic);
    onPress?.();
  }

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, animatedStyle]}
    />
  );
}
