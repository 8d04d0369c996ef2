import type { CallPush, NotificationChannel, PushGateway } from '@/platform/push-gateway';
import { createQueuedEmitter } from './emitter';
import { createFakePermission, type FakePermission } from './permission';

export interface FakePushGateway extends PushGateway {
  permission: FakePermission;
  channels: NotificationChannel[];
  deliveredNotificationCount: number;
  emitCall(push: CallPush): void;
  /** Simulates a tap on a notification that carries `payload`. */
  emitEvent(payload: unknown): void;
  /** Replaces the tokens with `push-<tokenSuffix>` and `call-<tokenSuffix>`. */
  rotateTokens(tokenSuffix: string): void;
}

export function createFakePushGateway(initialTokenSuffix = 'token'): FakePushGateway {
  const calls = createQueuedEmitter<CallPush>();
  const events = createQueuedEmitter<unknown>();
  const tokenChanges = createQueuedEmitter<void>();
  let tokenSuffix = initialTokenSuffix;

  const gateway: FakePushGateway = {
    permission: createFakePermission(),
    channels: [],
    deliveredNotificationCount: 0,
    register: async (userId, platform) => ({
      userId,
      platform,
      pushToken: `push-${tokenSuffix}`,
      callToken: `call-${tokenSuffix}`,
    }),
    async setChannels(channels) {
      gateway.channels = channels;
    },
    async dismissNotifications() {
      gateway.deliveredNotificationCount = 0;
    },
    onTokenChange: tokenChanges.subscribe,
    onCall: calls.subscribe,
    onEvent: events.subscribe,
    emitCall: calls.emit,
    emitEvent: events.emit,
    rotateTokens(nextTokenSuffix) {
      tokenSuffix = nextTokenSuffix;
      tokenChanges.emit();
    },
  };
  return gateway;
}
