import { View, type ViewProps } from 'react-native';
import { Divider } from '../primitives/divider';
import { createThemedStyles } from '../theme/theme-provider';
import { radii, spacing } from '../theme/tokens';
import { Card } from './card';
import { DividedRows } from './divided-rows';

/** A card whose direct children are rows. */
export function ListCard({ children, style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return (
    <Card {...viewProps} style={[styles.card, style]}>
      <DividedRows>{children}</DividedRows>
    </Card>
  );
}

interface ListCardItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list. Adjacent items look like a single `ListCard`. */
export function ListCardItem({
  isFirst,
  isLast,
  children,
  style,
  ...viewProps
}: ListCardItemProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem, style]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastItem: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
