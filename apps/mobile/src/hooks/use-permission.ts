import { useCallback, useEffect, useState } from 'react';
import { useAdapters } from '@/platform/adapters';
import type { Permission, PermissionStatus } from '@/platform/permission';
import { useAppStateChange } from './use-app-state-change';

export interface PermissionState {
  /** Undefined until the system has replied. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, or the system settings once the prompt is no longer available. */
  requestAccess(): Promise<void>;
}

/** One entry per mounted hook, so that every screen reflects the answer to a prompt. */
const refreshCallbacks = new Set<() => void>();

export function usePermission(permission: Permission): PermissionState {
  const { systemSettings } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>();

  const refreshStatus = useCallback(() => {
    void permission.getStatus().then(setStatus);
  }, [permission]);

  useEffect(() => {
    refreshStatus();
    refreshCallbacks.add(refreshStatus);
    return () => void refreshCallbacks.delete(refreshStatus);
  }, [refreshStatus]);

  useAppStateChange((appState) => {
    if (appState === 'active') refreshStatus();
  });

  const requestAccess = useCallback(async () => {
    if (status === 'denied') return systemSettings.openAppSettings();
    await permission.request();
    for (const refreshCallback of refreshCallbacks) refreshCallback();
  }, [permission, status, systemSettings]);

  return { status, requestAccess };
}

/** Shows the system prompt when `isNeeded` becomes true, if the system can still ask. */
export function usePermissionPrompt({ status, requestAccess }: PermissionState, isNeeded: boolean) {
  useEffect(() => {
    if (isNeeded && status === 'prompt') void requestAccess();
  }, [isNeeded, status, requestAccess]);
}
