import type { Call } from '@kalitka/api-client';

/** Why a call is over on this phone. */
export type CallOutcome =
  | 'opened'
  | 'openedElsewhere'
  | 'answeredByMember'
  | 'answeredOnOtherDevice'
  | 'answeredOnHandset'
  | 'declined'
  | 'missed'
  | 'ended'
  | 'connectionLost'
  | 'talkLimit';

/** Returns null while `call` rings or is being talked on at this phone. */
export function getCallOutcome(call: Call): CallOutcome | null {
  if (call.isRinging) return null;
  if (!call.isAnsweredHere) return getUnansweredOutcome(call);
  return call.endedAt ? getAnsweredOutcome(call) : null;
}

function getAnsweredOutcome({ state, endReason }: Call): CallOutcome {
  if (state === 'opened') return 'opened';
  if (endReason === 'connection_lost') return 'connectionLost';
  return endReason === 'talk_limit' ? 'talkLimit' : 'ended';
}

function getUnansweredOutcome({ state, answerer }: Call): CallOutcome {
  switch (state) {
    case 'ringing':
      // The call still rings for other members after this user declined it.
      return 'declined';
    case 'missed':
      return 'missed';
    case 'opened':
      return 'openedElsewhere';
    case 'answered':
      if (!answerer) return 'answeredOnHandset';
      return answerer.isCurrentUser ? 'answeredOnOtherDevice' : 'answeredByMember';
  }
}
