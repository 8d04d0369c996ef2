import {
  type Address,
  type UpdateAddressRequest,
  useUpdateAddressMutation,
} from '@kalitka/api-client';
import { Divider, Icon, ListRow } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '@/components/forms/rename-sheet';
import { ServerSwitchRow } from '@/components/mutations/server-switch-row';
import { getAddressIcon } from './address-icon';
import { useAddressLine } from './use-address-line';

/** The user's own label and call switch for one address. */
export function AddressSettings({ address }: { address: Address }) {
  const { t } = useTranslation('addresses');
  const addressLine = useAddressLine(address);
  const [updateAddress] = useUpdateAddressMutation();
  const [isRenameVisible, setIsRenameVisible] = useState(false);

  const saveChanges = (updateAddressRequest: UpdateAddressRequest) =>
    updateAddress({ addressId: address.id, updateAddressRequest }).unwrap();

  return (
    <>
      <ListRow
        icon={getAddressIcon(address)}
        title={address.label}
        subtitle={addressLine}
        aria-label={t('rename.action', { label: address.label })}
        trailing={<Icon name="create-outline" color="textSecondary" />}
        onPress={() => setIsRenameVisible(true)}
      />
      <Divider />
      <ServerSwitchRow
        icon={address.callsMuted ? 'notifications-off-outline' : 'call-outline'}
        title={t('receiveCalls')}
        value={!address.callsMuted}
        saveValue={(isEnabled) => saveChanges({ callsMuted: !isEnabled })}
      />
      <RenameSheet
        isVisible={isRenameVisible}
        title={t('rename.title')}
        label={t('rename.label')}
        hint={t('rename.hint')}
        currentName={address.label}
        saveName={(label) => saveChanges({ label })}
        onClose={() => setIsRenameVisible(false)}
      />
    </>
  );
}
