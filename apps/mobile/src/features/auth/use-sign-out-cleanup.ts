import { useEffect } from 'react';
import { useAdapters } from '@/platform/adapters';

/** Deletes the user's data that the system holds for the app: downloaded clips and notifications. */
export function useSignOutCleanup(isSignedIn: boolean): void {
  const { fileSharing, pushGateway } = useAdapters();

  useEffect(() => {
    if (isSignedIn) return;
    fileSharing.deleteDownloads();
    void pushGateway.dismissNotifications();
  }, [isSignedIn, fileSharing, pushGateway]);
}
