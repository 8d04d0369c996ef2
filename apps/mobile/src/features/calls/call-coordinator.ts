import { api, type Call, toApiError } from '@kalitka/api-client';
import type { NativeCallEndReason, NativeCallUi } from '@/platform/native-call-ui';
import type { AppStore } from '@/store/store';
import type { CallOutcome } from './call-outcome';
import {
  acceptRequestChanged,
  callEnded,
  callUpdated,
  endedCallsDismissed,
  selectCallOutcome,
  selectLiveCall,
} from './live-calls-slice';

const NATIVE_END_REASONS: Record<CallOutcome, NativeCallEndReason> = {
  opened: 'answeredElsewhere',
  openedElsewhere: 'answeredElsewhere',
  answeredByMember: 'answeredElsewhere',
  answeredOnOtherDevice: 'answeredElsewhere',
  answeredOnHandset: 'answeredElsewhere',
  declined: 'remoteEnded',
  missed: 'unanswered',
  ended: 'remoteEnded',
  connectionLost: 'failed',
  talkLimit: 'remoteEnded',
};

const UNCACHED_QUERY_OPTIONS = { subscribe: false, forceRefetch: true };

export type CallCoordinator = ReturnType<typeof createCallCoordinator>;

/**
 * Synchronises the store, the server and the system's call interface. Socket events, pushes
 * and button presses all pass through it, and each of its functions is idempotent.
 */
export function createCallCoordinator({ dispatch, getState }: AppStore, callUi: NativeCallUi) {
  /** Includes pushed calls that ring in the system's interface and could not be fetched yet. */
  const unfinishedCallIds = new Set<string>();

  function finishCall(callId: string, outcome: CallOutcome): void {
    unfinishedCallIds.delete(callId);
    dispatch(callEnded({ callId, outcome }));
    void callUi.reportEnded(callId, NATIVE_END_REASONS[outcome]);
  }

  function applyCall(call: Call): void {
    unfinishedCallIds.add(call.id);
    dispatch(callUpdated(call));
    const outcome = selectCallOutcome(getState(), call.id);
    if (outcome) finishCall(call.id, outcome);
  }

  async function refreshCall(callId: string): Promise<void> {
    unfinishedCallIds.add(callId);
    const result = await dispatch(
      api.endpoints.getCall.initiate({ callId }, UNCACHED_QUERY_OPTIONS),
    );
    if (result.isSuccess) {
      applyCall(result.data);
    } else if (toApiError(result.error).status === 404) {
      finishCall(callId, 'ended');
    }
  }

  /** Fetches the state changes that occurred while the app was suspended or disconnected. */
  async function synchronizeCalls(): Promise<void> {
    const result = await dispatch(
      api.endpoints.listActiveCalls.initiate(undefined, UNCACHED_QUERY_OPTIONS),
    );
    if (!result.isSuccess) return;

    const activeCalls = result.data.items;
    for (const call of activeCalls) applyCall(call);
    for (const callId of unfinishedCallIds) {
      if (!activeCalls.some(({ id }) => id === callId)) void refreshCall(callId);
    }
  }

  /** Resends once: a woken app can hold a dead connection, and the lock screen has no Retry. */
  async function sendAcceptRequest(callId: string) {
    const request = api.endpoints.acceptCall.initiate({ callId });
    const result = await dispatch(request);
    return toApiError(result.error).code === 'network_error' ? dispatch(request) : result;
  }

  async function acceptCall(callId: string): Promise<void> {
    dispatch(acceptRequestChanged({ callId, status: 'pending' }));
    const { data: call, error } = await sendAcceptRequest(callId);

    if (call) {
      applyCall(call);
      dispatch(acceptRequestChanged(null));
      const hasHungUpMeanwhile = selectCallOutcome(getState(), callId) !== undefined;
      if (hasHungUpMeanwhile) await dispatch(api.endpoints.endCall.initiate({ callId }));
      return;
    }

    // The call tells who answered, and whether a request whose reply was lost has succeeded.
    await refreshCall(callId);
    if (toApiError(error).code === 'call_already_answered') finishCall(callId, 'answeredByMember');
    dispatch(acceptRequestChanged({ callId, status: 'failed' }));
  }

  /** Ends the call on this phone at once. If the request is lost, the server's timeouts end it. */
  async function hangUpCall(callId: string): Promise<void> {
    if (selectLiveCall(getState(), callId)?.isAnsweredHere) {
      finishCall(callId, 'ended');
      await dispatch(api.endpoints.endCall.initiate({ callId }));
    } else {
      finishCall(callId, 'declined');
      await dispatch(api.endpoints.declineCall.initiate({ callId }));
    }
  }

  async function sendHeartbeat(callId: string): Promise<void> {
    const { data: call } = await dispatch(api.endpoints.sendCallHeartbeat.initiate({ callId }));
    if (call) applyCall(call);
  }

  function finishAllCalls(): void {
    for (const callId of unfinishedCallIds) finishCall(callId, 'ended');
    dispatch(endedCallsDismissed());
  }

  return {
    acceptCall,
    applyCall,
    finishAllCalls,
    finishCall,
    hangUpCall,
    refreshCall,
    sendHeartbeat,
    synchronizeCalls,
  };
}
