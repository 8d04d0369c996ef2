import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { IconName } from '../primitives/icon';
import { IconBadge } from '../primitives/icon-badge';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/colors';
import { CONTROL_HEIGHT, spacing } from '../theme/tokens';

export interface RowContentProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The layout that list, switch and choice rows share. */
export function RowContent({
  title,
  subtitle,
  icon,
  isDestructive = false,
  iconTone = isDestructive ? 'danger' : 'accent',
  leading,
  trailing,
  isDisabled = false,
  style,
}: RowContentProps) {
  const titleColor = isDestructive ? 'danger' : 'textPrimary';
  return (
    <View style={[styles.row, style]}>
      {leading}
      {icon && <IconBadge icon={icon} tone={isDisabled ? 'neutral' : iconTone} />}
      <View style={styles.texts}>
        {typeof title === 'string' ? (
          <Text variant="rowTitle" color={isDisabled ? 'textSecondary' : titleColor}>
            {title}
          </Text>
        ) : (
          title
        )}
        {subtitle ? (
          <Text variant="detail" color="textSecondary" isTabular>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
