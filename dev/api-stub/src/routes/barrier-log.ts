import type { BarrierEvent } from '@kalitka/api-client';
import { HOME_ADDRESS_ID } from '../ids';
import { buildPage, filterByQuery, type StubRoutes } from '../route';

export function buildBarrierEvent(overrides?: Partial<BarrierEvent>): BarrierEvent {
  return {
    id: crypto.randomUUID(),
    addressId: HOME_ADDRESS_ID,
    doorName: 'Barrier',
    plate: 'К456ЕН799',
    label: null,
    at: new Date().toISOString(),
    direction: 'in',
    source: 'resident',
    denialReason: null,
    ...overrides,
  };
}

export const barrierLogRoutes: StubRoutes = {
  'GET /barrier-log': ({ state, query }) => ({
    body: buildPage(filterByQuery(state.barrierEvents, query, ['addressId', 'source']), query),
  }),
};
