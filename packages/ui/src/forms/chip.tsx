import { View } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { createThemedStyles } from '../theme/theme-provider';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';

/** Transparent padding that extends the 36-point chip to the minimum touch target. */
export const CHIP_TOUCH_PADDING = spacing.xs;

interface ChipProps {
  label: string;
  onPress: () => void;
  /** When defined, the chip has the `radio` role and reports this state. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      haptic="selection"
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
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
    gap: spacing.xs,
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
