import { router } from 'expo-router';

/** Opens the archive at the ISO 8601 instant `at`, or the live stream without it. */
export function openPlayer(cameraId: string, at?: string): void {
  router.push({ pathname: '/cameras/[id]', params: { id: cameraId, at } });
}
