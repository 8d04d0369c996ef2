import type { FamilyMember } from '@kalitka/api-client';
import { HOME_ACCOUNT_ID, PARKING_CAMERA_ID } from '../ids';
import { buildPage, respondWithItem, type StubRoutes } from '../route';

export function buildFamilyMember(overrides?: Partial<FamilyMember>): FamilyMember {
  const hasJoined = (overrides?.state ?? 'active') === 'active';
  return {
    id: crypto.randomUUID(),
    accountId: HOME_ACCOUNT_ID,
    phone: '+79001112233',
    userId: hasJoined ? 'user-boris' : null,
    name: hasJoined ? 'Boris' : null,
    cameraIds: [PARKING_CAMERA_ID],
    state: 'active',
    invitedAt: new Date().toISOString(),
    ...overrides,
  };
}

export const familyRoutes: StubRoutes = {
  'GET /family': ({ state }) => ({ body: buildPage(state.familyMembers) }),
  'POST /family': ({ state, body }) => {
    const member = buildFamilyMember({ ...body, state: 'invited' });
    state.familyMembers.push(member);
    return { status: 201, body: member };
  },
  'PATCH /family/:id': ({ state, params, body }) =>
    respondWithItem(state.familyMembers, params.id, body),
  'DELETE /family/:id': ({ state, params }) => {
    state.familyMembers = state.familyMembers.map((member) =>
      member.id === params.id
        ? { ...member, state: 'revoked', userId: null, name: null, cameraIds: [] }
        : member,
    );
    return {};
  },
};
