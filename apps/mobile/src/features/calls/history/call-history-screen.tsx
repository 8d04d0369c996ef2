import { useCallPagesInfiniteQuery } from '@kalitka/api-client';
import { ChipGroup, EmptyState, spacing } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedLogScreen } from '@/components/paged-log/paged-log-screen';
import { AddressHeader } from '@/features/addresses/address-header';
import { RequireAddress } from '@/features/addresses/require-address';
import { NotificationsBanner } from '@/features/notifications/notifications-banner';
import { CallRow } from './call-row';

const FILTERS = ['all', 'missed', 'answered', 'opened'] as const;

export function CallHistoryScreen() {
  const { t } = useTranslation('calls');
  return (
    <RequireAddress title={t('history.title')}>
      {(address) => <CallHistory addressId={address.id} />}
    </RequireAddress>
  );
}

function CallHistory({ addressId }: { addressId: string }) {
  const { t } = useTranslation('calls');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const isFiltered = filter !== 'all';
  const query = useCallPagesInfiniteQuery({ addressId, state: isFiltered ? filter : undefined });
  const showAllAction = { label: t('history.showAll'), onPress: () => setFilter('all') };

  return (
    <PagedLogScreen
      header={<AddressHeader title={t('history.title')} />}
      banner={<NotificationsBanner style={styles.banner} />}
      filters={
        <ChipGroup
          aria-label={t('history.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`history.filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      query={query}
      getTimestamp={(call) => call.startedAt}
      renderItem={(call) => <CallRow call={call} />}
      hasThumbnails
      emptyState={
        <EmptyState
          icon="call-outline"
          title={t(`history.empty.${filter}`)}
          message={isFiltered ? undefined : t('history.emptyMessage')}
          action={isFiltered ? showAllAction : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
});
