import type { PlatformAdapters } from '@/platform/adapters';
import { fakeDateTimePicker } from './date-time-picker';
import { createFakeFileSharing } from './file-sharing';
import { createFakeNativeCallUi } from './native-call-ui';
import { createFakePermission } from './permission';
import { createFakePushGateway } from './push-gateway';
import { createFakeQuickActions } from './quick-actions';
import { createFakeSystemSettings } from './system-settings';
import { createFakeTextSharing } from './text-sharing';
import { createFakeTokenStorage } from './token-storage';
import { createFakeWebRtc } from './web-rtc';

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;

export function createFakeAdapters() {
  return {
    dateTimePicker: fakeDateTimePicker,
    fileSharing: createFakeFileSharing(),
    microphonePermission: createFakePermission(),
    nativeCallUi: createFakeNativeCallUi(),
    pushGateway: createFakePushGateway(),
    quickActions: createFakeQuickActions(),
    systemSettings: createFakeSystemSettings(),
    textSharing: createFakeTextSharing(),
    tokenStorage: createFakeTokenStorage(),
    webRtc: createFakeWebRtc(),
  } satisfies PlatformAdapters;
}
