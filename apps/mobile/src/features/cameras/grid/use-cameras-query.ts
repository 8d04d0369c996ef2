import { useListCamerasQuery } from '@kalitka/api-client';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useIsScreenVisible } from '@/hooks/use-is-screen-visible';

const SNAPSHOT_REFRESH_INTERVAL_MS = 20_000;

/** Lists an address's cameras. Each poll also refreshes their tiles: see `CameraTile`. */
export function useCamerasQuery(addressId: string) {
  const isOnline = useIsOnline();
  const isScreenVisible = useIsScreenVisible();
  return useListCamerasQuery(
    { addressId },
    { pollingInterval: isOnline && isScreenVisible ? SNAPSHOT_REFRESH_INTERVAL_MS : 0 },
  );
}
