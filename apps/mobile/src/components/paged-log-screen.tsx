import type { Page } from '@kalitka/api-client';
import {
  Button,
  ListCardItem,
  PullToRefresh,
  SCREEN_MARGIN,
  Screen,
  SectionHeader,
  SkeletonList,
  spacing,
  useListContentStyle,
} from '@kalitka/ui';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useDateFormat } from '@/i18n/use-date-format';
import { buildLogRows, type LogRow } from './log-rows';
import { getVisibleData, QueryContent, type QueryResult } from './query-content';
import { StaleDataBanner } from './stale-data-banner';
import { useRefresh } from './use-refresh';

interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

interface PagedLogProps<Item> {
  query: PagedQueryResult<Item>;
  /** Scrolls with the list, unlike `filters`. */
  banner?: ReactNode;
  getTimestamp(item: Item): string;
  /** Replaces the default heading of a day, such as `Today`. */
  formatDayTitle?(timestamp: string): string;
  renderItem(item: Item): ReactNode;
}

interface PagedLogScreenProps<Item> extends PagedLogProps<Item> {
  header: ReactNode;
  filters?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
}

/** A newest-first log, grouped by day, that loads older pages as the user scrolls. */
export function PagedLogScreen<Item extends { id: string }>({
  header,
  filters,
  footer,
  emptyState,
  skeleton = <SkeletonList rowCount={5} hasThumbnails />,
  ...logProps
}: PagedLogScreenProps<Item>) {
  const { query, banner } = logProps;
  const refresh = useRefresh();
  const hasItems = getVisibleData(query)?.pages.some((page) => page.items.length > 0) ?? false;
  const headerWithFilters = (
    <>
      {header}
      {filters && <View style={styles.filters}>{filters}</View>}
    </>
  );

  return (
    <Screen header={headerWithFilters} footer={footer} isScrollable={!hasItems} onRefresh={refresh}>
      {hasItems ? (
        // The key resets the scroll position when the address or a filter changes.
        <PagedLog key={JSON.stringify(query.originalArgs)} {...logProps} />
      ) : (
        <>
          <StaleDataBanner query={query} />
          {banner}
          <QueryContent query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryContent>
        </>
      )}
    </Screen>
  );
}

function PagedLog<Item extends { id: string }>({
  query,
  banner,
  getTimestamp,
  formatDayTitle,
  renderItem,
}: PagedLogProps<Item>) {
  const { formatDay } = useDateFormat();
  const contentStyle = useListContentStyle();
  const isOnline = useIsOnline();
  const pages = query.currentData?.pages;
  const rows = useMemo(
    () => buildLogRows(pages?.flatMap((page) => page.items) ?? [], getTimestamp),
    [pages, getTimestamp],
  );

  function renderRow({ item: row, index }: { item: LogRow<Item>; index: number }) {
    if (row.type === 'day') {
      return (
        <SectionHeader
          title={formatDayTitle?.(row.timestamp) ?? formatDay(row.timestamp)}
          style={[styles.day, index > 0 && styles.laterDay]}
        />
      );
    }
    return (
      <ListCardItem isFirst={row.isFirst} isLast={row.isLast}>
        {renderItem(row.item)}
      </ListCardItem>
    );
  }

  function loadNextPage() {
    if (isOnline && query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      // By default FlashList keeps the visible rows in place, which hides a new day above them.
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxxl }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={contentStyle}
      refreshControl={<PullToRefresh onRefresh={() => query.refetch()} />}
      ListHeaderComponent={
        <>
          <StaleDataBanner query={query} style={styles.banner} />
          {banner}
        </>
      }
      ListFooterComponent={<LogFooter query={query} />}
    />
  );
}

/** The button covers an end reached during a refetch or while offline, when no page was requested. */
export function LogFooter({ query }: { query: PagedQueryResult<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.hasNextPage || !isOnline) return null;

  return (
    <Button
      variant="ghost"
      label={t('actions.showEarlier')}
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
      style={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing.sm },
  banner: { marginBottom: spacing.lg },
  day: { paddingBottom: spacing.md },
  laterDay: { paddingTop: spacing.lg },
  footer: { marginTop: spacing.sm },
});
