import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { IconButton } from '../buttons/icon-button';
import type { IconName } from '../primitives/icon';
import { createThemedStyles, useTheme } from '../theme/theme-provider';
import { spacing } from '../theme/tokens';
import { getMaxFontScale, typography } from '../theme/typography';
import { useUiLabels } from '../ui-labels';
import { Field, type FieldProps } from './field';
import { InputFrame } from './input-frame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  icon?: IconName;
  trailing?: ReactNode;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  icon,
  trailing,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const labels = useUiLabels();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <InputFrame
        icon={icon}
        isFocused={isFocused}
        isInvalid={Boolean(error)}
        isDisabled={inputProps.editable === false}
      >
        <TextInput
          aria-label={label}
          secureTextEntry={isPassword && !isPasswordVisible}
          autoCapitalize={isPassword ? 'none' : undefined}
          autoCorrect={false}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={getMaxFontScale('input')}
          placeholderTextColor={colors.textPlaceholder}
          cursorColor={colors.accent}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
            aria-label={isPasswordVisible ? labels.hidePassword : labels.showPassword}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.revealButton}
          />
        )}
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // No `lineHeight`: it shifts the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    // InputFrame draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  revealButton: { marginRight: -spacing.md },
}));
