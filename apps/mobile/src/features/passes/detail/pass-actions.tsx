import { type GuestPass, useRevokePassMutation } from '@kalitka/api-client';
import { Button } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestButton } from '@/components/mutations/confirm-request-button';
import { OnlineButton } from '@/components/mutations/online-button';
import { showErrorToast } from '@/components/toast';
import { useDateFormat } from '@/i18n/use-date-format';
import { useAdapters } from '@/platform/adapters';
import type { PassWithAddress } from '../use-pass-with-address-query';
import { formatPassLocation } from './pass-location';

export function PassActions({ pass, address }: PassWithAddress) {
  const { t } = useTranslation('passes');
  if (pass.state === 'active') {
    return (
      <>
        <SharePassButton pass={pass} address={address} />
        <RevokePassButton pass={pass} />
      </>
    );
  }
  return (
    <OnlineButton
      icon="repeat"
      label={t('repeat')}
      onPress={() => router.navigate({ pathname: '/passes/repeat/[id]', params: { id: pass.id } })}
    />
  );
}

function SharePassButton({ pass, address }: PassWithAddress) {
  const { t } = useTranslation('passes');
  const { formatDateTime } = useDateFormat();
  const { textSharing } = useAdapters();

  // The message repeats the code, so a guest without mobile data can still enter.
  function sharePass() {
    const lines = [
      t('share.location', { location: formatPassLocation({ pass, address }) }),
      `${formatDateTime(pass.validFrom)} – ${formatDateTime(pass.validTo)}`,
      pass.code && t('share.code', { code: pass.code }),
      pass.plate && t('share.plate', { plate: pass.plate }),
      t('share.link', { url: pass.linkUrl }),
    ];
    textSharing.shareText(lines.filter(Boolean).join('\n')).catch(showErrorToast);
  }

  return <Button icon="share-outline" label={t('share.action')} onPress={sharePass} />;
}

function RevokePassButton({ pass }: { pass: GuestPass }) {
  const { t } = useTranslation('passes');
  const [revokePass] = useRevokePassMutation();
  return (
    <ConfirmRequestButton
      label={t('revoke.action')}
      title={t('revoke.title', { name: pass.guestName })}
      message={t(`revoke.messages.${pass.type}`)}
      confirmLabel={t('revoke.confirm')}
      sendRequest={() => revokePass({ passId: pass.id }).unwrap()}
    />
  );
}
