import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../primitives/icon';
import { createThemedStyles } from '../theme/theme-provider';
import { CONTROL_HEIGHT, radii, spacing } from '../theme/tokens';

interface InputFrameProps {
  icon?: IconName;
  isFocused?: boolean;
  isInvalid: boolean;
  isDisabled?: boolean;
  children: ReactNode;
}

/** The bordered box that text fields and pressable fields share. */
export function InputFrame({ icon, isFocused, isInvalid, isDisabled, children }: InputFrameProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        isDisabled && styles.disabled,
      ]}
    >
      {icon && <Icon name={icon} color="textSecondary" />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.textPrimary },
  invalid: { borderColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted },
}));
