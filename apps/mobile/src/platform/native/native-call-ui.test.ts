import { callLibrary, callSystem } from '@test/mocks/call-library';
import { waitFor } from '@testing-library/react-native';
import { createNativeCallUi } from './native-call-ui';

jest.mock('expo-callkit-telecom', () => require('@test/mocks/call-library').callLibrary);

const CALL = { callId: 'call-1', displayName: 'Entrance 2 · Home' };

function createSubscribedCallUi() {
  const callUi = createNativeCallUi();
  const handleAction = jest.fn();
  const handleAudioChange = jest.fn();
  callUi.onAction(handleAction);
  callUi.onAudioChange(handleAudioChange);
  return { callUi, handleAction, handleAudioChange };
}

beforeEach(callSystem.reset);

describe('ringing', () => {
  it('reports a call that no push has reported', async () => {
    await createNativeCallUi().reportRinging(CALL);

    expect(callLibrary.reportIncomingCall).toHaveBeenCalledWith({
      eventId: 'call-1',
      serverCallId: 'call-1',
      caller: { id: 'call-1', displayName: 'Entrance 2 · Home' },
      hasVideo: false,
    });
  });

  it('does not report a call that a push has reported', async () => {
    callSystem.receivePush(CALL.callId);

    await createNativeCallUi().reportRinging(CALL);

    expect(callLibrary.reportIncomingCall).not.toHaveBeenCalled();
  });

  it('tolerates a refusal by Do Not Disturb', async () => {
    callLibrary.reportIncomingCall.mockRejectedValueOnce(new Error('filteredByDoNotDisturb'));

    await expect(createNativeCallUi().reportRinging(CALL)).resolves.toBeUndefined();
  });

  it('ends the duplicate session of a late push', async () => {
    await createNativeCallUi().reportRinging(CALL);

    const duplicateId = callSystem.receivePush(CALL.callId);

    expect(callLibrary.reportCallEnded.mock.calls).toEqual([[duplicateId, 'answeredElsewhere']]);
  });
});

describe('answering', () => {
  it('reports the answer of a session that started before JavaScript', async () => {
    const sessionId = callSystem.receivePush(CALL.callId);
    const { handleAction } = createSubscribedCallUi();

    callSystem.answerSession(sessionId);

    await waitFor(() =>
      expect(handleAction).toHaveBeenCalledWith({ type: 'answer', callId: CALL.callId }),
    );
  });

  it('fulfils a system answer only when the call is accepted', async () => {
    const { callUi, handleAction } = createSubscribedCallUi();
    callSystem.answerSession(callSystem.receivePush(CALL.callId));
    await waitFor(() => expect(handleAction).toHaveBeenCalled());
    expect(callLibrary.fulfillIncomingCallConnected).not.toHaveBeenCalled();

    await callUi.reportAccepted(CALL);

    expect(callLibrary.fulfillIncomingCallConnected).toHaveBeenCalledWith('answer-session-1');
  });

  it('connects a call accepted in the app without echoing the answer', async () => {
    const { callUi, handleAction } = createSubscribedCallUi();
    callSystem.receivePush(CALL.callId);

    await callUi.reportAccepted(CALL);

    await waitFor(() => expect(callLibrary.fulfillIncomingCallConnected).toHaveBeenCalled());
    expect(handleAction).not.toHaveBeenCalled();
  });

  it('connects an outgoing system call for an accepted call that never rang', async () => {
    await createNativeCallUi().reportAccepted(CALL);

    expect(callLibrary.reportOutgoingCallConnected).toHaveBeenCalledWith('session-1');
  });
});

describe('ending', () => {
  it('ends the outgoing system call of an accepted call', async () => {
    const callUi = createNativeCallUi();
    await callUi.reportAccepted(CALL);

    await callUi.reportEnded(CALL.callId, 'remoteEnded');

    expect(callLibrary.reportCallEnded).toHaveBeenCalledWith('session-1', 'remoteEnded');
  });

  it('reports a hang-up in the system interface', async () => {
    const { handleAction } = createSubscribedCallUi();

    callSystem.endSession(callSystem.receivePush(CALL.callId));

    await waitFor(() =>
      expect(handleAction).toHaveBeenCalledWith({ type: 'hangUp', callId: CALL.callId }),
    );
  });

  it('does not report a refusal by Telecom as a hang-up', async () => {
    const { handleAction } = createSubscribedCallUi();

    callSystem.refuseSession(callSystem.receivePush('refused-call'));
    callSystem.endSession(callSystem.receivePush(CALL.callId));

    await waitFor(() => expect(handleAction).toHaveBeenCalled());
    expect(handleAction.mock.calls).toEqual([[{ type: 'hangUp', callId: CALL.callId }]]);
  });

  it('ends only the session of the given call', async () => {
    const callUi = createNativeCallUi();
    callSystem.receivePush('another-call');
    const sessionId = callSystem.receivePush(CALL.callId);

    await callUi.reportEnded(CALL.callId, 'unanswered');

    expect(callLibrary.reportCallEnded.mock.calls).toEqual([[sessionId, 'unanswered']]);
  });
});

describe('audio', () => {
  it('configures the audio session again when a call is accepted', async () => {
    callSystem.receivePush(CALL.callId);

    await createNativeCallUi().reportAccepted(CALL);

    expect(callLibrary.prepareAudioSessionForCall).toHaveBeenCalledWith(false);
  });

  it('moves the audio from the earpiece to the speaker on activation', () => {
    createSubscribedCallUi();

    callSystem.activateAudio('builtInReceiver');

    expect(callLibrary.setAudioSessionPortOverride).toHaveBeenCalledWith(true);
  });

  it('leaves the audio on a connected headset', () => {
    const { handleAudioChange } = createSubscribedCallUi();

    callSystem.activateAudio('bluetoothHFP');

    expect(callLibrary.setAudioSessionPortOverride).not.toHaveBeenCalled();
    expect(handleAudioChange).toHaveBeenCalledWith({ isSpeakerOn: false });
  });

  it('reports the mute state of the system call', async () => {
    const { callUi, handleAudioChange } = createSubscribedCallUi();
    callSystem.receivePush(CALL.callId);

    await callUi.setMuted(CALL.callId, true);

    expect(handleAudioChange).toHaveBeenCalledWith({ isMuted: true });
  });
});
