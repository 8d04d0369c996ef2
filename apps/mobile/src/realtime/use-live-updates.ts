import { api } from '@kalitka/api-client';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { purgeCache, refetchAllQueries } from '@/store/cache-actions';
import { useAppDispatch } from '@/store/hooks';
import { endSession } from '@/store/session-actions';
import { useSocketEvent } from './use-socket-event';

/** Synchronises the cache and the session with the server. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();

  useSocketEvent('resource.changed', ({ resource }) =>
    dispatch(api.util.invalidateTags([resource])),
  );
  useSocketEvent('access.revoked', () => dispatch(purgeCache()));
  useSocketEvent('session.revoked', () => dispatch(endSession()));

  // The server does not replay events that a disconnected or suspended app has missed.
  useSocketEvent('connect', () => dispatch(refetchAllQueries()));
  useAppStateChange((appState) => {
    if (appState === 'active') dispatch(refetchAllQueries());
  });
}
