import { EventEmitter } from 'node:events';
import type { Socket } from 'socket.io-client';
import { startServerInterval } from './server-interval';

function startInterval({ connected = true } = {}) {
  const events = new EventEmitter();
  const acknowledgements: (() => void)[] = [];
  const socket = {
    connected,
    on: events.on.bind(events),
    off: events.off.bind(events),
    emit: (_eventName: string, acknowledge: () => void) => acknowledgements.push(acknowledge),
  };
  const callback = jest.fn();
  const stopInterval = startServerInterval(socket as unknown as Socket, callback);
  return { events, callback, stopInterval, expireTimer: () => acknowledgements.shift()?.() };
}

it('calls back each time the server timer expires', () => {
  const { callback, expireTimer } = startInterval();

  expireTimer();
  expireTimer();

  expect(callback).toHaveBeenCalledTimes(2);
});

it('starts one timer when a disconnected socket connects', () => {
  const { events, callback, expireTimer } = startInterval({ connected: false });
  expireTimer();

  events.emit('connect');
  expireTimer();

  expect(callback).toHaveBeenCalledTimes(1);
});

it('ignores a timer that expires after the stop', () => {
  const { callback, stopInterval, expireTimer } = startInterval();

  stopInterval();
  expireTimer();

  expect(callback).not.toHaveBeenCalled();
});
