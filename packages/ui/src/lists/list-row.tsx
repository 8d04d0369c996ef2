import { ScalePressable } from '../buttons/scale-pressable';
import { Icon } from '../primitives/icon';
import { RowContent, type RowContentProps } from './row-content';

interface ListRowProps extends RowContentProps {
  onPress?(): void;
  hasChevron?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  onPress,
  trailing,
  hasChevron = onPress !== undefined && !trailing,
  'aria-label': accessibleName,
  ...contentProps
}: ListRowProps) {
  const content = (
    <RowContent
      {...contentProps}
      trailing={trailing}
      accessory={hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    />
  );
  if (!onPress) return content;
  return (
    <ScalePressable
      aria-label={accessibleName}
      disabled={contentProps.isDisabled}
      onPress={onPress}
    >
      {content}
    </ScalePressable>
  );
}
