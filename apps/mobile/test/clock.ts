import { act } from '@testing-library/react-native';

// With fake timers detected, `waitFor` fast-forwards them and expires requests that are in flight.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

/**
 * Installs a fake clock that ticks by itself, and discards the timers of the previous one. A busy
 * event loop delays its ticks, so CPU load cannot expire the app's timers early. Jest discards the
 * last clock with the test file, including RTK Query's 500 ms timer, which has no cancel API.
 */
export function startClock(): void {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['clearImmediate', 'nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

/** Runs the timers that are due within `durationMs`, including those of the API stub. */
export function advanceClock(durationMs: number): void {
  act(() => jest.advanceTimersByTime(durationMs));
}
