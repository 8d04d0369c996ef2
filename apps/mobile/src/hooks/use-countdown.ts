import { useEffect, useReducer } from 'react';

/** Returns the whole seconds left until `deadlineMs`; 0 when it is `null` or in the past. */
export function useCountdown(deadlineMs: number | null) {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  // Reading the clock keeps the value right after the app was suspended in the background.
  const remainingSeconds = Math.max(0, Math.ceil(((deadlineMs ?? 0) - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(rerender, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);

  return remainingSeconds;
}
