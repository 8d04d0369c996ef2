import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { getMaxFontScale, type TextVariant, typography } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits the same width, so timers and codes do not shift as they change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
