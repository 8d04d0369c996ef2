import '@expo/metro-runtime';
import { createFakeQuickActions } from '@kalitka/fakes/quick-actions';
import { registerRootComponent } from 'expo';
import { App } from '@/app-root';
import type { PlatformAdapters } from '@/platform/adapters';
import { browserDateTimePicker } from './src/adapters/date-time-picker';
import { browserFileSharing } from './src/adapters/file-sharing';
import { browserMicrophonePermission } from './src/adapters/microphone-permission';
import { createBrowserCallUi } from './src/adapters/native-call-ui';
import { createBrowserPushGateway } from './src/adapters/push-gateway';
import { browserSystemSettings } from './src/adapters/system-settings';
import { browserTextSharing } from './src/adapters/text-sharing';
import { browserTokenStorage } from './src/adapters/token-storage';
import { browserWebRtc } from './src/adapters/web-rtc';
import { ignorePlayRejections } from './src/media-rejections';
import { serverUrl } from './src/service-urls';
import { startSmsBanner } from './src/sms-banner';
import { releaseRemovedVideos } from './src/video-release';

const adapters: PlatformAdapters = {
  dateTimePicker: browserDateTimePicker,
  fileSharing: browserFileSharing,
  microphonePermission: browserMicrophonePermission,
  nativeCallUi: createBrowserCallUi(),
  pushGateway: createBrowserPushGateway(),
  quickActions: createFakeQuickActions(),
  systemSettings: browserSystemSettings,
  textSharing: browserTextSharing,
  tokenStorage: browserTokenStorage,
  webRtc: browserWebRtc,
};

ignorePlayRejections();
releaseRemovedVideos();
startSmsBanner();
registerRootComponent(() => <App adapters={adapters} apiBaseUrl={serverUrl} />);
