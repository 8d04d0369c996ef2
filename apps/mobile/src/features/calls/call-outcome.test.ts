import type { Call } from '@kalitka/api-client';
import {
  buildAnsweredCall,
  buildCall,
  buildCallAnsweredByMember,
  buildEndFields,
  buildMissedCall,
} from '@test/api-stub';
import { type CallOutcome, getCallOutcome } from './call-outcome';

it('returns null for a call that rings on this phone', () => {
  expect(getCallOutcome(buildCall())).toBeNull();
});

it('returns null for a call that this phone is talking on', () => {
  expect(getCallOutcome(buildAnsweredCall())).toBeNull();
});

it.each<[CallOutcome, Call]>([
  ['opened', buildAnsweredCall({ ...buildEndFields('door_opened'), state: 'opened' })],
  ['ended', buildAnsweredCall(buildEndFields('panel_hung_up'))],
  ['connectionLost', buildAnsweredCall(buildEndFields('connection_lost'))],
  ['talkLimit', buildAnsweredCall(buildEndFields('talk_limit'))],
  ['openedElsewhere', buildCallAnsweredByMember({ state: 'opened' })],
  ['answeredByMember', buildCallAnsweredByMember()],
  ['answeredOnOtherDevice', buildAnsweredCall({ isAnsweredHere: false })],
  ['answeredOnHandset', buildCall({ ...buildEndFields('answered_on_handset'), state: 'answered' })],
  ['declined', buildCall({ isRinging: false })],
  ['missed', buildMissedCall()],
])('returns %s', (expectedOutcome, call) => {
  expect(getCallOutcome(call)).toBe(expectedOutcome);
});
