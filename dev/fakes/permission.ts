import type { Permission, PermissionStatus } from '@/platform/permission';

export interface FakePermission extends Permission {
  status: PermissionStatus;
  /** The resident's answer to the system prompt. */
  promptResult: PermissionStatus;
}

export function createFakePermission(): FakePermission {
  const permission: FakePermission = {
    status: 'granted',
    promptResult: 'granted',
    getStatus: async () => permission.status,
    async request() {
      if (permission.status === 'prompt') permission.status = permission.promptResult;
      return permission.status;
    },
  };
  return permission;
}
