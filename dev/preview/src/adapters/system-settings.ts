import type { SystemSettings } from '@/platform/system-settings';

export const browserSystemSettings: SystemSettings = {
  async openAppSettings() {
    window.alert('A phone opens its settings here. In a browser, use the site settings.');
  },
};
