import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

const RETRY_INTERVAL_MS = 3_000;

interface ConnectivityMonitorOptions {
  checkServerHealth(): Promise<boolean>;
  onChange(isOnline: boolean): void;
}

/** Reports the app as online while the phone has a network and the server answers. */
export function createConnectivityMonitor(options: ConnectivityMonitorOptions) {
  let isRunning = false;
  let isOnline = true;
  let hasNetwork = true;
  let isChecking = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(newValue: boolean) {
    if (newValue === isOnline) return;
    isOnline = newValue;
    options.onChange(isOnline);
  }

  async function checkConnection() {
    if (!isRunning || !hasNetwork || isChecking) return;
    clearTimeout(retryTimer);
    isChecking = true;
    const isServerReachable = await options.checkServerHealth();
    isChecking = false;
    if (!isRunning) return;

    setOnline(hasNetwork && isServerReachable);
    if (!isOnline && AppState.currentState !== 'background') {
      retryTimer = setTimeout(checkConnection, RETRY_INTERVAL_MS);
    }
  }

  /** Returns the function that stops monitoring. */
  function startMonitoring() {
    isRunning = true;
    // NetInfo's own reachability test calls a third-party host; the health check replaces it.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
      hasNetwork = isConnected !== false;
      if (hasNetwork) void checkConnection();
      else setOnline(false);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active' || isOnline) return;
      // On iOS, NetInfo reports no change that happened in the background.
      hasNetwork = true;
      void checkConnection();
    });

    return () => {
      isRunning = false;
      clearTimeout(retryTimer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }

  return { startMonitoring, checkConnection };
}
