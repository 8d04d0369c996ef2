import { StyleSheet } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import type { IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { spacing } from '../theme/tokens';
import { Field, type FieldProps } from './field';
import { InputFrame } from './input-frame';

interface PressableFieldProps extends FieldProps {
  value: string;
  onPress(): void;
  icon?: IconName;
}

/** A field whose value is chosen in a picker. Its accessible name is "`label`, `value`". */
export function PressableField({ value, onPress, icon, ...fieldProps }: PressableFieldProps) {
  return (
    <Field {...fieldProps}>
      <ScalePressable aria-label={`${fieldProps.label}, ${value}`} onPress={onPress}>
        <InputFrame icon={icon} isInvalid={Boolean(fieldProps.error)}>
          <Text variant="input" isTabular style={styles.value}>
            {value}
          </Text>
        </InputFrame>
      </ScalePressable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1, paddingVertical: spacing.sm },
});
