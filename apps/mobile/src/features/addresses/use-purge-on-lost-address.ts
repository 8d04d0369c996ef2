import { useEffect, useRef } from 'react';
import { purgeCache } from '@/store/cache-actions';
import { useAppDispatch } from '@/store/hooks';
import { useAddressesQuery } from './use-addresses-query';

/** Purges the cache when an address is gone and the app was not connected for `access.revoked`. */
export function usePurgeOnLostAddress() {
  const dispatch = useAppDispatch();
  const addresses = useAddressesQuery().currentData?.items;
  const previousAddresses = useRef(addresses);

  useEffect(() => {
    const currentIds = addresses?.map(({ id }) => id);
    const isAddressLost =
      currentIds && previousAddresses.current?.some(({ id }) => !currentIds.includes(id));
    previousAddresses.current = addresses;
    if (isAddressLost) void dispatch(purgeCache());
  }, [addresses, dispatch]);
}
