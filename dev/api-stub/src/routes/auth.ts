import type { DeviceSession } from '@kalitka/api-client';
import { buildError, buildPage, type StubRoutes } from '../route';

export const STUB_SMS_CODE = '482913';
export const STUB_TOKENS = { accessToken: 'access-token', refreshToken: 'refresh-token' };

export function buildSession(overrides?: Partial<DeviceSession>): DeviceSession {
  return {
    id: 'session-current',
    deviceName: 'iPhone 16',
    platform: 'ios',
    createdAt: '2026-01-10T09:00:00Z',
    lastSeenAt: new Date().toISOString(),
    isCurrent: true,
    ...overrides,
  };
}

/** These need no access token. */
export const publicRoutes: StubRoutes = {
  'GET /health/live': () => ({ body: { status: 'ok' } }),
  'POST /auth/code': () => ({ body: { resendAfterSeconds: 60 } }),
  'POST /auth/verify': ({ state, body }) =>
    body.code === STUB_SMS_CODE
      ? { body: { ...state.tokens, user: state.profile } }
      : buildError(400, 'wrong_code'),
  'POST /auth/refresh': ({ state, body }) =>
    body.refreshToken === state.tokens.refreshToken
      ? { body: { accessToken: state.tokens.accessToken } }
      : buildError(401, 'unauthorized'),
};

export const sessionRoutes: StubRoutes = {
  'POST /auth/sign-out': () => ({}),
  'GET /sessions': ({ state }) => ({ body: buildPage(state.sessions) }),
  'DELETE /sessions/:id': ({ state, params }) => {
    state.sessions = state.sessions.filter(({ id }) => id !== params.id);
    return {};
  },
};
