import type { Address } from '@kalitka/api-client';
import { Button, ChoiceRow, LargeHeader, ListCard, Sheet } from '@kalitka/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '@/store/hooks';
import { activeAddressSelected } from '@/store/preferences-slice';
import { getAddressIcon } from './address-icon';
import { useActiveAddress } from './use-active-address';
import { useAddressLine } from './use-address-line';
import { useAddressesQuery } from './use-addresses-query';

/** A tab's header. Its overline names the active address and opens the address switcher. */
export function AddressHeader({ title, action }: { title: string; action?: ReactNode }) {
  const { t } = useTranslation(['addresses', 'common']);
  const dispatch = useAppDispatch();
  const addresses = useAddressesQuery().currentData?.items;
  const activeAddress = useActiveAddress();
  const addressLine = useAddressLine(activeAddress);
  const [isSwitcherVisible, setIsSwitcherVisible] = useState(false);

  function selectAddress(addressId: string) {
    dispatch(activeAddressSelected(addressId));
    setIsSwitcherVisible(false);
  }

  function openLinkAccount() {
    setIsSwitcherVisible(false);
    router.navigate('/link-account');
  }

  return (
    <>
      <LargeHeader
        title={title}
        action={action}
        overline={addressLine ?? t('common:appName')}
        overlineHint={t('switcher.hint')}
        onOverlinePress={activeAddress && (() => setIsSwitcherVisible(true))}
      />
      <Sheet
        isVisible={isSwitcherVisible}
        onClose={() => setIsSwitcherVisible(false)}
        title={t('switcher.title')}
        subtitle={t('switcher.subtitle')}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label={t('linkAccount')}
            onPress={openLinkAccount}
          />
        }
      >
        <ListCard role="radiogroup">
          {addresses?.map((address) => (
            <AddressOption
              key={address.id}
              address={address}
              isChecked={address.id === activeAddress?.id}
              onPress={() => selectAddress(address.id)}
            />
          ))}
        </ListCard>
      </Sheet>
    </>
  );
}

interface AddressOptionProps {
  address: Address;
  isChecked: boolean;
  onPress(): void;
}

function AddressOption({ address, ...choiceProps }: AddressOptionProps) {
  const addressLine = useAddressLine(address);
  return (
    <ChoiceRow
      role="radio"
      icon={getAddressIcon(address)}
      title={address.label}
      subtitle={addressLine}
      {...choiceProps}
    />
  );
}
