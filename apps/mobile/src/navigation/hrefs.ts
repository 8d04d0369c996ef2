import type { Href } from 'expo-router';

export function getCallRecordHref(callId: string): Href {
  return { pathname: '/calls/[id]', params: { id: callId } };
}

export function getPassHref(passId: string): Href {
  return { pathname: '/passes/[id]', params: { id: passId } };
}

/** Links to the archive at the ISO 8601 instant `at`, or to the live stream without it. */
export function getPlayerHref(cameraId: string, at?: string): Href {
  return { pathname: '/cameras/[id]', params: { id: cameraId, at } };
}
