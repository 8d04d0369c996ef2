import { View } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import { Text } from '../primitives/text';
import { createThemedStyles } from '../theme/theme-provider';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';

/** Transparent padding that extends the 36-point chip to the minimum touch target. */
export const CHIP_TOUCH_PADDING = spacing.xs;

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected: boolean;
}

export function Chip({ label, onPress, isSelected }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={color} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: { paddingVertical: CHIP_TOUCH_PADDING },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET - 2 * CHIP_TOUCH_PADDING,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
