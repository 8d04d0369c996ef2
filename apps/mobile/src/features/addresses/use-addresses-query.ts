import { useListAddressesQuery } from '@kalitka/api-client';

/**
 * Subscribes to the address list without refetching it on mount: most components need the list,
 * and the signed-in layout keeps it subscribed and current.
 */
export function useAddressesQuery() {
  return useListAddressesQuery(undefined, { refetchOnMountOrArgChange: false });
}
