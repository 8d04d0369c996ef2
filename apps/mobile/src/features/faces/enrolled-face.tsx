import { type FaceProfile, useDeleteFaceMutation } from '@kalitka/api-client';
import { spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmRequestButton } from '@/components/mutations/confirm-request-button';
import { FaceIllustration } from './face-illustration';
import { FaceMessage } from './face-message';

export function EnrolledFace({ face, faceId }: { face: FaceProfile; faceId: string }) {
  const { t } = useTranslation('faces');
  const [deleteFace] = useDeleteFaceMutation();
  const sendDeletion = () => deleteFace({ faceId }).unwrap();
  const textKey = face.syncStatus === 'activating' ? 'activating' : 'active';

  return (
    <>
      <FaceIllustration state="active" progress={1} photoUrl={face.photoUrl} />
      <FaceMessage title={t(`${textKey}.title`)} message={t(`${textKey}.message`)} />
      <View style={styles.actions}>
        <ConfirmRequestButton
          variant="secondary"
          label={t('wrongPerson.action')}
          title={t('wrongPerson.title')}
          message={t('wrongPerson.message')}
          confirmLabel={t('delete.confirm')}
          sendRequest={sendDeletion}
        />
        <ConfirmRequestButton
          label={t('delete.action')}
          title={t('delete.title')}
          message={t('delete.message', { door: face.doorName })}
          confirmLabel={t('delete.confirm')}
          sendRequest={sendDeletion}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginBottom: -spacing.sm },
});
