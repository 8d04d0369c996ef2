import type { TokenStorage } from '@kalitka/api-client';
import { createContext } from 'react';
import { useRequiredContext } from '@/hooks/use-required-context';
import type { DateTimePicker } from './date-time-picker';
import type { FileSharing } from './file-sharing';
import type { NativeCallUi } from './native-call-ui';
import type { Permission } from './permission';
import type { PushGateway } from './push-gateway';
import type { QuickActions } from './quick-actions';
import type { SystemSettings } from './system-settings';
import type { TextSharing } from './text-sharing';
import type { WebRtc } from './web-rtc';

/** Everything that needs a phone. The entry point chooses the implementations. */
export interface PlatformAdapters {
  dateTimePicker: DateTimePicker;
  fileSharing: FileSharing;
  microphonePermission: Permission;
  nativeCallUi: NativeCallUi;
  pushGateway: PushGateway;
  quickActions: QuickActions;
  systemSettings: SystemSettings;
  textSharing: TextSharing;
  tokenStorage: TokenStorage;
  webRtc: WebRtc;
}

export const AdaptersContext = createContext<PlatformAdapters | null>(null);

export function useAdapters() {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}
