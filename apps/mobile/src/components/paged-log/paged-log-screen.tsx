import { SCREEN_MARGIN, Screen, SkeletonList, spacing } from '@kalitka/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryContent } from '../queries/query-content';
import { getVisibleData } from '../queries/query-result';
import { StaleDataBanner } from '../queries/stale-data-banner';
import { useRefetchAll } from '../queries/use-refetch-all';
import { PagedLog, type PagedLogProps } from './paged-log';

interface PagedLogScreenProps<Item> extends PagedLogProps<Item> {
  header: ReactNode;
  filters?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  /** Sets the shape of the skeleton's rows. */
  hasThumbnails?: boolean;
}

/** A newest-first log, grouped by day, that loads older pages as the user scrolls. */
export function PagedLogScreen<Item extends { id: string }>({
  header,
  filters,
  footer,
  emptyState,
  hasThumbnails,
  ...logProps
}: PagedLogScreenProps<Item>) {
  const { query, banner } = logProps;
  const refetchAll = useRefetchAll();
  const hasItems = getVisibleData(query)?.pages.some((page) => page.items.length > 0) ?? false;
  // A banner above the skeleton would be remounted inside the list as soon as the rows arrive.
  const hasResponse = query.currentData !== undefined || query.isError;
  const headerWithFilters = (
    <>
      {header}
      {filters && <View style={styles.filters}>{filters}</View>}
    </>
  );

  return (
    <Screen
      header={headerWithFilters}
      footer={footer}
      isScrollable={!hasItems}
      onRefresh={refetchAll}
    >
      {hasItems ? (
        // The key resets the scroll position when the address or a filter changes.
        <PagedLog key={JSON.stringify(query.originalArgs)} {...logProps} />
      ) : (
        <>
          <StaleDataBanner query={query} />
          {hasResponse && banner}
          <QueryContent
            query={query}
            skeleton={<SkeletonList rowCount={5} hasTitle hasThumbnails={hasThumbnails} />}
          >
            {() => emptyState}
          </QueryContent>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
});
