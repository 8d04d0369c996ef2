import { useEffect, useRef } from 'react';
import { purgeCache } from './cache-actions';
import { useAppDispatch } from './hooks';

/** Purges the cache when one of `items` is gone and the app has missed `access.revoked`. */
export function usePurgeOnLostAccess(items: { id: string }[] | undefined) {
  const dispatch = useAppDispatch();
  const previousItems = useRef(items);

  useEffect(() => {
    const currentIds = items?.map(({ id }) => id);
    const isAccessLost =
      currentIds && previousItems.current?.some(({ id }) => !currentIds.includes(id));
    previousItems.current = items;
    if (isAccessLost) void dispatch(purgeCache());
  }, [items, dispatch]);
}
