import { IconBadge, type IconName, spacing, Text, type Tone, useAnnouncement } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CallOutcome } from '../call-outcome';
import { useCallDimensions } from './use-call-dimensions';

const OUTCOME_BADGES: Record<CallOutcome, { icon: IconName; tone: Tone }> = {
  opened: { icon: 'checkmark', tone: 'success' },
  openedElsewhere: { icon: 'lock-open-outline', tone: 'success' },
  answeredByMember: { icon: 'people-outline', tone: 'info' },
  answeredOnOtherDevice: { icon: 'phone-portrait-outline', tone: 'info' },
  answeredOnHandset: { icon: 'home-outline', tone: 'info' },
  declined: { icon: 'call-outline', tone: 'neutral' },
  missed: { icon: 'call-outline', tone: 'danger' },
  ended: { icon: 'call-outline', tone: 'neutral' },
  connectionLost: { icon: 'cloud-offline-outline', tone: 'warning' },
  talkLimit: { icon: 'timer-outline', tone: 'warning' },
};

export function CallOutcomeMessage({ outcome }: { outcome: CallOutcome }) {
  const { t } = useTranslation('calls');
  const { buttonSize } = useCallDimensions();
  const message = t(`live.outcomes.${outcome}`);
  useAnnouncement(message);

  return (
    <View role="alert" style={styles.message}>
      <IconBadge {...OUTCOME_BADGES[outcome]} size={buttonSize} isSolid />
      <Text variant="heading" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.md },
});
