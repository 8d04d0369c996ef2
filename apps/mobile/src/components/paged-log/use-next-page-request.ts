import { useEffect, useState } from 'react';
import { useIsOnline } from '@/connectivity/use-is-online';
import type { PagedQueryResult } from '../queries/query-result';

/**
 * Returns a function that loads the next page as soon as the query is idle and the app is online.
 * A list reports its end only once, so a request made during a refetch must not be dropped.
 */
export function useNextPageRequest(query: PagedQueryResult<unknown>) {
  const { hasNextPage, isFetching, fetchNextPage } = query;
  const isOnline = useIsOnline();
  const [isRequested, setIsRequested] = useState(false);

  useEffect(() => {
    if (!isRequested || isFetching || !isOnline) return;
    setIsRequested(false);
    if (hasNextPage) fetchNextPage();
  }, [isRequested, isFetching, isOnline, hasNextPage, fetchNextPage]);

  return () => setIsRequested(true);
}
