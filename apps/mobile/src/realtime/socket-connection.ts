import type { HttpClient } from '@kalitka/api-client';
import { io } from 'socket.io-client';

const REFUSAL_RETRY_DELAY_MS = 5_000;

/**
 * Creates the session's socket. Socket.IO reconnects by itself after a transport failure, but not
 * after the server refuses an expired token or closes the connection; those cases are handled here.
 */
export function createSocketConnection({ baseUrl, tokenManager }: HttpClient) {
  let isOpen = false;
  let sentToken: string | undefined;
  let refusalCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const socket = io(baseUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    async auth(sendCredentials) {
      // With a locked keychain no token is sent, and the refusal schedules the next attempt.
      sentToken = await tokenManager.getAccessToken().catch(() => undefined);
      sendCredentials({ token: sentToken });
    },
  });

  async function handleRefusal() {
    if (!isOpen || socket.active) return;
    // A failed refresh is repeated after the next refusal.
    await tokenManager.refreshAccessToken(sentToken).catch(() => null);
    if (!isOpen) return;
    retryTimer = setTimeout(reconnect, refusalCount === 0 ? 0 : REFUSAL_RETRY_DELAY_MS);
    refusalCount += 1;
  }

  /** Connects now, without waiting for the reconnection back-off. */
  function reconnect() {
    clearTimeout(retryTimer);
    if (isOpen && !socket.connected) socket.disconnect().connect();
  }

  function open() {
    isOpen = true;
    socket.connect();
  }

  function close() {
    isOpen = false;
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  socket.on('connect', () => {
    refusalCount = 0;
  });
  socket.on('connect_error', handleRefusal);
  socket.on('disconnect', handleRefusal);

  return { socket, open, close, reconnect };
}
