import { api, type Door } from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';
import { showErrorToast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import type { AppThunk } from '@/store/store';
import {
  type DoorCommandStatus,
  doorCommandChanged,
  selectDoorCommandStatus,
} from './door-commands-slice';
import { describeOpenError } from './open-error';

/** Sends one open command and reports its result. It is never retried automatically. */
export function openDoor(door: Door): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectDoorCommandStatus(getState(), door.id) !== 'idle') return;
    const setStatus = (status: DoorCommandStatus) =>
      dispatch(doorCommandChanged({ doorId: door.id, status }));

    setStatus('opening');
    // The key lets the server recognise a request that the phone's HTTP stack has resent.
    const command = { doorId: door.id, addressId: door.addressId, 'Idempotency-Key': randomUUID() };
    const { error } = await dispatch(api.endpoints.openDoor.initiate(command, { track: false }));

    if (error) {
      setStatus('idle');
      triggerHaptic('error');
      const { title, message } = describeOpenError(error);
      showErrorToast(title, message ?? door.name);
      return;
    }
    setStatus('opened');
    triggerHaptic('success');
    AccessibilityInfo.announceForAccessibility(i18n.t('doors:doorOpened', { name: door.name }));
  };
}
