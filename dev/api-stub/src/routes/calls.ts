import type { Call } from '@kalitka/api-client';
import { ENTRANCE_DOOR_ID, HOME_ADDRESS_ID } from '../ids';
import {
  buildPage,
  filterByQuery,
  respondWithItem,
  type StubHandler,
  type StubRoutes,
} from '../route';
import { buildUser } from './profile';

const RING_TIMEOUT_MS = 60_000;

/** A call that rings on this phone. */
export function buildCall(overrides?: Partial<Call>): Call {
  return {
    id: 'call-1',
    addressId: HOME_ADDRESS_ID,
    addressLabel: 'Home',
    doorId: ENTRANCE_DOOR_ID,
    doorName: 'Entrance 2',
    state: 'ringing',
    startedAt: new Date().toISOString(),
    answeredAt: null,
    endedAt: null,
    endReason: null,
    expiresAt: new Date(Date.now() + RING_TIMEOUT_MS).toISOString(),
    answeredBy: null,
    answerer: null,
    isRinging: true,
    isAnsweredHere: false,
    snapshotUrl: 'https://media.test/snapshot.jpg',
    liveSnapshotUrl: 'https://media.test/live-snapshot.jpg',
    iceServers: [],
    archiveCameraId: null,
    ...overrides,
  };
}

export function buildMissedCall(overrides?: Partial<Call>): Call {
  return buildCall({ state: 'missed', ...buildEndFields('timeout'), ...overrides });
}

/** A call in progress that this phone has accepted. */
export function buildAnsweredCall(overrides?: Partial<Call>): Call {
  return buildCall({ ...buildAnswerFields(), ...overrides });
}

/** A call in progress that Boris, another member, has accepted. */
export function buildCallAnsweredByMember(overrides?: Partial<Call>): Call {
  return buildAnsweredCall({
    answeredBy: 'user-boris',
    answerer: { name: 'Boris', phone: '+79120000002', isCurrentUser: false },
    isAnsweredHere: false,
    ...overrides,
  });
}

function buildAnswerFields(): Partial<Call> {
  const { id, name, phone } = buildUser();
  return {
    state: 'answered',
    answeredAt: new Date().toISOString(),
    answeredBy: id,
    answerer: { name, phone, isCurrentUser: true },
    isRinging: false,
    isAnsweredHere: true,
  };
}

export function buildEndFields(endReason: Call['endReason']): Partial<Call> {
  return { endReason, endedAt: new Date().toISOString(), isRinging: false, liveSnapshotUrl: null };
}

/** Builds a handler that applies `getChanges` to the addressed call and returns the call. */
function createCallHandler(getChanges?: () => Partial<Call>): StubHandler {
  return ({ state, params }) => respondWithItem(state.calls, params.id, getChanges?.());
}

export const callRoutes: StubRoutes = {
  'GET /calls': ({ state, query }) => ({
    body: buildPage(filterByQuery(state.calls, query, ['addressId', 'state']), query),
  }),
  'GET /calls/active': ({ state }) => ({
    body: {
      items: state.calls.filter((call) => call.isRinging || (call.isAnsweredHere && !call.endedAt)),
    },
  }),
  'GET /calls/:id': createCallHandler(),
  'POST /calls/:id/accept': createCallHandler(buildAnswerFields),
  'POST /calls/:id/decline': createCallHandler(() => ({
    ...buildEndFields('declined'),
    state: 'missed',
  })),
  'POST /calls/:id/end': createCallHandler(() => buildEndFields('hung_up')),
  'POST /calls/:id/heartbeat': createCallHandler(),
  'POST /calls/:id/open': createCallHandler(() => ({
    ...buildAnswerFields(),
    ...buildEndFields('door_opened'),
    state: 'opened',
  })),
  'POST /calls/:id/video': () => ({ body: { sdp: 'm=video' } }),
  'POST /calls/:id/audio': () => ({ body: { sdp: 'm=audio' } }),
};
