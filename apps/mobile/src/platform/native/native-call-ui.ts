import * as Calls from 'expo-callkit-telecom';
import { AppState, Platform } from 'react-native';
import type { AudioControls, NativeCallAction, NativeCallUi } from '../native-call-ui';
import { createCallSessionRegistry, getCallId } from './call-session-registry';

/** With `hasVideo: true` the library never routes audio to the earpiece. */
const CALL_OPTIONS = { hasVideo: false };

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

function subscribeToHangUps(handler: ActionHandler): () => void {
  let failedSessionId: string | undefined;

  const failureSubscription = Calls.addReportedCallEndedListener(({ id, reason }) => {
    if (reason === 'failed') failedSessionId = id;
  });
  const endSubscription = Calls.addCallEndedListener(async ({ session }) => {
    // A call that Telecom refuses emits this event too, and then `failed`. The native round trip
    // lets the second event arrive, so that the refusal does not decline the call on every phone.
    await Calls.getActiveCallSession();
    const callId = getCallId(session);
    if (callId && session.id !== failedSessionId) handler({ type: 'hangUp', callId });
  });
  return () => {
    failureSubscription.remove();
    endSubscription.remove();
  };
}

export function createNativeCallUi(): NativeCallUi {
  const sessions = createCallSessionRegistry();
  let pendingAnswer: { callId: string; requestId: string } | undefined;
  let acceptedCallId: string | undefined;

  Calls.addOutgoingCallStartedListener(({ id }) => void Calls.reportOutgoingCallConnected(id));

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
    async reportRinging({ callId, displayName }) {
      if (await sessions.findSessionId(callId)) return;
      const event = { eventId: callId, serverCallId: callId, caller: { id: callId, displayName } };
      try {
        await Calls.reportIncomingCall({ ...event, ...CALL_OPTIONS });
      } catch {
        // CallKit refuses a call in Do Not Disturb mode. The call screen shows it silently.
      }
    },

    async reportAccepted({ callId, displayName }) {
      acceptedCallId = callId;
      // A camera player that was stopping as the call rang may have set a playback-only category.
      Calls.prepareAudioSessionForCall(CALL_OPTIONS.hasVideo);
      if (pendingAnswer?.callId === callId) {
        await Calls.fulfillIncomingCallConnected(pendingAnswer.requestId);
        return;
      }
      const sessionId = await sessions.findSessionId(callId);
      if (sessionId) {
        await Calls.answerCall(sessionId);
        return;
      }
      // WebRTC audio needs a system call, and this one has not rung there. Unlike an incoming
      // call, an outgoing one is silent and is allowed in Do Not Disturb mode.
      await Calls.startOutgoingCall({ id: callId, displayName }, CALL_OPTIONS);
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
      const answerSubscription = Calls.addCallAnsweredListener(
        (event) => void handleAnswer(event, handler),
      );
      const unsubscribeFromHangUps = subscribeToHangUps(handler);
      return () => {
        answerSubscription.remove();
        unsubscribeFromHangUps();
      };
    },

    onAudioChange: subscribeToAudioChanges,
  };
}
