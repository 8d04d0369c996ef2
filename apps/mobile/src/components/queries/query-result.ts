import { type Page, toApiError } from '@kalitka/api-client';

/** The part of an RTK Query hook's result that the shared components read. */
export interface QueryResult<Data = unknown> {
  currentData?: Data;
  error?: unknown;
  fulfilledTimeStamp?: number;
  isError: boolean;
  isUninitialized: boolean;
  refetch(): unknown;
}

export interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  originalArgs?: unknown;
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage(): unknown;
}

/** RTK Query keeps `error` during a refetch, so a refusal stands until a request succeeds. */
export function isAccessDenied({ error }: QueryResult): boolean {
  const { status } = toApiError(error);
  return status === 403 || status === 404;
}

/** Returns the cached data, unless the server has since said that the user cannot see it. */
export function getVisibleData<Data>(query: QueryResult<Data>) {
  return isAccessDenied(query) ? undefined : query.currentData;
}
