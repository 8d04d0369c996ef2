import { type ApiState, api } from '@kalitka/api-client';
import type { Middleware } from '@reduxjs/toolkit';

export const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// Android cannot read an AsyncStorage value over 2 MB, and a Cyrillic character takes two bytes.
export const MAX_CACHE_CHARACTER_COUNT = 750_000;

/** The results of these endpoints are valid only at the time of the request. */
const VOLATILE_ENDPOINT_NAMES = new Set<string | undefined>([
  'getDeviceTokenStatus',
  'getRecordings',
  'listActiveCalls',
  'listEventMarkers',
]);

function isPagedData(data: unknown): data is { pages: unknown[]; pageParams: unknown[] } {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function keepFirstPage(data: unknown) {
  if (!isPagedData(data)) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * Returns the part of the RTK Query state to store: the last successful result of each query,
 * newest first, up to MAX_CACHE_CHARACTER_COUNT.
 */
export function buildCacheSnapshot({ queries, provided }: Pick<ApiState, 'queries' | 'provided'>) {
  const entries = Object.entries(queries).sort(
    ([, first], [, second]) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0),
  );
  const storedQueries: Record<string, unknown> = {};
  let characterCount = 0;

  for (const [cacheKey, entry] of entries) {
    if (!entry?.fulfilledTimeStamp || VOLATILE_ENDPOINT_NAMES.has(entry.endpointName)) continue;
    // A query that is refetching, or whose refetch failed, still holds its last result.
    const stored = {
      ...entry,
      status: 'fulfilled',
      error: undefined,
      data: keepFirstPage(entry.data),
    };
    characterCount += JSON.stringify(stored).length;
    const isExpired = Date.now() - entry.fulfilledTimeStamp > MAX_CACHE_AGE_MS;
    if (isExpired || characterCount > MAX_CACHE_CHARACTER_COUNT) break;
    storedQueries[cacheKey] = stored;
  }

  const storedTags = Object.entries(provided.keys).filter(
    ([cacheKey]) => cacheKey in storedQueries,
  );
  return {
    queries: storedQueries,
    mutations: {},
    provided: { tags: {}, keys: Object.fromEntries(storedTags) },
  };
}

/**
 * RTK Query deletes an invalidated result that no screen is showing. That result is the offline
 * copy of its screen, so this middleware keeps it; the screen refetches it on mount.
 */
export const retainCachedResults: Middleware = () => (next) => (action) =>
  api.internalActions.removeQueryResult.match(action) ? action : next(action);
