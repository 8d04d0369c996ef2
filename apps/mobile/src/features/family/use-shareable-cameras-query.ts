import { type Camera, useListCamerasQuery } from '@kalitka/api-client';
import type { QueryResult } from '@/components/queries/query-result';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';

/** A member joins a whole account, so this lists the cameras of all its addresses, each once. */
export function useShareableCamerasQuery(accountId: string): QueryResult<Camera[]> {
  const query = useListCamerasQuery({});
  const addresses = useAddressesQuery().currentData?.items ?? [];
  const addressIds = addresses.filter((item) => item.accountId === accountId).map(({ id }) => id);
  const cameras = query.currentData?.items
    .filter((camera) => addressIds.includes(camera.addressId))
    .filter((camera, index, items) => items.findIndex(({ id }) => id === camera.id) === index);
  return { ...query, currentData: cameras };
}
