import { useCallPagesInfiniteQuery } from '@kalitka/api-client';
import { skipToken } from '@reduxjs/toolkit/query';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useActiveAddress } from '@/features/addresses/use-active-address';

/** Enough to fill the first screen of the list. */
const PREFETCHED_SNAPSHOT_COUNT = 10;

/** Keeps the offline copy of the call history current, even if its tab is never opened. */
export function CallHistoryPrefetch() {
  const address = useActiveAddress();
  const query = useCallPagesInfiniteQuery(address ? { addressId: address.id } : skipToken);
  const calls = query.currentData?.pages[0]?.items;

  useEffect(() => {
    for (const { snapshotUrl } of calls?.slice(0, PREFETCHED_SNAPSHOT_COUNT) ?? []) {
      if (snapshotUrl) void Image.prefetch(snapshotUrl, 'disk');
    }
  }, [calls]);

  return null;
}
