import { MIN_TOUCH_TARGET, ScalePressable, Text } from '@kalitka/ui';
import { StyleSheet } from 'react-native';

interface TextControlProps {
  label: string;
  'aria-label': string;
  isDisabled?: boolean;
  onPress(): void;
}

/** The text counterpart of a plain `IconButton`. */
export function TextControl({ label, isDisabled = false, ...pressableProps }: TextControlProps) {
  return (
    <ScalePressable
      {...pressableProps}
      disabled={isDisabled}
      haptic="selection"
      style={styles.control}
    >
      <Text
        variant="bodyStrong"
        isTabular
        maxFontSizeMultiplier={1.4}
        style={isDisabled && styles.disabled}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  control: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
  disabled: { opacity: 0.4 },
});
