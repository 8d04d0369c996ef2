import type { ClipExport } from '@kalitka/api-client';
import { PARKING_CAMERA_ID } from '../ids';
import { buildPage, respondWithItem, type StubRoutes } from '../route';

const MINUTE_MS = 60_000;

const getInstantAfter = (minutes: number, nowMs = Date.now()) =>
  new Date(nowMs + minutes * MINUTE_MS).toISOString();

/** A queued export of five minutes. */
export function buildExport(overrides?: Partial<ClipExport>): ClipExport {
  const nowMs = Date.now();
  return {
    id: crypto.randomUUID(),
    cameraId: PARKING_CAMERA_ID,
    cameraName: 'Parking',
    snapshotUrl: 'https://media.test/snapshot.jpg',
    from: getInstantAfter(-10, nowMs),
    to: getInstantAfter(-5, nowMs),
    state: 'queued',
    fileUrl: null,
    sizeBytes: null,
    missingSeconds: null,
    failureReason: null,
    createdAt: getInstantAfter(0),
    expiresAt: null,
    ...overrides,
  };
}

export function buildReadyExport(queuedExport = buildExport()): ClipExport {
  return {
    ...queuedExport,
    state: 'ready',
    fileUrl: `https://media.test/exports/${queuedExport.id}.mp4`,
    sizeBytes: 38_000_000,
    missingSeconds: 0,
    expiresAt: getInstantAfter(24 * 60),
  };
}

export const exportRoutes: StubRoutes = {
  'POST /exports': ({ state, body }) => {
    const clipExport = buildExport(body);
    state.exports.unshift(clipExport);
    return { status: 201, body: clipExport };
  },
  'GET /exports': ({ state, query }) => ({ body: buildPage(state.exports, query) }),
  'GET /exports/:id': ({ state, params }) => respondWithItem(state.exports, params.id),
};
