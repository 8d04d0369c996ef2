import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../theme/theme-provider';
import { radii, shadows, spacing } from '../theme/tokens';

interface CardProps extends ViewProps {
  /** Outlines the card in the brand colour. */
  isHighlighted?: boolean;
}

export function Card({ isHighlighted = false, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isHighlighted && styles.highlighted, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  highlighted: { borderColor: colors.brand },
}));
