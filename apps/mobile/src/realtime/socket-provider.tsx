import { createContext, type PropsWithChildren, useEffect, useState } from 'react';
import { useAppServices } from '@/app-services';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useRequiredContext } from '@/hooks/use-required-context';
import { createSocketConnection } from './socket-connection';

const SocketContext = createContext<ReturnType<typeof createSocketConnection> | null>(null);

/** Keeps the socket connected while mounted, also in the background, where a call may be ringing. */
export function SocketProvider({ children }: PropsWithChildren) {
  const { httpClient, connectivityMonitor } = useAppServices();
  const [connection] = useState(() => createSocketConnection(httpClient));
  const isOnline = useIsOnline();

  useEffect(() => {
    connection.socket.on('disconnect', connectivityMonitor.checkConnection);
    connection.open();
    return () => {
      connection.socket.off('disconnect', connectivityMonitor.checkConnection);
      connection.close();
    };
  }, [connection, connectivityMonitor]);

  useEffect(() => {
    // The cleanup runs when the offline period ends.
    if (!isOnline) return connection.reconnect;
  }, [connection, isOnline]);

  useAppStateChange((appState) => {
    if (appState === 'active') connection.reconnect();
  });

  return <SocketContext value={connection}>{children}</SocketContext>;
}

export function useSocketConnection() {
  return useRequiredContext(SocketContext, 'SocketContext');
}
