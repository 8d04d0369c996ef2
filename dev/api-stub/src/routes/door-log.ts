import type { DoorOpening } from '@kalitka/api-client';
import { ENTRANCE_DOOR_ID, HOME_ADDRESS_ID } from '../ids';
import { buildPage, filterByQuery, type StubRoutes } from '../route';
import { buildUser } from './profile';

export function buildDoorOpening(overrides?: Partial<DoorOpening>): DoorOpening {
  const user = buildUser();
  return {
    id: crypto.randomUUID(),
    addressId: HOME_ADDRESS_ID,
    doorId: ENTRANCE_DOOR_ID,
    doorName: 'Entrance 2',
    isBarrier: false,
    at: new Date().toISOString(),
    method: 'app',
    result: 'opened',
    userName: user.name,
    userPhone: user.phone,
    isCurrentUser: true,
    passId: null,
    guestName: null,
    ...overrides,
  };
}

export const doorLogRoutes: StubRoutes = {
  'GET /door-log': ({ state, query }) => ({
    body: buildPage(filterByQuery(state.doorOpenings, query, ['addressId']), query),
  }),
};
