import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { type Colors, mediaColors } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { MIN_TOUCH_TARGET, radii, spacing } from '../theme/tokens';
import { ScalePressable } from './scale-pressable';

const MAX_ICON_SIZE = 30;

function getVariantColors(colors: Colors) {
  return {
    surface: { color: colors.textPrimary, backgroundColor: colors.surface },
    plain: { color: colors.textPrimary, backgroundColor: 'transparent' },
    muted: { color: colors.textPrimary, backgroundColor: colors.surfaceMuted },
    contrast: { color: colors.background, backgroundColor: colors.textPrimary },
    overlay: { color: mediaColors.foreground, backgroundColor: mediaColors.scrim },
    accept: { color: mediaColors.foreground, backgroundColor: mediaColors.accept },
    decline: { color: mediaColors.foreground, backgroundColor: mediaColors.decline },
  };
}

type IconButtonVariant = keyof ReturnType<typeof getVariantColors>;

interface IconButtonProps {
  icon: IconName;
  'aria-label': string;
  onPress(): void;
  variant?: IconButtonVariant;
  size?: number;
  /** Visible text under the circle. */
  caption?: string;
  /** When defined, the button has the `switch` role and reports this state. */
  isChecked?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  'aria-label': accessibleName,
  onPress,
  variant = 'surface',
  size = MIN_TOUCH_TARGET,
  caption,
  isChecked,
  isLoading = false,
  isDisabled = false,
  style,
}: IconButtonProps) {
  const { colors } = useTheme();
  const { color, backgroundColor } = getVariantColors(colors)[variant];
  return (
    <ScalePressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={accessibleName}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      haptic="impact"
      onPress={onPress}
      style={[styles.button, style]}
    >
      <View
        style={[
          styles.circle,
          { width: size, height: size, backgroundColor },
          variant === 'surface' && { borderWidth: 1, borderColor: colors.border },
          isDisabled && styles.disabled,
        ]}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <Icon
            name={icon}
            size={Math.min(size / 2, MAX_ICON_SIZE)}
            style={[{ color }, variant === 'decline' && styles.hangUpIcon]}
          />
        )}
      </View>
      {caption ? (
        <Text variant="detail" align="center">
          {caption}
        </Text>
      ) : null}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', gap: spacing.sm },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.4 },
  // Ionicons has no hang-up glyph; it is the `call` glyph rotated to face down.
  hangUpIcon: { transform: [{ rotate: '135deg' }] },
});
