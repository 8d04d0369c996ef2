import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { App } from '@/app-root';
import type { PlatformAdapters } from '@/platform/adapters';
import { configureCallAudioEngine } from '@/platform/native/call-audio-engine';
import { registerCallEndedTask } from '@/platform/native/call-ended-task';
import { nativeDateTimePicker } from '@/platform/native/date-time-picker';
import { nativeFileSharing } from '@/platform/native/file-sharing';
import { nativeMicrophonePermission } from '@/platform/native/microphone-permission';
import { createNativeCallUi } from '@/platform/native/native-call-ui';
import { createNativePushGateway } from '@/platform/native/push-gateway';
import { createNativeQuickActions } from '@/platform/native/quick-actions';
import { nativeSystemSettings } from '@/platform/native/system-settings';
import { nativeTextSharing } from '@/platform/native/text-sharing';
import { nativeTokenStorage } from '@/platform/native/token-storage';
import { nativeWebRtc } from '@/platform/native/web-rtc';

const adapters: PlatformAdapters = {
  dateTimePicker: nativeDateTimePicker,
  fileSharing: nativeFileSharing,
  microphonePermission: nativeMicrophonePermission,
  nativeCallUi: createNativeCallUi(),
  pushGateway: createNativePushGateway(),
  quickActions: createNativeQuickActions(),
  systemSettings: nativeSystemSettings,
  textSharing: nativeTextSharing,
  tokenStorage: nativeTokenStorage,
  webRtc: nativeWebRtc,
};
const apiBaseUrl: string = Constants.expoConfig?.extra?.apiBaseUrl;

configureCallAudioEngine();
registerCallEndedTask();
registerRootComponent(() => <App adapters={adapters} apiBaseUrl={apiBaseUrl} />);
