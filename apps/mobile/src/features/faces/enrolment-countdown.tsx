import { api } from '@kalitka/api-client';
import { IconBadge, spacing, Text } from '@kalitka/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCountdown } from '@/hooks/use-countdown';
import { formatDuration } from '@/i18n/format-duration';
import { useAppDispatch } from '@/store/hooks';
import { FaceIllustration } from './face-illustration';

const ENROLMENT_SECONDS = 120;

const INSTRUCTIONS = [
  { key: 'distance', icon: 'walk-outline' },
  { key: 'uncover', icon: 'glasses-outline' },
  { key: 'look', icon: 'eye-outline' },
] as const;

export function EnrolmentCountdown({ expiresAt }: { expiresAt: string | null }) {
  const { t } = useTranslation('faces');
  const dispatch = useAppDispatch();
  const secondsUntilDeadline = useCountdown(expiresAt ? Date.parse(expiresAt) : null);
  // The phone's clock can be behind the server's.
  const remainingSeconds = Math.min(secondsUntilDeadline, ENROLMENT_SECONDS);
  const hasExpired = remainingSeconds === 0;

  // A read reports the timeout at once; the server announces it only on its next periodic task.
  useEffect(() => {
    if (hasExpired) dispatch(api.util.invalidateTags(['faces']));
  }, [dispatch, hasExpired]);

  return (
    <>
      <FaceIllustration state="pending" progress={remainingSeconds / ENROLMENT_SECONDS} />
      <View>
        <Text role="timer" variant="title" align="center" isTabular>
          {formatDuration(remainingSeconds)}
        </Text>
        <Text color="textSecondary" align="center">
          {t('pending.message')}
        </Text>
      </View>
      <View style={styles.instructions}>
        {INSTRUCTIONS.map(({ key, icon }) => (
          <View key={key} style={styles.instruction}>
            <IconBadge icon={icon} tone="neutral" size={36} />
            <Text style={styles.instructionText}>{t(`pending.instructions.${key}`)}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: spacing.sm },
  instruction: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  instructionText: { flex: 1 },
});
