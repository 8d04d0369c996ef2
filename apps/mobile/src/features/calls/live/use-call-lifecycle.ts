import type { Call } from '@kalitka/api-client';
import { useEffect, useMemo } from 'react';
import { useAdapters } from '@/platform/adapters';
import { useSocket } from '@/realtime/socket-provider';
import { useAppDispatch } from '@/store/hooks';
import type { CallCoordinator } from '../call-coordinator';
import type { CallOutcome } from '../call-outcome';
import { endedCallsDismissed } from '../live-calls-slice';

/** How long the push has to start the system ringtone before the app starts it. */
const PUSH_TIMEOUT_MS = 1500;
/** Longer than the server's 60 s, so it applies only to a phone that has lost its connection. */
const RING_TIMEOUT_MS = 65_000;
const HEARTBEAT_INTERVAL_MS = 5000;
const OUTCOME_DISPLAY_MS = 2000;

export type CallPhase = 'ringing' | 'talking' | 'ended';

function getCallPhase(call: Call, outcome: CallOutcome | undefined): CallPhase {
  if (outcome) return 'ended';
  return call.isAnsweredHere ? 'talking' : 'ringing';
}

/** Runs the timers and system reports of the displayed call's phase, and returns that phase. */
export function useCallLifecycle(
  call: Call,
  outcome: CallOutcome | undefined,
  coordinator: CallCoordinator,
): CallPhase {
  const dispatch = useAppDispatch();
  const socket = useSocket();
  const { nativeCallUi } = useAdapters();

  const phase = getCallPhase(call, outcome);
  const callId = call.id;
  const displayName = `${call.doorName} · ${call.addressLabel}`;
  const nativeCall = useMemo(() => ({ callId, displayName }), [callId, displayName]);

  useEffect(() => {
    if (phase !== 'ringing') return undefined;
    const pushTimer = setTimeout(() => nativeCallUi.reportRinging(nativeCall), PUSH_TIMEOUT_MS);
    const ringTimer = setTimeout(() => coordinator.finishCall(callId, 'missed'), RING_TIMEOUT_MS);
    return () => {
      clearTimeout(pushTimer);
      clearTimeout(ringTimer);
    };
  }, [phase, callId, nativeCall, nativeCallUi, coordinator]);

  useEffect(() => {
    if (phase !== 'talking') return undefined;
    void nativeCallUi.reportAccepted(nativeCall);

    const sendHeartbeat = () => coordinator.sendHeartbeat(callId);
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    // Android suspends JavaScript timers in the background, but still delivers socket pings.
    socket.io.on('ping', sendHeartbeat);
    return () => {
      clearInterval(timer);
      socket.io.off('ping', sendHeartbeat);
    };
  }, [phase, callId, nativeCall, nativeCallUi, coordinator, socket]);

  useEffect(() => {
    if (!outcome) return undefined;
    const delayMs = outcome === 'declined' ? 0 : OUTCOME_DISPLAY_MS;
    const timer = setTimeout(() => dispatch(endedCallsDismissed()), delayMs);
    return () => clearTimeout(timer);
  }, [outcome, dispatch]);

  return phase;
}
