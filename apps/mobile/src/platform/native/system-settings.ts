import { Linking } from 'react-native';
import type { SystemSettings } from '../system-settings';

export const nativeSystemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
