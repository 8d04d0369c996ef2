import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { ScalePressable } from '../buttons/scale-pressable';
import { createThemedStyles } from '../theme/theme-provider';
import { radii, shadows, spacing, springs } from '../theme/tokens';
import { RowContent, type RowContentProps } from './row-content';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  title: string;
  value: boolean;
  onValueChange(value: boolean): void;
}

/** The whole row is the switch, so it is one touch target and one screen-reader element. */
export function SwitchRow({ value, onValueChange, ...contentProps }: SwitchRowProps) {
  return (
    <ScalePressable
      role="switch"
      aria-label={contentProps.title}
      aria-checked={value}
      accessibilityHint={contentProps.subtitle}
      disabled={contentProps.isDisabled}
      haptic="selection"
      onPress={() => onValueChange(!value)}
    >
      <RowContent
        {...contentProps}
        accessory={<SwitchIndicator isOn={value} isDisabled={contentProps.isDisabled} />}
      />
    </ScalePressable>
  );
}

function SwitchIndicator({ isOn, isDisabled }: { isOn: boolean; isDisabled?: boolean }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.press) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack, isDisabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.controlTrack,
  },
  activeTrack: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.controlThumb,
    boxShadow: shadows.control,
  },
}));
