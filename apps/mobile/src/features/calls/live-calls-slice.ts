import type { Call } from '@kalitka/api-client';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type CallOutcome, getCallOutcome } from './call-outcome';

interface AcceptRequest {
  callId: string;
  status: 'pending' | 'failed';
}

interface LiveCallsState {
  /** In arrival order: calls that ring, are being talked on, or still display their outcome. */
  calls: Call[];
  /** By call id. An outcome is final, so a late or repeated update never rings again. */
  outcomes: Record<string, CallOutcome>;
  acceptRequest: AcceptRequest | null;
}

const initialState: LiveCallsState = { calls: [], outcomes: {}, acceptRequest: null };

function findCall(state: LiveCallsState, callId: string): Call | undefined {
  return state.calls.find(({ id }) => id === callId);
}

/** The call on the screen: the one being talked on, otherwise the oldest. */
function findCurrentCall({ calls, outcomes }: LiveCallsState): Call | undefined {
  return calls.find((call) => call.isAnsweredHere && !outcomes[call.id]) ?? calls[0];
}

export const liveCallsSlice = createSlice({
  name: 'liveCalls',
  initialState,
  reducers: {
    callUpdated(state, { payload: call }: PayloadAction<Call>) {
      const knownCall = findCall(state, call.id);
      const isStale = state.outcomes[call.id] || (knownCall?.isAnsweredHere && call.isRinging);
      if (isStale) return;

      const outcome = getCallOutcome(call);
      if (outcome) state.outcomes[call.id] = outcome;

      if (knownCall) {
        Object.assign(knownCall, call);
      } else if (!outcome || state.acceptRequest?.callId === call.id) {
        // A resident who answered too late on the lock screen is told why there is no call.
        state.calls.push(call);
      }
    },
    callEnded(state, { payload }: PayloadAction<{ callId: string; outcome: CallOutcome }>) {
      state.outcomes[payload.callId] ??= payload.outcome;
    },
    endedCallsDismissed(state) {
      state.calls = state.calls.filter(({ id }) => !state.outcomes[id]);
    },
    acceptRequestChanged(state, { payload }: PayloadAction<AcceptRequest | null>) {
      state.acceptRequest = payload;
    },
  },
  selectors: {
    selectLiveCall: findCall,
    selectCurrentCall: findCurrentCall,
    selectWaitingCall: (state) =>
      state.calls.find((call) => call !== findCurrentCall(state) && !state.outcomes[call.id]),
    selectCallOutcome: (state, callId: string) => state.outcomes[callId],
    selectAcceptStatus: ({ acceptRequest }, callId: string) =>
      acceptRequest?.callId === callId ? acceptRequest.status : undefined,
    selectIsCallInProgress: (state) => state.calls.length > 0,
  },
});

export const { acceptRequestChanged, callEnded, callUpdated, endedCallsDismissed } =
  liveCallsSlice.actions;

export const {
  selectAcceptStatus,
  selectCallOutcome,
  selectCurrentCall,
  selectIsCallInProgress,
  selectLiveCall,
  selectWaitingCall,
} = liveCallsSlice.selectors;
