import { View } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import { Text } from '../primitives/text';
import { createThemedStyles } from '../theme/theme-provider';
import { MIN_TOUCH_TARGET, radii, shadows, spacing } from '../theme/tokens';
import type { OptionGroupProps, OptionValue } from './option-group';

export function SegmentedControl<Value extends OptionValue>({
  options,
  value,
  onChange,
  'aria-label': accessibleName,
}: OptionGroupProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibleName} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, colorScheme }) => ({
  // Segments are sized by their labels and wrap as a whole, so large text never breaks a word.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
  touchTarget: { flexGrow: 1, minHeight: MIN_TOUCH_TARGET, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
  },
  selectedSegment: {
    backgroundColor: colorScheme === 'dark' ? colors.controlTrack : colors.surface,
    boxShadow: shadows.control,
  },
}));
