import { createThemedStyles, typography } from '@kalitka/ui';
import { memo } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import Animated, { type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import type { UnixTime } from '../archive/unix-time';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Worklets cannot call Day.js. */
function formatClock(time: UnixTime): string {
  'worklet';
  const date = new Date(time * 1000);
  return [date.getHours(), date.getMinutes(), date.getSeconds()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** A read-only input, because its native `text` property can be set from the UI thread. */
export const PlayheadClock = memo(function PlayheadClock(props: {
  playhead: SharedValue<UnixTime>;
}) {
  const { playhead } = props;
  const styles = useStyles();
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = formatClock(playhead.get());
    return { text, defaultValue: text };
  });

  return (
    <AnimatedTextInput
      testID="playhead-clock"
      readOnly
      aria-hidden
      tabIndex={-1}
      maxFontSizeMultiplier={1.4}
      animatedProps={animatedProps}
      style={styles.clock}
    />
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  clock: {
    width: 136,
    padding: 0,
    color: colors.textPrimary,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
