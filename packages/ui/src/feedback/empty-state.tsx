import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Button, type ButtonProps } from '../buttons/button';
import type { IconName } from '../primitives/icon';
import { IconBadge } from '../primitives/icon-badge';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function EmptyState({ icon, title, message, tone, action, style }: EmptyStateProps) {
  return (
    <View style={[styles.container, style]}>
      <IconBadge icon={icon} tone={tone} size={80} />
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

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  texts: { width: '100%', maxWidth: 300, gap: spacing.xs },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xxl },
});
