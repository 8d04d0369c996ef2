import type { Address } from '@kalitka/api-client';
import { BackHeader } from '@/components/back-header';
import { useAddressLine } from './use-address-line';

/** The header of a pushed screen that applies to one address. */
export function AddressBackHeader({ title, address }: { title: string; address: Address }) {
  return <BackHeader title={title} subtitle={useAddressLine(address)} />;
}
