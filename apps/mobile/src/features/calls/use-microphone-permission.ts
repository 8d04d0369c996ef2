import { type PermissionState, usePermission } from '@/hooks/use-permission';
import { useAdapters } from '@/platform/adapters';

export function useMicrophonePermission(): PermissionState {
  return usePermission(useAdapters().microphonePermission);
}
