import { EventEmitter } from 'node:events';
import type { CallParticipant, CallSession, IncomingCallEvent } from 'expo-callkit-telecom';

// A mock of expo-callkit-telecom that emits the events that its documentation describes.

const events = new EventEmitter();
let sessions: CallSession[] = [];
let sessionCount = 0;
let outputPortType = 'builtInReceiver';
let isAudioActive = false;

function createListenerAdder(eventName: string) {
  return (listener: (event: unknown) => void) => {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  };
}

function addSession(participant: CallParticipant, incomingCallEvent?: IncomingCallEvent): string {
  sessionCount += 1;
  const session: CallSession = {
    id: `session-${sessionCount}`,
    options: { hasVideo: false },
    origin: incomingCallEvent ? 'incoming' : 'outgoingApp',
    remoteParticipants: [participant],
    incomingCallEvent,
    status: incomingCallEvent ? 'ringing' : 'requesting',
    isMuted: false,
    isOnHold: false,
  };
  sessions.push(session);
  events.emit('sessionAdded', { session });
  return session.id;
}

function answerSession(id: string): void {
  sessions = sessions.map((item) => (item.id === id ? { ...item, status: 'connecting' } : item));
  events.emit('answered', { id, requestId: `answer-${id}` });
}

function removeSession(id: string): void {
  sessions = sessions.filter((session) => session.id !== id);
  events.emit('sessionRemoved', { id });
}

export const callLibrary = {
  getActiveCallSession: async () => sessions[0] ?? null,
  getAudioSession: () => ({
    isActive: isAudioActive,
    currentRoute: { outputs: [{ portType: outputPortType }] },
  }),
  getVoIPPushToken: jest.fn(),
  registerVoIPPush: jest.fn(),
  reportIncomingCall: jest.fn(
    async (event: IncomingCallEvent) => void addSession(event.caller, event),
  ),
  async startOutgoingCall(recipient: CallParticipant) {
    events.emit('outgoingStarted', { id: addSession(recipient) });
  },
  reportOutgoingCallConnected: jest.fn(),
  reportCallEnded: jest.fn(async (id: string) => removeSession(id)),
  answerCall: async (id: string) => answerSession(id),
  fulfillIncomingCallConnected: jest.fn(),
  setMuted: async (id: string, isMuted: boolean) => void events.emit('muted', { id, isMuted }),
  prepareAudioSessionForCall: jest.fn(),
  setAudioSessionPortOverride: jest.fn(),
  addCallSessionAddedListener: createListenerAdder('sessionAdded'),
  addCallSessionRemovedListener: createListenerAdder('sessionRemoved'),
  addCallAnsweredListener: createListenerAdder('answered'),
  addOutgoingCallStartedListener: createListenerAdder('outgoingStarted'),
  addCallEndedListener: createListenerAdder('ended'),
  addReportedCallEndedListener: createListenerAdder('reportedEnded'),
  addSetMutedActionListener: createListenerAdder('muted'),
  addAudioRouteChangedListener: createListenerAdder('routeChanged'),
  addAudioSessionActivatedListener: createListenerAdder('audioActivated'),
  addAudioSessionDeactivatedListener: createListenerAdder('audioDeactivated'),
  addVoIPPushTokenUpdatedListener: createListenerAdder('tokenUpdated'),
};

/** The operating system's side of the library. */
export const callSystem = {
  /** Returns the id of the new session. */
  receivePush(callId: string) {
    const caller = { id: 'door-1' };
    return addSession(caller, { eventId: callId, serverCallId: callId, hasVideo: false, caller });
  },
  answerSession,
  endSession(id: string) {
    events.emit('ended', { id, session: sessions.find((session) => session.id === id) });
    removeSession(id);
  },
  /** Telecom fails to add the call. */
  refuseSession(id: string) {
    callSystem.endSession(id);
    events.emit('reportedEnded', { id, reason: 'failed' });
  },
  activateAudio(portType: string) {
    isAudioActive = true;
    outputPortType = portType;
    events.emit('audioActivated');
  },
  deactivateAudio() {
    isAudioActive = false;
    events.emit('audioDeactivated');
  },
  updateToken: () => events.emit('tokenUpdated'),
  reset() {
    jest.clearAllMocks();
    events.removeAllListeners();
    sessions = [];
    sessionCount = 0;
    isAudioActive = false;
  },
};
