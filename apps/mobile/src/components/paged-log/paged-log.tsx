import {
  HeaderDivider,
  ListCardItem,
  PullToRefresh,
  SectionHeader,
  spacing,
  useListContentStyle,
  useScrollState,
} from '@kalitka/ui';
import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '@/i18n/use-date-format';
import type { PagedQueryResult } from '../queries/query-result';
import { StaleDataBanner } from '../queries/stale-data-banner';
import { buildLogRows, type LogRow } from './log-rows';
import { ShowEarlierButton } from './show-earlier-button';
import { useNextPageRequest } from './use-next-page-request';

export interface PagedLogProps<Item> {
  query: PagedQueryResult<Item>;
  /** Scrolls with the list, unlike `filters`. */
  banner?: ReactNode;
  getTimestamp(item: Item): string;
  /** Replaces the default heading of a day, such as `Today`. */
  formatDayTitle?(timestamp: string): string;
  renderItem(item: Item): ReactNode;
}

export function PagedLog<Item extends { id: string }>({
  query,
  banner,
  getTimestamp,
  formatDayTitle,
  renderItem,
}: PagedLogProps<Item>) {
  const { formatDay } = useDateFormat();
  const contentStyle = useListContentStyle();
  const { isScrolled, onScroll } = useScrollState();
  const requestNextPage = useNextPageRequest(query);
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

  return (
    <>
      {isScrolled && <HeaderDivider />}
      <FlashList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        // By default FlashList keeps the visible rows in place, which hides a new day above them.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xxxl }}
        onScroll={onScroll}
        onEndReached={requestNextPage}
        onEndReachedThreshold={1}
        contentContainerStyle={contentStyle}
        refreshControl={<PullToRefresh onRefresh={() => query.refetch()} />}
        ListHeaderComponent={
          <>
            <StaleDataBanner query={query} style={styles.banner} />
            {banner}
          </>
        }
        ListFooterComponent={<ShowEarlierButton query={query} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
  day: { paddingBottom: spacing.md },
  laterDay: { paddingTop: spacing.lg },
});
