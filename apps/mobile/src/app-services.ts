import { createHttpClient, type TokenStorage } from '@kalitka/api-client';
import { createContext } from 'react';
import { persistStore } from 'redux-persist';
import { createConnectivityMonitor } from '@/connectivity/connectivity-monitor';
import { connectivityChanged } from '@/connectivity/connectivity-slice';
import { useRequiredContext } from '@/hooks/use-required-context';
import { refetchAllQueries } from '@/store/cache-actions';
import { endSession } from '@/store/session-actions';
import { createAppStore } from '@/store/store';

/** Creates and connects the objects that live as long as the app. */
export function createAppServices(apiBaseUrl: string, tokenStorage: TokenStorage) {
  const httpClient = createHttpClient({
    baseUrl: apiBaseUrl,
    tokenStorage,
    onSessionEnded: () => void store.dispatch(endSession()),
    onConnectionFailure: () => void connectivityMonitor.checkConnection(),
  });
  const store = createAppStore({ httpClient });
  const connectivityMonitor = createConnectivityMonitor({
    checkServerHealth: httpClient.checkServerHealth,
    onChange(isOnline) {
      store.dispatch(connectivityChanged(isOnline));
      if (isOnline) store.dispatch(refetchAllQueries());
    },
  });

  return { httpClient, store, persistor: persistStore(store), connectivityMonitor };
}

export const AppServicesContext = createContext<ReturnType<typeof createAppServices> | null>(null);

export function useAppServices() {
  return useRequiredContext(AppServicesContext, 'AppServicesContext');
}
