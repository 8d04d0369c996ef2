import type { Vehicle } from '@kalitka/api-client';
import { HOME_ADDRESS_ID } from '../ids';
import { buildError, buildPage, filterByQuery, type StubRoutes } from '../route';

export function buildVehicle(overrides?: Partial<Vehicle>): Vehicle {
  return {
    id: crypto.randomUUID(),
    addressId: HOME_ADDRESS_ID,
    plate: 'К456ЕН799',
    label: 'Skoda',
    syncStatus: 'synced',
    ...overrides,
  };
}

export const vehicleRoutes: StubRoutes = {
  'GET /vehicles': ({ state, query }) => ({
    body: buildPage(filterByQuery(state.vehicles, query, ['addressId'])),
  }),
  'POST /vehicles': ({ state, body }) => {
    if (state.vehicles.some(({ plate }) => plate === body.plate)) {
      return buildError(409, 'duplicate_plate');
    }
    const vehicle = buildVehicle(body);
    state.vehicles.push(vehicle);
    return { status: 201, body: vehicle };
  },
  'DELETE /vehicles/:id': ({ state, params }) => {
    state.vehicles = state.vehicles.filter(({ id }) => id !== params.id);
    return {};
  },
};
