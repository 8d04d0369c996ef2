import { useEffect, useEffectEvent } from 'react';
import type { ServerEvents } from './server-events';
import { useSocketConnection } from './socket-provider';

interface SocketEvents extends ServerEvents {
  connect: undefined;
}

export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  onEvent: (payload: SocketEvents[Name]) => void,
) {
  const { socket } = useSocketConnection();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload: SocketEvents[Name]) => handleEvent(payload);
    socket.on<string>(eventName, listener);
    return () => {
      socket.off<string>(eventName, listener);
    };
  }, [socket, eventName]);
}
