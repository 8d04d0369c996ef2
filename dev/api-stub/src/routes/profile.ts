import type { User } from '@kalitka/api-client';
import { USER_ID } from '../ids';
import type { StubRoutes } from '../route';

export function buildUser(overrides?: Partial<User>): User {
  return {
    id: USER_ID,
    phone: '+79123456789',
    name: 'Anna',
    language: 'en',
    notifyCalls: true,
    notifyEvents: true,
    notifyBarrier: true,
    createdAt: '2026-01-10T09:00:00Z',
    ...overrides,
  };
}

export const profileRoutes: StubRoutes = {
  'GET /me': ({ state }) => ({ body: state.profile }),
  'PATCH /me': ({ state, body }) => ({ body: Object.assign(state.profile, body) }),
  'DELETE /me': () => ({}),
};
