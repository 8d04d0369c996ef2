import { View } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import { Text } from '../primitives/text';
import { createThemedStyles } from '../theme/theme-provider';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';

/** Transparent padding that extends the 36-point chip to the minimum touch target. */
export const CHIP_TOUCH_PADDING = spacing.xs;

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected: boolean;
  /** The parent sets the width, so the chip needs only minimal padding. */
  isStretched: boolean;
}

export function Chip({ label, onPress, isSelected, isStretched }: ChipProps) {
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <ScalePressable
      role="radio"
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.chip,
          isNarrowLayout && styles.narrowChip,
          isStretched && styles.stretchedChip,
          isSelected && styles.selectedChip,
        ]}
      >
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
  narrowChip: { paddingHorizontal: 10 },
  stretchedChip: { paddingHorizontal: 6 },
  selectedChip: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
}));
