import type { ReactNode } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import type { IconName } from '../primitives/icon';
import { IconBadge } from '../primitives/icon-badge';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/colors';
import { CONTROL_HEIGHT, spacing } from '../theme/tokens';
import { useIsNarrowLayout } from '../theme/use-is-narrow-layout';

const DEFAULT_MIN_TEXT_WIDTH = 88;

export interface RowContentProps {
  title: ReactNode;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** `trailing` moves under the texts when it would leave them less than this width. */
  minTextWidth?: number;
  isDestructive?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface RowAccessoryProps {
  /** A chevron, switch or check mark. Unlike `trailing`, it never wraps. */
  accessory?: ReactNode;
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
  minTextWidth = DEFAULT_MIN_TEXT_WIDTH,
  accessory,
  isDisabled = false,
  style,
}: RowContentProps & RowAccessoryProps) {
  const { fontScale } = useWindowDimensions();
  const badgeSize = useIsNarrowLayout() ? 36 : 44;
  // Inter's tabular figures also widen hyphens, which would split phone numbers and names.
  const hasHyphen = subtitle?.includes('-');
  const titleColor = isDestructive ? 'danger' : 'textPrimary';
  return (
    <View style={[styles.row, style]}>
      {leading}
      {icon && <IconBadge icon={icon} size={badgeSize} tone={isDisabled ? 'neutral' : iconTone} />}
      <View style={styles.body}>
        <View style={[styles.texts, { flexBasis: minTextWidth * fontScale }]}>
          {typeof title === 'string' ? (
            <Text variant="rowTitle" color={isDisabled ? 'textSecondary' : titleColor}>
              {title}
            </Text>
          ) : (
            title
          )}
          {subtitle ? (
            <Text variant="detail" color="textSecondary" isTabular={!hasHyphen}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {accessory}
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
