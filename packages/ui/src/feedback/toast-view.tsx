import { View } from 'react-native';
import { IconBadge } from '../primitives/icon-badge';
import { Text } from '../primitives/text';
import type { Tone } from '../theme/colors';
import { createThemedStyles } from '../theme/theme-provider';
import { radii, shadows, spacing } from '../theme/tokens';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';

interface ToastViewProps {
  tone: Tone;
  title: string;
  message?: string;
}

export function ToastView({ tone, title, message }: ToastViewProps) {
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <View accessible role="alert" style={styles.toast}>
      <IconBadge icon={TONE_ICONS[tone]} tone={tone} size={36} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{title}</Text>
        {message ? (
          <Text variant="detail" color="textSecondary">
            {message}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));
