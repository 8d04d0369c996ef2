import { type Address, type GuestPass, useGetPassQuery } from '@kalitka/api-client';
import type { QueryResult } from '@/components/queries/query-result';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';

export interface PassWithAddress {
  pass: GuestPass;
  address: Address;
}

/** Loads a pass with its own address, which need not be the active one. */
export function usePassWithAddressQuery(passId: string): QueryResult<PassWithAddress> {
  const passQuery = useGetPassQuery({ passId });
  const addressesQuery = useAddressesQuery();
  if (!addressesQuery.currentData) return { ...addressesQuery, currentData: undefined };

  const pass = passQuery.currentData;
  const address = addressesQuery.currentData.items.find(({ id }) => id === pass?.addressId);
  return { ...passQuery, currentData: pass && address && { pass, address } };
}
