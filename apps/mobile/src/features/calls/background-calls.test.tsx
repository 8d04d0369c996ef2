import { apiStub, buildCall, buildMissedCall } from '@test/api-stub';
import { setAppState } from '@test/app-state';
import { renderIdleApp } from '@test/call-screen';
import { act, screen } from '@testing-library/react-native';
import { Socket } from 'socket.io-client';
import { callUpdated } from './live-calls-slice';

// Android runs no timer in the background, so each result is asserted synchronously.

const entranceCall = buildCall();
const gateCall = buildCall({ id: 'call-2', doorName: 'Yard gate' });

async function renderBackgroundApp() {
  const app = await renderIdleApp();
  setAppState('background');
  return app;
}

it('starts the system ringtone without waiting for the push', async () => {
  const { adapters, store } = await renderBackgroundApp();

  act(() => void store.dispatch(callUpdated(entranceCall)));

  expect(adapters.nativeCallUi.callStates[entranceCall.id]).toBe('ringing');
});

it('rings for a waiting call as soon as the first one ends', async () => {
  const { adapters, store } = await renderBackgroundApp();
  act(() => void store.dispatch(callUpdated(entranceCall)));
  act(() => void store.dispatch(callUpdated(gateCall)));

  act(() => void store.dispatch(callUpdated(buildMissedCall())));

  expect(adapters.nativeCallUi.callStates[gateCall.id]).toBe('ringing');
});

it('reconnects a closed socket when a call is answered', async () => {
  const { adapters } = await renderBackgroundApp();
  apiStub.setReachable(false);
  await screen.findAllByText('No internet');
  const connectSocket = jest.spyOn(Socket.prototype, 'connect');

  act(() => adapters.nativeCallUi.emitAction({ type: 'answer', callId: entranceCall.id }));

  expect(connectSocket).toHaveBeenCalled();
});
