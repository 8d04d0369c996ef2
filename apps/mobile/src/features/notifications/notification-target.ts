import type { Href } from 'expo-router';
import { z } from 'zod';
import { getCallRecordHref, getPassHref, getPlayerHref } from '@/navigation/hrefs';

const addressId = z.string();

const notificationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('missed_call'), addressId, callId: z.string() }),
  z.object({ type: z.literal('camera_event'), addressId, cameraId: z.string(), at: z.string() }),
  z.object({ type: z.literal('barrier_event'), addressId }),
  z.object({ type: z.literal('guest_arrived'), addressId, passId: z.string() }),
  z.object({ type: z.literal('family_joined'), addressId }),
]);

function getScreenHref(notification: z.infer<typeof notificationSchema>): Href {
  switch (notification.type) {
    case 'missed_call':
      return getCallRecordHref(notification.callId);
    case 'camera_event':
      return getPlayerHref(notification.cameraId, notification.at);
    case 'barrier_event':
      return '/barrier-log';
    case 'guest_arrived':
      return getPassHref(notification.passId);
    case 'family_joined':
      return '/family';
  }
}

/** Returns null for a `payload` that this version of the app does not recognise. */
export function parseNotificationTarget(
  payload: unknown,
): { addressId: string; href: Href } | null {
  const { data: notification } = notificationSchema.safeParse(payload);
  if (!notification) return null;
  return { addressId: notification.addressId, href: getScreenHref(notification) };
}
