import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from '../primitives/text';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_TARGET } from '../theme/tokens';
import { ScalePressable } from './scale-pressable';

export interface LinkAction {
  label: string;
  onPress(): void;
  'aria-label'?: string;
}

interface TextLinkProps extends LinkAction {
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function TextLink({ label, color = 'accent', style, ...pressableProps }: TextLinkProps) {
  return (
    <ScalePressable {...pressableProps} style={[styles.link, style]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
