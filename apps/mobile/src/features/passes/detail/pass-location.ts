import type { PassWithAddress } from '../use-pass-with-address-query';

/** Returns `Lesnaya 12 · Entrance 2`. It omits the flat, because a guest can forward a pass. */
export function formatPassLocation({ pass, address }: PassWithAddress) {
  if (pass.type === 'barrier') return address.street;
  const entrances = address.doors.filter((door) => door.kind === 'entrance');
  return [address.street, ...entrances.map((door) => door.name)].join(' · ');
}
