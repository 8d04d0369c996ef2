import type { GuestPass, PassUse } from '@kalitka/api-client';
import { HOME_ADDRESS_ID } from '../ids';
import { buildPage, filterByQuery, respondWithItem, type StubRoutes } from '../route';

const MAX_ACTIVE_PASS_COUNT = 20;
const HOUR_MS = 60 * 60 * 1000;

/** A door pass that started an hour ago and ends in an hour. */
export function buildPass(overrides?: Partial<GuestPass>): GuestPass {
  const nowMs = Date.now();
  const validFrom = new Date(nowMs - HOUR_MS).toISOString();
  return {
    id: crypto.randomUUID(),
    addressId: HOME_ADDRESS_ID,
    type: 'door',
    guestName: 'Courier',
    plate: null,
    validFrom,
    validTo: new Date(nowMs + HOUR_MS).toISOString(),
    code: overrides?.type === 'barrier' ? null : '482913',
    state: 'active',
    syncStatus: 'synced',
    linkUrl: 'https://kalitka.test/guest/token',
    useCount: 0,
    lastUsedAt: null,
    createdAt: validFrom,
    revokedAt: null,
    ...overrides,
  };
}

export function buildPassUse(overrides?: Partial<PassUse>): PassUse {
  return {
    id: crypto.randomUUID(),
    at: new Date().toISOString(),
    doorName: 'Entrance 2',
    kind: 'door_opened',
    ...overrides,
  };
}

export const passRoutes: StubRoutes = {
  'GET /passes': ({ state, query }) => {
    const passes = filterByQuery(state.passes, query, ['addressId']);
    return {
      body: {
        ...buildPage(filterByQuery(passes, query, ['state']), query),
        activeCount: passes.filter((pass) => pass.state === 'active').length,
        maxActiveCount: MAX_ACTIVE_PASS_COUNT,
      },
    };
  },
  'POST /passes': ({ state, body }) => {
    const pass = buildPass(body);
    state.passes.unshift(pass);
    return { status: 201, body: pass };
  },
  'GET /passes/:id': ({ state, params }) => respondWithItem(state.passes, params.id),
  'DELETE /passes/:id': ({ state, params }) =>
    respondWithItem(state.passes, params.id, {
      state: 'revoked',
      revokedAt: new Date().toISOString(),
    }),
  'GET /passes/:id/uses': ({ state, query }) => ({ body: buildPage(state.passUses, query) }),
};
