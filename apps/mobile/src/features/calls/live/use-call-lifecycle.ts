import type { Call } from '@kalitka/api-client';
import { useEffect, useMemo } from 'react';
import { useIsInBackground } from '@/hooks/use-is-in-background';
import { useAdapters } from '@/platform/adapters';
import { startServerInterval } from '@/realtime/server-interval';
import { useSocketConnection } from '@/realtime/socket-provider';
import { useAppDispatch } from '@/store/hooks';
import type { CallCoordinator } from '../call-coordinator';
import type { CallOutcome } from '../call-outcome';
import { endedCallsDismissed } from '../live-calls-slice';

/** How long the push has to start the system ringtone before the app starts it. */
const PUSH_TIMEOUT_MS = 1_500;
/** Longer than the server's 60 s, so it applies only to a phone that has lost its connection. */
const RING_TIMEOUT_MS = 65_000;
const HEARTBEAT_INTERVAL_MS = 5_000;
const OUTCOME_DISPLAY_MS = 2_000;

export type CallPhase = 'ringing' | 'talking' | 'ended';

function getCallPhase(call: Call, outcome: CallOutcome | undefined): CallPhase {
  if (outcome) return 'ended';
  return call.isAnsweredHere ? 'talking' : 'ringing';
}

/**
 * Returns the function that cancels the timer. A `delayMs` of 0 uses no timer, because Android runs
 * none in the background.
 */
function runAfterDelay(callback: () => void, delayMs: number): (() => void) | undefined {
  if (delayMs === 0) {
    callback();
    return;
  }
  const timer = setTimeout(callback, delayMs);
  return () => clearTimeout(timer);
}

/** Runs the timers and system reports of the displayed call's phase, and returns that phase. */
export function useCallLifecycle(
  call: Call,
  outcome: CallOutcome | undefined,
  coordinator: CallCoordinator,
): CallPhase {
  const dispatch = useAppDispatch();
  const isInBackground = useIsInBackground();
  const { socket } = useSocketConnection();
  const { nativeCallUi } = useAdapters();

  const phase = getCallPhase(call, outcome);
  const callId = call.id;
  const displayName = `${call.doorName} · ${call.addressLabel}`;
  const nativeCall = useMemo(() => ({ callId, displayName }), [callId, displayName]);

  useEffect(() => {
    if (phase !== 'ringing') return;
    const delayMs = isInBackground ? 0 : PUSH_TIMEOUT_MS;
    return runAfterDelay(() => nativeCallUi.reportRinging(nativeCall), delayMs);
  }, [phase, isInBackground, nativeCall, nativeCallUi]);

  useEffect(() => {
    if (phase !== 'ringing') return;
    return runAfterDelay(() => coordinator.finishCall(callId, 'missed'), RING_TIMEOUT_MS);
  }, [phase, callId, coordinator]);

  useEffect(() => {
    if (phase !== 'talking') return;
    void nativeCallUi.reportAccepted(nativeCall);

    const sendHeartbeat = () => coordinator.sendHeartbeat(callId);
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    const stopServerInterval = startServerInterval(socket, sendHeartbeat);
    return () => {
      clearInterval(timer);
      stopServerInterval();
    };
  }, [phase, callId, nativeCall, nativeCallUi, coordinator, socket]);

  useEffect(() => {
    if (!outcome) return;
    const delayMs = isInBackground || outcome === 'declined' ? 0 : OUTCOME_DISPLAY_MS;
    return runAfterDelay(() => dispatch(endedCallsDismissed()), delayMs);
  }, [outcome, isInBackground, dispatch]);

  return phase;
}
