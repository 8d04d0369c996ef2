import { type Address, useBarrierLogPagesInfiniteQuery } from '@kalitka/api-client';
import { ChipGroup, EmptyState } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedLogScreen } from '@/components/paged-log/paged-log-screen';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireAddress } from '@/features/addresses/require-address';
import { BarrierEventRow } from './barrier-event-row';

const FILTERS = ['all', 'resident', 'guest', 'emergency', 'denied'] as const;

export function BarrierLogScreen() {
  const { t } = useTranslation('barrier');
  return (
    <RequireAddress title={t('title')}>
      {(address) => <BarrierLog address={address} />}
    </RequireAddress>
  );
}

function BarrierLog({ address }: { address: Address }) {
  const { t } = useTranslation('barrier');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const source = filter === 'all' ? undefined : filter;
  const query = useBarrierLogPagesInfiniteQuery({ addressId: address.id, source });

  return (
    <PagedLogScreen
      header={<AddressBackHeader title={t('title')} address={address} />}
      filters={
        <ChipGroup
          aria-label={t('filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      getTimestamp={(event) => event.at}
      renderItem={(event) => <BarrierEventRow event={event} />}
      emptyState={
        <EmptyState
          icon="swap-vertical-outline"
          title={t(`empty.${filter}`)}
          message={source ? undefined : t('emptyMessage')}
          action={source && { label: t('showAll'), onPress: () => setFilter('all') }}
        />
      }
    />
  );
}
