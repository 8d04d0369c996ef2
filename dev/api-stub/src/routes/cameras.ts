import type { Camera, CameraEvent, Recordings } from '@kalitka/api-client';
import { HOME_ADDRESS_ID, PARKING_CAMERA_ID } from '../ids';
import { buildPage, respondWithItem, type StubRequest, type StubRoutes } from '../route';
import type { StubState } from '../state';

const RETENTION_DAYS = 7;
const DAY_MS = 24 * 60 * 60 * 1000;

export function buildCamera(overrides?: Partial<Camera>): Camera {
  const id = overrides?.id ?? PARKING_CAMERA_ID;
  return {
    id,
    addressId: HOME_ADDRESS_ID,
    name: 'Parking',
    group: 'yard',
    doorId: null,
    retentionDays: RETENTION_DAYS,
    online: true,
    eventNotificationsEnabled: false,
    snapshotUrl: `https://media.test/${id}/snapshot.jpg`,
    streamUrl: `https://media.test/${id}/index.m3u8`,
    archiveUrl: `https://media.test/${id}/archive`,
    ...overrides,
  };
}

export function buildCameraEvent(overrides?: Partial<CameraEvent>): CameraEvent {
  return {
    id: crypto.randomUUID(),
    cameraId: PARKING_CAMERA_ID,
    cameraName: 'Parking',
    type: 'vehicle',
    at: new Date().toISOString(),
    thumbUrl: 'https://media.test/thumbnail.jpg',
    ...overrides,
  };
}

/** The whole retention window, recorded without a gap. */
export function buildRecordings(): Recordings {
  const nowMs = new Date().setMilliseconds(0);
  const from = new Date(nowMs - RETENTION_DAYS * DAY_MS).toISOString();
  const to = new Date(nowMs).toISOString();
  return { availableFrom: from, availableTo: to, ranges: [{ from, to }] };
}

function listCameras({ cameras }: StubState, addressId: string | undefined) {
  return cameras.filter((camera) => !addressId || camera.addressId === addressId);
}

function listEvents(state: StubState, query: StubRequest['query']) {
  const cameraIds = query.cameraId
    ? [query.cameraId]
    : listCameras(state, query.addressId).map(({ id }) => id);
  const events = state.cameraEvents
    .filter(({ cameraId, type }) => cameraIds.includes(cameraId) && type === (query.type ?? type))
    .sort((first, second) => second.at.localeCompare(first.at));
  return buildPage(events, query);
}

export const cameraRoutes: StubRoutes = {
  'GET /cameras': ({ state, query }) => ({ body: buildPage(listCameras(state, query.addressId)) }),
  'GET /cameras/:id': ({ state, params }) => respondWithItem(state.cameras, params.id),
  'PATCH /cameras/:id': ({ state, params, body }) =>
    respondWithItem(state.cameras, params.id, body),
  'GET /cameras/:id/recordings': ({ state }) => ({ body: state.recordings }),
  'GET /cameras/:id/events': ({ state, params, query }) => ({
    body: listEvents(state, { ...query, cameraId: params.id }),
  }),
  'GET /cameras/:id/event-markers': ({ state, params }) => ({
    body: buildPage(listEvents(state, { cameraId: params.id }).items.reverse()),
  }),
  'GET /events': ({ state, query }) => ({ body: listEvents(state, query) }),
};
