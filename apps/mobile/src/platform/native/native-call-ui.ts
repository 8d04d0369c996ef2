import * as Calls from 'expo-callkit-telecom';
import { AppState, Platform } from 'react-native';
import type { AudioControls, NativeCall, NativeCallAction, NativeCallUi } from '../native-call-ui';
import { createCallSessionRegistry } from './call-session-registry';

type ActionHandler = (action: NativeCallAction) => void;

/** A resident who watches the video needs the speaker. A headset or CallKit's screen does not. */
function selectInitialAudioRoute(): void {
  const { outputs } = Calls.getAudioSession().currentRoute;
  const hasHeadset = outputs.some(({ portType }) => !portType.startsWith('builtIn'));
  const isOnCallKitScreen = Platform.OS === 'ios' && AppState.currentState === 'background';
  if (!hasHeadset && !isOnCallKitScreen) Calls.setAudioSessionPortOverride(true);
}

function subscribeToAudioChanges(handler: (change: Partial<AudioControls>) => void): () => void {
  function reportRoute({ currentRoute }: { currentRoute: Calls.AudioRoute }) {
    const isSpeakerOn = currentRoute.outputs.some(({ portType }) => portType === 'builtInSpeaker');
    handler({ isSpeakerOn });
  }

  const subscriptions = [
    Calls.addSetMutedActionListener(({ isMuted }) => handler({ isMuted })),
    Calls.addAudioRouteChangedListener(reportRoute),
    Calls.addAudioSessionActivatedListener(() => {
      selectInitialAudioRoute();
      reportRoute(Calls.getAudioSession());
    }),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
  };
}

export function createNativeCallUi(): NativeCallUi {
  const sessions = createCallSessionRegistry();
  let pendingAnswer: { callId: string; requestId: string } | undefined;
  let acceptedCallId: string | undefined;

  async function reportRinging({ callId, doorId, displayName }: NativeCall) {
    if (await sessions.findSessionId(callId)) return;
    await Calls.reportIncomingCall({
      eventId: callId,
      serverCallId: callId,
      caller: { id: doorId, displayName },
      // With `hasVideo: true` the library never routes audio to the earpiece.
      hasVideo: false,
    });
  }

  async function handleAnswer({ id, requestId }: Calls.CallAnsweredEvent, handler: ActionHandler) {
    const callId = await sessions.findCallId(id);
    if (!callId) return;
    if (callId === acceptedCallId) {
      // The event confirms the answerCall request of reportAccepted.
      await Calls.fulfillIncomingCallConnected(requestId);
    } else {
      pendingAnswer = { callId, requestId };
      handler({ type: 'answer', callId });
    }
  }

  return {
    reportRinging,

    async reportAccepted(call) {
      acceptedCallId = call.callId;
      if (pendingAnswer?.callId === call.callId) {
        await Calls.fulfillIncomingCallConnected(pendingAnswer.requestId);
        return;
      }
      // iOS enables WebRTC audio only inside a CallKit call, and the push may not have arrived.
      await reportRinging(call);
      const sessionId = await sessions.findSessionId(call.callId);
      if (sessionId) await Calls.answerCall(sessionId);
    },

    async reportEnded(callId, reason) {
      const sessionId = await sessions.findSessionId(callId);
      if (sessionId) await Calls.reportCallEnded(sessionId, reason);
    },

    async setMuted(callId, isMuted) {
      const sessionId = await sessions.findSessionId(callId);
      if (sessionId) await Calls.setMuted(sessionId, isMuted);
    },

    setSpeaker: (isSpeakerOn) => Calls.setAudioSessionPortOverride(isSpeakerOn),

    onAction(handler) {
      // The library queues an answer until its first listener, so none is added before `handler`.
      const answered = Calls.addCallAnsweredListener((event) => void handleAnswer(event, handler));
      const ended = Calls.addCallEndedListener(({ session }) => {
        const callId = session.incomingCallEvent?.serverCallId;
        if (callId) handler({ type: 'hangUp', callId });
      });
      return () => {
        answered.remove();
        ended.remove();
      };
    },

    onAudioChange: subscribeToAudioChanges,
  };
}
