import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Spinner } from '../feedback/spinner';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { CONTROL_HEIGHT, MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';
import { ScalePressable } from './scale-pressable';

export type ButtonVariant =
  'primary' | 'secondary' | 'ghost' | 'danger' | 'dangerGhost' | 'success' | 'contrast';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'textPrimary', background: 'surface', border: 'controlBorder' },
  ghost: { foreground: 'accent' },
  danger: { foreground: 'onAccent', background: 'danger' },
  dangerGhost: { foreground: 'danger' },
  success: { foreground: 'success', background: 'successSurface' },
  contrast: { foreground: 'background', background: 'textPrimary' },
};

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  if (!isDisabled) return VARIANT_COLORS[variant];
  const isFilled = VARIANT_COLORS[variant].background !== undefined;
  return { foreground: 'textSecondary', background: isFilled ? 'surfaceMuted' : undefined };
}

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'compact' | 'regular' | 'large';
  icon?: IconName;
  /** Replaces `icon` with a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  // Without room for an icon, the spinner replaces the label.
  const hasRoomForIcon = !isNarrowLayout || size === 'large';
  const isIconVisible = !isLoading && hasRoomForIcon;
  const isLabelHidden = isLoading && !hasRoomForIcon;
  const { foreground, background, border } = getButtonColors(variant, isDisabled);
  return (
    <ScalePressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic="impact"
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} style={isLabelHidden && StyleSheet.absoluteFill} />}
      {isIconVisible && icon && <Icon name={icon} color={foreground} />}
      <Text
        variant={size === 'compact' ? 'bodyStrong' : 'rowTitle'}
        color={foreground}
        align="center"
        style={[
          styles.label,
          size === 'large' && styles.largeLabel,
          isLabelHidden && styles.hiddenLabel,
        ]}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: MIN_TOUCH_TARGET },
  regular: { minHeight: CONTROL_HEIGHT },
  large: { minHeight: 60 },
  label: { flexShrink: 1 },
  // The label keeps its space, so the button does not shrink around the spinner.
  hiddenLabel: { opacity: 0 },
  largeLabel: { fontSize: 18, lineHeight: 24 },
});
