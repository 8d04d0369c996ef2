import { useDeleteProfileMutation, useSignOutMutation } from '@kalitka/api-client';
import { ListCard, ListRow, Section } from '@kalitka/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from '@/components/mutations/confirm-request-sheet';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session-actions';

export function SecuritySection() {
  const { t } = useTranslation('settings');
  const [signOut] = useSignOutMutation();
  const [deleteProfile] = useDeleteProfileMutation();

  return (
    <Section title={t('security')}>
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title={t('devices.title')}
          subtitle={t('devices.subtitle')}
          onPress={() => router.navigate('/settings/devices')}
        />
        <EndSessionRow action="signOut" sendRequest={() => signOut().unwrap()} />
        <EndSessionRow action="deleteProfile" sendRequest={() => deleteProfile().unwrap()} />
      </ListCard>
    </Section>
  );
}

interface EndSessionRowProps {
  action: 'signOut' | 'deleteProfile';
  sendRequest(): Promise<unknown>;
}

function EndSessionRow({ action, sendRequest }: EndSessionRowProps) {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const isDeletion = action === 'deleteProfile';

  // The server must confirm first, or it would keep ringing a phone that looks signed out.
  async function endSessionOnServerAndPhone() {
    await sendRequest();
    await dispatch(endSession());
  }

  return (
    <>
      <ListRow
        icon={isDeletion ? 'trash-outline' : 'log-out-outline'}
        title={t(`${action}.action`)}
        isDestructive={isDeletion}
        hasChevron={false}
        onPress={() => setIsConfirmationVisible(true)}
      />
      <ConfirmRequestSheet
        isVisible={isConfirmationVisible}
        title={t(`${action}.title`)}
        message={t(`${action}.message`)}
        confirmLabel={t(`${action}.confirm`)}
        sendRequest={endSessionOnServerAndPhone}
        onClose={() => setIsConfirmationVisible(false)}
      />
    </>
  );
}
