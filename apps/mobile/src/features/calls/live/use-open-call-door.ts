import { useOpenCallDoorMutation } from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import { randomUUID } from 'expo-crypto';
import type { CallCoordinator } from '../call-coordinator';

export function useOpenCallDoor(callId: string, coordinator: CallCoordinator) {
  const [sendOpenCommand, { isLoading: isOpening, error }] = useOpenCallDoorMutation();

  async function openDoor() {
    const { data: call } = await sendOpenCommand({ callId, 'Idempotency-Key': randomUUID() });
    triggerHaptic(call ? 'success' : 'error');
    if (call) coordinator.applyCall(call);
  }

  return { openDoor, isOpening, openError: error };
}
