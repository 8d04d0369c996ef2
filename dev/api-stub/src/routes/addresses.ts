import type { Address, Door } from '@kalitka/api-client';
import {
  ENTRANCE_DOOR_ID,
  HOME_ACCOUNT_ID,
  HOME_ADDRESS_ID,
  PARENTS_ACCOUNT_ID,
  PARENTS_ADDRESS_ID,
} from '../ids';
import { buildPage, respondWithItem, type StubRoutes } from '../route';

export function buildDoor(overrides?: Partial<Door>): Door {
  return {
    id: ENTRANCE_DOOR_ID,
    addressId: HOME_ADDRESS_ID,
    name: 'Entrance 2',
    panelId: 'panel-1',
    kind: 'entrance',
    isBarrier: false,
    online: true,
    ...overrides,
  };
}

export function buildBarrier(): Door {
  return buildDoor({ id: 'door-barrier', name: 'Barrier', kind: 'gate', isBarrier: true });
}

export function buildAddress(overrides?: Partial<Address>): Address {
  return {
    id: HOME_ADDRESS_ID,
    accountId: HOME_ACCOUNT_ID,
    label: 'Home',
    street: 'Lesnaya 12',
    flat: '48',
    role: 'holder',
    callsMuted: false,
    doors: [buildDoor(), buildDoor({ id: 'door-gate', name: 'Yard gate', kind: 'gate' })],
    ...overrides,
  };
}

export function buildParentsAddress(overrides?: Partial<Address>): Address {
  return buildAddress({
    id: PARENTS_ADDRESS_ID,
    accountId: PARENTS_ACCOUNT_ID,
    label: 'Parents',
    street: 'Sadovaya 5',
    flat: '17',
    doors: [buildDoor({ id: 'door-parents', addressId: PARENTS_ADDRESS_ID, name: 'Entrance 1' })],
    ...overrides,
  });
}

export const addressRoutes: StubRoutes = {
  'GET /addresses': ({ state }) => ({ body: buildPage(state.addresses) }),
  'PATCH /addresses/:id': ({ state, params, body }) =>
    respondWithItem(state.addresses, params.id, body),
  'POST /doors/:id/open': () => ({
    body: { id: 'door-opening', at: new Date().toISOString(), result: 'opened' },
  }),
};
