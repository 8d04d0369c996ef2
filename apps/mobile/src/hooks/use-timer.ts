import { useState } from 'react';
import { useCountdown } from './use-countdown';

/** A restartable countdown. Returns the seconds left and the function that starts it. */
export function useTimer(initialDeadlineMs: number | null = null) {
  const [deadlineMs, setDeadlineMs] = useState(initialDeadlineMs);
  const startTimer = (durationSeconds: number) =>
    setDeadlineMs(Date.now() + durationSeconds * 1000);
  return [useCountdown(deadlineMs), startTimer] as const;
}
