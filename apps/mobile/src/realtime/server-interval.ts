import type { Socket } from 'socket.io-client';

/**
 * Calls `callback` every 8 s while `socket` is connected, and returns the function that stops it.
 * The server keeps the time, because Android suspends JavaScript timers in the background but still
 * delivers socket messages.
 */
export function startServerInterval(socket: Socket, callback: () => void): () => void {
  let isStopped = false;

  function startTimer() {
    socket.emit('timer.start', () => {
      if (isStopped) return;
      callback();
      startTimer();
    });
  }

  // A disconnection discards the pending acknowledgement.
  socket.on('connect', startTimer);
  if (socket.connected) startTimer();

  return () => {
    isStopped = true;
    socket.off('connect', startTimer);
  };
}
