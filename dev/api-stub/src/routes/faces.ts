import type { FaceProfile } from '@kalitka/api-client';
import { ENTRANCE_DOOR_ID, HOME_ADDRESS_ID } from '../ids';
import { buildPage, filterByQuery, type StubRoutes } from '../route';
import { buildUser } from './profile';

const ENROLMENT_DURATION_MS = 120_000;
const OWN_FACE_ID = 'face-anna';

/** The signed-in user's status at the entrance, before any enrolment. */
export function buildFace(overrides?: Partial<FaceProfile>): FaceProfile {
  const user = buildUser();
  return {
    id: null,
    userId: user.id,
    userName: user.name,
    userPhone: user.phone,
    isCurrentUser: true,
    addressId: HOME_ADDRESS_ID,
    doorId: ENTRANCE_DOOR_ID,
    doorName: 'Entrance 2',
    state: 'none',
    syncStatus: 'synced',
    failureReason: null,
    expiresAt: null,
    photoUrl: null,
    consentedAt: null,
    updatedAt: null,
    ...overrides,
  };
}

export function buildPendingFace(overrides?: Partial<FaceProfile>): FaceProfile {
  const expiresAt = new Date(Date.now() + ENROLMENT_DURATION_MS).toISOString();
  return buildFace({ id: OWN_FACE_ID, state: 'pending', expiresAt, ...overrides });
}

export function buildActiveFace(overrides?: Partial<FaceProfile>): FaceProfile {
  const photoUrl = 'https://media.test/face.jpg';
  return buildFace({ id: OWN_FACE_ID, state: 'active', photoUrl, ...overrides });
}

export function buildFailedFace(failureReason: FaceProfile['failureReason']): FaceProfile {
  return buildFace({ id: OWN_FACE_ID, state: 'failed', failureReason });
}

export const faceRoutes: StubRoutes = {
  'GET /faces': ({ state, query }) => ({
    body: buildPage(filterByQuery(state.faces, query, ['addressId'])),
  }),
  'POST /faces': ({ state }) => {
    const face = buildPendingFace();
    state.faces = [face, ...state.faces.filter(({ isCurrentUser }) => !isCurrentUser)];
    return { status: 201, body: face };
  },
  'DELETE /faces/:id': ({ state, params }) => {
    const otherFaces = state.faces.filter(({ id }) => id !== params.id);
    state.faces = params.id === OWN_FACE_ID ? [buildFace(), ...otherFaces] : otherFaces;
    return {};
  },
};
