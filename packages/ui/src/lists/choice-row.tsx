import { ScalePressable } from '../buttons/scale-pressable';
import { Icon } from '../primitives/icon';
import { RowContent, type RowContentProps } from './row-content';

const INDICATOR_ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
} as const;

interface ChoiceRowProps extends Omit<RowContentProps, 'trailing'> {
  role: 'checkbox' | 'radio';
  title: string;
  isChecked: boolean;
  onPress(): void;
}

export function ChoiceRow({ role, isChecked, onPress, ...contentProps }: ChoiceRowProps) {
  const { checked, unchecked } = INDICATOR_ICONS[role];
  const color = isChecked && !contentProps.isDisabled ? 'accent' : 'textSecondary';
  return (
    <ScalePressable
      role={role}
      aria-label={contentProps.title}
      aria-checked={isChecked}
      accessibilityHint={contentProps.subtitle}
      disabled={contentProps.isDisabled}
      haptic="selection"
      onPress={onPress}
    >
      <RowContent
        {...contentProps}
        accessory={<Icon name={isChecked ? checked : unchecked} size={26} color={color} />}
      />
    </ScalePressable>
  );
}
