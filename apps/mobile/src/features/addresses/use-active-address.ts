import type { Address } from '@kalitka/api-client';
import { useAppSelector } from '@/store/hooks';
import { selectActiveAddressId } from '@/store/preferences-slice';
import { useAddressesQuery } from './use-addresses-query';

/** Returns the selected address, or the first one when none is selected or it was unlinked. */
export function useActiveAddress(): Address | undefined {
  const addresses = useAddressesQuery().currentData?.items;
  const activeAddressId = useAppSelector(selectActiveAddressId);
  return addresses?.find((address) => address.id === activeAddressId) ?? addresses?.[0];
}
