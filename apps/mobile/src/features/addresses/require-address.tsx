import type { Address } from '@kalitka/api-client';
import { SkeletonList } from '@kalitka/ui';
import { useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { BackHeader } from '@/components/back-header';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { AddressHeader } from './address-header';
import { NoAddressesState } from './no-addresses-state';
import { useActiveAddress } from './use-active-address';
import { useAddressesQuery } from './use-addresses-query';

interface RequireAddressProps {
  title: string;
  children(address: Address): ReactNode;
}

/** Renders a screen for the active address, or the reason why there is no such address. */
export function RequireAddress({ title, children }: RequireAddressProps) {
  const query = useAddressesQuery();
  const address = useActiveAddress();
  const isTab = useNavigation().getState()?.type === 'tab';
  if (address) return children(address);

  return (
    <QueryScreen
      query={query}
      header={isTab ? <AddressHeader title={title} /> : <BackHeader title={title} />}
    >
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {() => <NoAddressesState />}
      </QueryContent>
    </QueryScreen>
  );
}
