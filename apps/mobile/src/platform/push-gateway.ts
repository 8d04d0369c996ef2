import type { Permission } from './permission';

export type PushPlatform = 'ios' | 'android';

/** A token is null until the platform issues it; `onTokenChange` then fires. */
export interface PushRegistration {
  userId: string;
  platform: PushPlatform;
  pushToken: string | null;
  callToken: string | null;
}

export interface CallPush {
  type: 'incoming_call' | 'call_ended';
  callId: string;
}

export interface NotificationChannel {
  id: string;
  name: string;
}

/** APNs and FCM as the app sees them. Each `on…` method returns its unsubscribe function. */
export interface PushGateway {
  permission: Permission;
  /** Obtains this device's tokens. It needs no permission and shows no prompt. */
  register(userId: string, platform: PushPlatform): Promise<PushRegistration>;
  /** Creates or renames the Android notification channels. */
  setChannels(channels: NotificationChannel[]): Promise<void>;
  /** Removes this app's notifications from the lock screen and the notification list. */
  dismissNotifications(): Promise<void>;
  onTokenChange(handler: () => void): () => void;
  /** Reports call pushes, including one that started the app. */
  onCall(handler: (push: CallPush) => void): () => void;
  /** Reports the unvalidated data of a tapped notification, including one that started the app. */
  onEvent(handler: (payload: unknown) => void): () => void;
}
