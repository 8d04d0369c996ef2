import * as Calls from 'expo-callkit-telecom';
import * as Notifications from 'expo-notifications';
import { z } from 'zod';
import type { CallPush, PushGateway } from '../push-gateway';
import { callEndedPushSchema } from './call-ended-task';
import { createExpoPermission } from './expo-permission';

/** Only an FCM message has `remoteMessage`, and only an alert names a channel. */
const fcmAlertTriggerSchema = z.object({
  remoteMessage: z.object({ data: z.object({ channelId: z.string() }) }),
});

// The call library consumes an incoming-call push natively and exposes it as a call session.
function subscribeToCallPushes(handler: (push: CallPush) => void): () => void {
  function reportSession(session: Calls.CallSession | null) {
    const callId = session?.incomingCallEvent?.serverCallId;
    if (callId) handler({ type: 'incoming_call', callId });
  }

  const sessionSubscription = Calls.addCallSessionAddedListener(({ session }) =>
    reportSession(session),
  );
  const messageSubscription = Notifications.addNotificationReceivedListener(({ request }) => {
    const push = callEndedPushSchema.safeParse(request.content.data);
    if (push.success) handler(push.data);
  });
  // The library does not queue the event of a session that was added before JavaScript started.
  void Calls.getActiveCallSession().then(reportSession);

  return () => {
    sessionSubscription.remove();
    messageSubscription.remove();
  };
}

function subscribeToNotificationTaps(handler: (payload: unknown) => void): () => void {
  function reportResponse(response: Notifications.NotificationResponse) {
    // Without this, the next subscriber would receive the same tap again.
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  return () => subscription.remove();
}

/** In the foreground, expo-notifications does not display a data-only FCM message. */
function presentFcmAlert({ request }: Notifications.Notification): void {
  const { data: trigger } = fcmAlertTriggerSchema.safeParse(request.trigger);
  if (!trigger) return;

  const { title, body, data } = request.content;
  void Notifications.scheduleNotificationAsync({
    content: { title, body, data },
    trigger: { channelId: trigger.remoteMessage.data.channelId },
  });
}

function showAlertsInForeground(): void {
  Notifications.addNotificationReceivedListener(presentFcmAlert);
  Notifications.setNotificationHandler({
    async handleNotification({ request }) {
      const isAlert = Boolean(request.content.title);
      return {
        shouldShowBanner: isAlert,
        shouldShowList: isAlert,
        shouldPlaySound: isAlert,
        shouldSetBadge: false,
      };
    },
  });
}

export function createNativePushGateway(): PushGateway {
  let pushToken: string | null = null;
  showAlertsInForeground();

  return {
    permission: createExpoPermission(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),

    async register(userId, platform) {
      Calls.registerVoIPPush();
      pushToken = (await Notifications.getDevicePushTokenAsync()).data;
      return { userId, platform, pushToken, callToken: Calls.getVoIPPushToken()?.token ?? null };
    },

    async setChannels(channels) {
      const importance = Notifications.AndroidImportance.HIGH;
      await Promise.all(
        channels.map(({ id, name }) =>
          Notifications.setNotificationChannelAsync(id, { name, importance }),
        ),
      );
    },

    dismissNotifications: Notifications.dismissAllNotificationsAsync,

    onTokenChange(handler) {
      const callTokenSubscription = Calls.addVoIPPushTokenUpdatedListener(() => handler());
      const pushTokenSubscription = Notifications.addPushTokenListener(({ data }) => {
        // getDevicePushTokenAsync also fires this listener, so an unchanged token would loop.
        if (data === pushToken) return;
        pushToken = data;
        handler();
      });
      return () => {
        callTokenSubscription.remove();
        pushTokenSubscription.remove();
      };
    },

    onCall: subscribeToCallPushes,
    onEvent: subscribeToNotificationTaps,
  };
}
