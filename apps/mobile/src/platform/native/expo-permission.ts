import type { PermissionResponse } from 'expo';
import type { Permission, PermissionStatus } from '../permission';

// `status` is not used: Android reports notifications as denied before the first prompt.
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'prompt' : 'denied';
}

/** Adapts the pair of permission functions that every Expo module exports. */
export function createExpoPermission(
  getPermission: () => Promise<PermissionResponse>,
  requestPermission: () => Promise<PermissionResponse>,
): Permission {
  return {
    getStatus: async () => toPermissionStatus(await getPermission()),
    request: async () => toPermissionStatus(await requestPermission()),
  };
}
