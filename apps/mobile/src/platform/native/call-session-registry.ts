import * as Calls from 'expo-callkit-telecom';

interface CallSessionRegistry {
  findSessionId(callId: string): Promise<string | undefined>;
  findCallId(sessionId: string): Promise<string | undefined>;
}

/** Returns the server's call id. An outgoing session carries it as the id of its participant. */
export function getCallId(session: Calls.CallSession): string | undefined {
  return session.incomingCallEvent?.serverCallId ?? session.remoteParticipants[0]?.id;
}

/** Maps the system's session ids to the server's call ids, and keeps one session per call. */
export function createCallSessionRegistry(): CallSessionRegistry {
  const callIdsBySessionId = new Map<string, string>();

  function getSessionId(callId: string) {
    return [...callIdsBySessionId.keys()].find((id) => callIdsBySessionId.get(id) === callId);
  }

  function addSession(session: Calls.CallSession | null) {
    const callId = session && getCallId(session);
    if (!callId || callIdsBySessionId.has(session.id)) return;

    if (getSessionId(callId)) {
      // iOS must report every VoIP push to CallKit, so a late or repeated push rings again.
      void Calls.reportCallEnded(session.id, 'answeredElsewhere');
    } else {
      callIdsBySessionId.set(session.id, callId);
    }
  }

  Calls.addCallSessionAddedListener(({ session }) => addSession(session));
  Calls.addCallSessionRemovedListener(({ id }) => callIdsBySessionId.delete(id));

  // Each lookup reads the active session first: no event announces one that predates JavaScript.
  return {
    async findSessionId(callId) {
      addSession(await Calls.getActiveCallSession());
      return getSessionId(callId);
    },
    async findCallId(sessionId) {
      addSession(await Calls.getActiveCallSession());
      return callIdsBySessionId.get(sessionId);
    },
  };
}
