import { useEffect, useState } from 'react';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useAdapters } from '@/platform/adapters';
import { useSocketConnection } from '@/realtime/socket-provider';
import { useSocketEvent } from '@/realtime/use-socket-event';
import { useAppStore } from '@/store/hooks';
import { type CallCoordinator, createCallCoordinator } from './call-coordinator';

/** Creates the signed-in session's coordinator and connects every source of call events to it. */
export function useCallCoordinator(): CallCoordinator {
  const store = useAppStore();
  const { nativeCallUi, pushGateway } = useAdapters();
  const { reconnect: reconnectSocket } = useSocketConnection();
  const [coordinator] = useState(() => createCallCoordinator(store, nativeCallUi));

  useSocketEvent('call.updated', coordinator.applyCall);
  useSocketEvent('connect', coordinator.synchronizeCalls);
  useSocketEvent('access.revoked', coordinator.synchronizeCalls);
  useAppStateChange((appState) => {
    if (appState === 'active') void coordinator.synchronizeCalls();
  });

  useEffect(() => {
    // A push can be late, so the server's current state decides whether the call rings.
    const unsubscribeFromPushes = pushGateway.onCall(({ callId }) => {
      void coordinator.refreshCall(callId);
    });
    const unsubscribeFromActions = nativeCallUi.onAction(({ type, callId }) => {
      // Socket.IO reconnects on a timer, which Android does not run in the background. There the
      // heartbeats of an answered call depend on the socket.
      reconnectSocket();
      if (type === 'answer') void coordinator.acceptCall(callId);
      if (type === 'hangUp') void coordinator.hangUpCall(callId);
    });
    return () => {
      unsubscribeFromPushes();
      unsubscribeFromActions();
      coordinator.finishAllCalls();
    };
  }, [coordinator, nativeCallUi, pushGateway, reconnectSocket]);

  return coordinator;
}
