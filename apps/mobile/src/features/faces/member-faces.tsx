import { type FaceProfile, useDeleteFaceMutation } from '@kalitka/api-client';
import { Avatar, ListCard, ListRow, Section } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConfirmRequestButton } from '@/components/mutations/confirm-request-button';
import { formatUserName } from '@/features/auth/user-name';
import { PHONE_TITLE_WIDTH } from '@/features/family/member-row';
import { FaceStatusPill } from './face-status-pill';

/** The server lists family members' faces only for the holder. */
export function MemberFaces({ faces }: { faces: FaceProfile[] }) {
  const { t } = useTranslation('faces');
  if (faces.length === 0) return null;

  return (
    <Section title={t('members.title')}>
      <ListCard>
        {faces.map((face) => (
          <MemberFaceRow key={face.id} face={face} />
        ))}
      </ListCard>
    </Section>
  );
}

function MemberFaceRow({ face }: { face: FaceProfile }) {
  const { t } = useTranslation('faces');
  const [deleteFace] = useDeleteFaceMutation();
  const faceId = face.id;
  const name = formatUserName({ name: face.userName, phone: face.userPhone });

  return (
    <View style={styles.row}>
      <ListRow
        leading={<Avatar name={face.userName} />}
        title={name}
        subtitle={face.doorName}
        minTextWidth={PHONE_TITLE_WIDTH}
        trailing={<FaceStatusPill face={face} />}
        style={styles.summary}
      />
      {faceId && face.state !== 'none' && (
        <ConfirmRequestButton
          icon="trash-outline"
          label={t('members.deleteAction', { name })}
          title={t('members.deleteTitle')}
          message={t('members.deleteMessage', { name, door: face.doorName })}
          confirmLabel={t('delete.confirm')}
          sendRequest={() => deleteFace({ faceId }).unwrap()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
