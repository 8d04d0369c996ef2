import { api, type Call } from '@kalitka/api-client';
import { useAddressLine } from '@/features/addresses/use-address-line';

/** The street and flat that `call` rang, or the address's label while the list is not cached. */
export function useCallAddressLine(call: Call): string {
  const { data: addresses } = api.endpoints.listAddresses.useQueryState();
  const address = addresses?.items.find(({ id }) => id === call.addressId);
  return useAddressLine(address) ?? call.addressLabel;
}
