import {
  apiStub,
  buildAnsweredCall,
  buildCall,
  buildCallAnsweredByMember,
  buildError,
  buildMissedCall,
} from '@test/api-stub';
import { setAppState } from '@test/app-state';
import {
  pressCallButton,
  renderAcceptedCall,
  renderIdleApp,
  renderRingingCall,
  storeCall,
} from '@test/call-screen';
import { advanceClock } from '@test/clock';
import { createFakeAdapters, renderApp } from '@test/render-app';
import { waitForRequests } from '@test/requests';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

const { id: callId } = buildCall();

function startAppByAnswering() {
  const { nativeCallUi } = createFakeAdapters();
  nativeCallUi.emitAction({ type: 'answer', callId });
  return renderApp({ adapters: { nativeCallUi } });
}

describe('pushes', () => {
  it('opens the call screen for a call that only a push announced', async () => {
    const { adapters } = await renderIdleApp();
    storeCall(buildCall());

    act(() => adapters.pushGateway.emitCall({ type: 'incoming_call', callId }));

    expect(await screen.findByText('Incoming call')).toBeOnTheScreen();
  });

  it('stops the system ringtone when a push arrives after the call has ended', async () => {
    const { adapters } = await renderIdleApp();
    storeCall(buildMissedCall());

    act(() => adapters.pushGateway.emitCall({ type: 'incoming_call', callId }));

    await waitFor(() => expect(adapters.nativeCallUi.callStates[callId]).toBe('unanswered'));
    expect(screen.queryByTestId('call-screen')).not.toBeOnTheScreen();
  });

  it('starts the system ringtone when no push arrives', async () => {
    const { adapters } = await renderRingingCall();

    advanceClock(1_500);

    await waitFor(() => expect(adapters.nativeCallUi.callStates[callId]).toBe('ringing'));
  });
});

describe('the system call interface', () => {
  it('accepts a call that was answered before the app started', async () => {
    storeCall(buildCall());

    const { adapters } = await startAppByAnswering();

    expect(await screen.findByText(/^Talking/)).toBeOnTheScreen();
    expect(adapters.nativeCallUi.callStates[callId]).toBe('connected');
  });

  it('explains a cold-start answer that came after another member', async () => {
    storeCall(buildCallAnsweredByMember());
    apiStub.setResponse('POST /calls/:id/accept', buildError(409, 'call_already_answered'));

    await startAppByAnswering();

    expect(await screen.findByText('Answered by another member')).toBeOnTheScreen();
  });

  it('resends an answer whose connection fails', async () => {
    const { adapters, httpClient } = await renderRingingCall();
    await screen.findByText('Live');
    jest.spyOn(httpClient, 'sendRequest').mockRejectedValueOnce(new AxiosError('Network Error'));

    act(() => adapters.nativeCallUi.emitAction({ type: 'answer', callId }));

    expect(await screen.findByText(/^Talking/)).toBeOnTheScreen();
  });

  it('declines a ringing call on hang-up', async () => {
    const { adapters } = await renderRingingCall();

    act(() => adapters.nativeCallUi.emitAction({ type: 'hangUp', callId }));

    await waitForRequests('POST /calls/:id/decline');
  });

  it('ends an accepted call on hang-up', async () => {
    const { adapters } = await renderAcceptedCall();

    act(() => adapters.nativeCallUi.emitAction({ type: 'hangUp', callId }));

    await waitForRequests('POST /calls/:id/end');
  });

  it('stops ringing when the session is revoked', async () => {
    const { adapters } = await renderRingingCall();

    await apiStub.emit('session.revoked');

    await waitFor(() => expect(adapters.nativeCallUi.callStates[callId]).toBe('remoteEnded'));
  });
});

describe('synchronisation', () => {
  it.each([
    ['waking', () => setAppState('active')],
    ['reconnecting', () => apiStub.disconnectSockets()],
  ])('stops ringing for a call that ended before %s', async (_description, resumeApp) => {
    await renderRingingCall();
    storeCall(buildMissedCall());

    resumeApp();

    expect(await screen.findByText('Missed call')).toBeOnTheScreen();
  });

  it('rings for a call that started before the app', async () => {
    storeCall(buildCall());

    await renderApp();

    expect(await screen.findByText('Incoming call')).toBeOnTheScreen();
  });

  it('resumes a conversation after a restart', async () => {
    storeCall(buildAnsweredCall());

    await renderApp();

    expect(await screen.findByText(/^Talking/)).toBeOnTheScreen();
  });

  it('ends a call at an address that the user has lost', async () => {
    await renderRingingCall();
    apiStub.state.calls = [];

    await apiStub.emit('access.revoked');

    expect(await screen.findByText('Call ended')).toBeOnTheScreen();
  });

  it('ends a call on the server if it was declined while its accept was pending', async () => {
    await renderRingingCall();
    const releaseAccept = apiStub.holdResponses('POST /calls/:id/accept');
    await pressCallButton('Accept');
    await pressCallButton('Decline');

    releaseAccept();

    await waitForRequests('POST /calls/:id/end');
  });
});
