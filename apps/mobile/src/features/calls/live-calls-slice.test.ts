import type { UnknownAction } from '@reduxjs/toolkit';
import { buildAnsweredCall, buildCall, buildMissedCall } from '@test/api-stub';
import {
  callEnded,
  callUpdated,
  endedCallsDismissed,
  liveCallsSlice,
  selectCallOutcome,
  selectCurrentCall,
  selectWaitingCall,
} from './live-calls-slice';

const firstCall = buildCall();
const secondCall = buildCall({ id: 'call-2' });

function reduceActions(...actions: UnknownAction[]) {
  return { liveCalls: actions.reduce(liveCallsSlice.reducer, liveCallsSlice.getInitialState()) };
}

it('keeps one call when the push and the socket both announce it', () => {
  const state = reduceActions(callUpdated(firstCall), callUpdated(firstCall));

  expect(selectWaitingCall(state)).toBeUndefined();
});

it('does not ring when the end arrives before the start', () => {
  const state = reduceActions(callUpdated(buildMissedCall()), callUpdated(firstCall));

  expect(selectCurrentCall(state)).toBeUndefined();
});

it('does not ring again after a decline', () => {
  const state = reduceActions(
    callUpdated(firstCall),
    callEnded({ callId: firstCall.id, outcome: 'declined' }),
    endedCallsDismissed(),
    callUpdated(firstCall),
  );

  expect(selectCurrentCall(state)).toBeUndefined();
});

it('keeps talking when a late ringing event arrives', () => {
  const state = reduceActions(callUpdated(buildAnsweredCall()), callUpdated(firstCall));

  expect(selectCurrentCall(state)?.isAnsweredHere).toBe(true);
});

it('keeps the first outcome of a call', () => {
  const state = reduceActions(
    callEnded({ callId: firstCall.id, outcome: 'declined' }),
    callUpdated(buildMissedCall()),
  );

  expect(selectCallOutcome(state, firstCall.id)).toBe('declined');
});

it('shows a waiting call that was answered in the system interface', () => {
  const state = reduceActions(
    callUpdated(firstCall),
    callUpdated(secondCall),
    callUpdated(buildAnsweredCall({ id: secondCall.id })),
  );

  expect(selectCurrentCall(state)?.id).toBe(secondCall.id);
  expect(selectWaitingCall(state)?.id).toBe(firstCall.id);
});
