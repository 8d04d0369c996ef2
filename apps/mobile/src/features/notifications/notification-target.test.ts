import { parseNotificationTarget } from './notification-target';

const addressId = 'address-1';
const at = '2026-03-01T09:00:00+00:00';

it.each([
  [
    { type: 'missed_call', callId: 'call-1' },
    { pathname: '/calls/[id]', params: { id: 'call-1' } },
  ],
  [
    { type: 'camera_event', cameraId: 'camera-1', at },
    { pathname: '/cameras/[id]', params: { id: 'camera-1', at } },
  ],
  [{ type: 'barrier_event' }, '/barrier-log'],
  [
    { type: 'guest_arrived', passId: 'pass-1' },
    { pathname: '/passes/[id]', params: { id: 'pass-1' } },
  ],
  [{ type: 'family_joined' }, '/family'],
])('routes %j to its screen', (payload, href) => {
  expect(parseNotificationTarget({ ...payload, addressId })).toEqual({ addressId, href });
});

it.each([
  ['an unknown type', { type: 'parcel_delivered', addressId }],
  ['a missing id', { type: 'missed_call', addressId }],
  ['no data', null],
])('returns null for %s', (_description, payload) => {
  expect(parseNotificationTarget(payload)).toBeNull();
});
