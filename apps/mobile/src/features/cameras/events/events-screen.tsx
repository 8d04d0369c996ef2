import { type Address, useEventPagesInfiniteQuery, useGetCameraQuery } from '@kalitka/api-client';
import { ChipGroup, EmptyState } from '@kalitka/ui';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { PagedLogScreen } from '@/components/paged-log/paged-log-screen';
import { RequireAddress } from '@/features/addresses/require-address';
import { useAddressLine } from '@/features/addresses/use-address-line';
import { EventRow } from './event-row';
import { EVENT_TYPES } from './event-types';

const FILTERS = ['all', ...EVENT_TYPES] as const;

export function EventsScreen() {
  const { t } = useTranslation('cameras');
  return (
    <RequireAddress title={t('events.title')}>
      {(address) => <EventLog address={address} />}
    </RequireAddress>
  );
}

function EventLog({ address }: { address: Address }) {
  const { t } = useTranslation('cameras');
  const { cameraId } = useLocalSearchParams<{ cameraId?: string }>();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const addressLine = useAddressLine(address);
  const { currentData: camera } = useGetCameraQuery(cameraId ? { cameraId } : skipToken);
  const query = useEventPagesInfiniteQuery({
    ...(cameraId ? { cameraId } : { addressId: address.id }),
    type: filter === 'all' ? undefined : filter,
  });
  const showAllAction = { label: t('events.showAll'), onPress: () => setFilter('all') };

  return (
    <PagedLogScreen
      header={
        <BackHeader title={t('events.title')} subtitle={cameraId ? camera?.name : addressLine} />
      }
      filters={
        <ChipGroup
          aria-label={t('events.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`events.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      getTimestamp={(event) => event.at}
      renderItem={(event) => <EventRow event={event} />}
      hasThumbnails
      emptyState={
        filter === 'all' ? (
          <EmptyState
            icon="flash-outline"
            title={t('events.empty')}
            message={t('events.emptyHint')}
          />
        ) : (
          <EmptyState icon="flash-outline" title={t('events.emptyFilter')} action={showAllAction} />
        )
      }
    />
  );
}
