import type { Address, Camera } from '@kalitka/api-client';
import { ConfirmationSheet, Screen } from '@kalitka/ui';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms/discard-changes-guard';
import { FormTextField } from '@/components/forms/form-text-field';
import { OnlineButton } from '@/components/mutations/online-button';
import { RequireQueryData } from '@/components/queries/require-query-data';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireHolder } from '@/features/addresses/require-holder';
import { CameraPicker } from './camera-picker';
import { useInviteForm } from './use-invite-form';
import { useShareableCamerasQuery } from './use-shareable-cameras-query';

export function InviteScreen() {
  const { t } = useTranslation('family');
  return (
    <RequireHolder title={t('invite.title')}>
      {(address) => <InviteFormLoader key={address.accountId} address={address} />}
    </RequireHolder>
  );
}

function InviteFormLoader({ address }: { address: Address }) {
  const { t } = useTranslation('family');
  const query = useShareableCamerasQuery(address.accountId);
  return (
    <RequireQueryData title={t('invite.title')} query={query}>
      {(cameras) => <InviteForm address={address} cameras={cameras} />}
    </RequireQueryData>
  );
}

function InviteForm({ address, cameras }: { address: Address; cameras: Camera[] }) {
  const { t } = useTranslation('family');
  const { form, showConfirmation, confirmationProps } = useInviteForm(address.accountId, cameras);
  const { control } = form;
  const { isDirty, isSubmitting } = form.formState;
  const { field: cameraIds } = useController({ control, name: 'cameraIds' });
  const phone = useWatch({ control, name: 'phone' });

  return (
    <Screen
      header={<AddressBackHeader title={t('invite.title')} address={address} />}
      footer={<OnlineButton label={t('invite.continue')} onPress={showConfirmation} />}
    >
      <FormTextField
        control={control}
        name="phone"
        label={t('invite.phone')}
        hint={t('permissions')}
        icon="call-outline"
        placeholder="+7 900 000-00-00"
        keyboardType="phone-pad"
        // Autofill would offer the holder's own number.
        autoComplete="off"
      />
      <CameraPicker cameras={cameras} selectedIds={cameraIds.value} onChange={cameraIds.onChange} />
      <ConfirmationSheet
        {...confirmationProps}
        isDestructive={false}
        title={t('invite.confirmTitle', { phone })}
        message={t('invite.confirmMessage')}
        confirmLabel={t('invite.send')}
        cancelLabel={t('invite.changeNumber')}
      />
      <DiscardChangesGuard hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
