import { useListPassesQuery } from '@kalitka/api-client';

/** One page holds every active pass of an address, including those that have not started. */
export function useActivePassesQuery(addressId: string) {
  return useListPassesQuery({ addressId, state: 'active' });
}
