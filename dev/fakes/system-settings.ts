import type { SystemSettings } from '@/platform/system-settings';

export function createFakeSystemSettings(): SystemSettings & { openCount: number } {
  const settings = {
    openCount: 0,
    async openAppSettings() {
      settings.openCount += 1;
    },
  };
  return settings;
}
