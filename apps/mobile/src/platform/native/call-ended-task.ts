import { getActiveCallSession, reportCallEnded } from 'expo-callkit-telecom';
import { type NotificationTaskPayload, registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { z } from 'zod';

const TASK_NAME = 'call-ended';

export const callEndedPushSchema = z.object({ type: z.literal('call_ended'), callId: z.string() });

async function stopRinging(payload: NotificationTaskPayload): Promise<void> {
  if ('actionIdentifier' in payload || !payload.data.dataString) return;
  const push = callEndedPushSchema.safeParse(JSON.parse(payload.data.dataString));
  if (!push.success) return;

  const session = await getActiveCallSession();
  const isSameCall = session?.incomingCallEvent?.serverCallId === push.data.callId;
  if (isSameCall && session.status === 'ringing') await reportCallEnded(session.id, 'remoteEnded');
}

/**
 * Stops the ringtone of a terminated Android app, which has no socket. The task runs without
 * React, so the entry point must call this at module scope.
 */
export function registerCallEndedTask(): void {
  defineTask<NotificationTaskPayload>(TASK_NAME, ({ data }) => stopRinging(data));
  void registerTaskAsync(TASK_NAME);
}
