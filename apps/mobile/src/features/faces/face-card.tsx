import type { FaceProfile } from '@kalitka/api-client';
import { Card, spacing, Text } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OnlineButton } from '@/components/mutations/online-button';
import { CancelEnrolmentButton } from './cancel-enrolment-button';
import { ConsentSheet } from './consent-sheet';
import { EnrolButton } from './enrol-button';
import { EnrolledFace } from './enrolled-face';
import { EnrolmentCountdown } from './enrolment-countdown';
import { FaceIllustration } from './face-illustration';
import { FaceMessage } from './face-message';
import { FaceStatusPill } from './face-status-pill';
import { useEnrolmentFeedback } from './use-enrolment-feedback';

/** The user's own face at one entrance. */
export function FaceCard({ face }: { face: FaceProfile }) {
  const [isConsentVisible, setIsConsentVisible] = useState(false);
  useEnrolmentFeedback(face.state);

  return (
    <Card
      role="group"
      aria-label={face.doorName}
      isHighlighted={face.state === 'pending'}
      style={styles.card}
    >
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle" style={styles.doorName}>
          {face.doorName}
        </Text>
        <FaceStatusPill face={face} />
      </View>
      <FaceCardContent face={face} onEnrol={() => setIsConsentVisible(true)} />
      <ConsentSheet
        face={face}
        isVisible={isConsentVisible}
        onClose={() => setIsConsentVisible(false)}
      />
    </Card>
  );
}

function FaceCardContent({ face, onEnrol }: { face: FaceProfile; onEnrol(): void }) {
  const { t } = useTranslation(['faces', 'common']);

  if (face.id === null || face.state === 'none') {
    const textKey = face.syncStatus === 'revoking' ? 'revoking' : 'none';
    return (
      <>
        <FaceIllustration state="none" />
        <FaceMessage title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
        <OnlineButton icon="scan-outline" label={t('enrol')} onPress={onEnrol} />
      </>
    );
  }
  if (face.state === 'pending') {
    return (
      <>
        <EnrolmentCountdown expiresAt={face.expiresAt} />
        <CancelEnrolmentButton faceId={face.id} />
      </>
    );
  }
  if (face.state === 'failed') {
    const reason = face.failureReason ?? 'timed_out';
    return (
      <>
        <FaceIllustration state="failed" />
        <FaceMessage title={t(`failed.${reason}.title`)} message={t(`failed.${reason}.message`)} />
        <EnrolButton face={face} icon="refresh" label={t('common:actions.retry')} />
        <CancelEnrolmentButton faceId={face.id} />
      </>
    );
  }
  return <EnrolledFace face={face} faceId={face.id} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  doorName: { flexGrow: 1, flexShrink: 1 },
});
