import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from '../buttons/button';
import type { IconName } from '../primitives/icon';
import { IconBadge } from '../primitives/icon-badge';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/theme-provider';
import { radii, spacing } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ icon, title, message, tone, action, style }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.badgeFrame}>
        <IconBadge icon={icon} tone={tone} size={72} />
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  badgeFrame: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  texts: { width: '100%', maxWidth: 300, gap: spacing.xs },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
}));
