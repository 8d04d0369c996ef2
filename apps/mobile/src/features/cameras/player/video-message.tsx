import {
  Button,
  Icon,
  type IconName,
  mediaColors,
  spacing,
  Text,
  useAnnouncement,
} from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const PROBLEM_ICONS = {
  noInternet: 'cloud-offline-outline',
  cameraOffline: 'videocam-off-outline',
  archiveUnavailable: 'film-outline',
} satisfies Record<string, IconName>;

interface VideoMessageProps {
  problem: keyof typeof PROBLEM_ICONS;
  isRetrying: boolean;
  onRetry(): void;
}

/** Explains, in place of the video, why nothing is playing. */
export function VideoMessage({ problem, isRetrying, onRetry }: VideoMessageProps) {
  const { t } = useTranslation(['cameras', 'common']);
  const title = t(`player.${problem}.title`);
  useAnnouncement(title);

  return (
    <View style={styles.container}>
      <Icon name={PROBLEM_ICONS[problem]} size={28} color="textSecondary" />
      <View accessible role="alert">
        <Text variant="rowTitle" align="center" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="detail" align="center" maxFontSizeMultiplier={1.2}>
          {t(`player.${problem}.message`)}
        </Text>
      </View>
      {problem !== 'noInternet' && (
        <Button
          label={t('common:actions.retry')}
          icon="refresh"
          variant="contrast"
          size="compact"
          isLoading={isRetrying}
          onPress={onRetry}
          style={styles.retryButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    backgroundColor: mediaColors.scrim,
  },
  retryButton: { marginTop: spacing.xs },
});
