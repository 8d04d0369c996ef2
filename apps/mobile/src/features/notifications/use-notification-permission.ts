import { type PermissionState, usePermission } from '@/hooks/use-permission';
import { useAdapters } from '@/platform/adapters';

export function useNotificationPermission(): PermissionState {
  return usePermission(useAdapters().pushGateway.permission);
}
