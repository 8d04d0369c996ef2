import type { CreatePassRequest, GuestPass } from '@kalitka/api-client';
import type { Resident } from '../support';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** Creates a one-day pass through the API; by default, a door pass at the resident's address. */
export function createPass(resident: Resident, overrides?: Partial<CreatePassRequest>) {
  return resident.api.post<GuestPass>('/passes', {
    addressId: resident.address.id,
    type: 'door',
    guestName: 'Courier',
    validFrom: new Date(),
    validTo: new Date(Date.now() + DAY_MS),
    ...overrides,
  });
}
