import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';

/**
 * Opens Link account when the user has no address, after sign-in or after the last unlink, and
 * closes it when an address appears, for example through a family invitation.
 */
export function useLinkAccountRedirect() {
  const isLinkAccountOpen = usePathname() === '/link-account';
  const addressCount = useAddressesQuery().currentData?.items.length;
  const previousAddressCount = useRef<number>(undefined);

  const handleAddressCount = useEffectEvent((count: number) => {
    const hadNoAddresses = previousAddressCount.current === 0;
    previousAddressCount.current = count;
    if (count === 0 && !hadNoAddresses) router.navigate('/link-account');
    if (count > 0 && hadNoAddresses && isLinkAccountOpen) router.dismissTo('/');
  });

  useEffect(() => {
    if (addressCount !== undefined) handleAddressCount(addressCount);
  }, [addressCount]);
}
