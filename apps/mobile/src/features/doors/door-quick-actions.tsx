import type { Door } from '@kalitka/api-client';
import { ConfirmationSheet } from '@kalitka/ui';
import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/toast';
import { useActiveAddress } from '@/features/addresses/use-active-address';
import { useAddressLine } from '@/features/addresses/use-address-line';
import { useAdapters } from '@/platform/adapters';
import type { QuickActionSelection } from '@/platform/quick-actions';
import { useAppDispatch, useAppStore } from '@/store/hooks';
import { selectUserId } from '@/store/session-slice';
import { openDoor } from './open-door';

/**
 * Offers a home-screen quick action for each door of the active address. An action carries a door
 * id and no URL, so that no deep link can open a door.
 */
export function DoorQuickActions() {
  const { t } = useTranslation('doors');
  const { quickActions } = useAdapters();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const address = useActiveAddress();
  const addressLine = useAddressLine(address);
  const [unconfirmedDoor, setUnconfirmedDoor] = useState<Door | null>(null);

  function openDoorOnHome(door: Door) {
    setUnconfirmedDoor(null);
    void dispatch(openDoor(door));
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/');
  }

  // The door comes from the cached address. Waiting for the network could open it minutes late.
  const handleSelection = useEffectEvent(
    ({ actionId, needsConfirmation }: QuickActionSelection) => {
      const door = address?.doors.find(({ id }) => id === actionId);
      if (!door) showErrorToast(t('unknownDoor'));
      else if (needsConfirmation) setUnconfirmedDoor(door);
      else openDoorOnHome(door);
    },
  );

  useEffect(() => {
    return quickActions.onActionSelected((selection) => handleSelection(selection));
  }, [quickActions]);

  useEffect(() => {
    const actions = address?.doors.map((door) => ({
      id: door.id,
      title: t('openDoor', { name: door.name }),
      subtitle: address.label,
    }));
    void quickActions.setActions(actions ?? []);

    // Android also unmounts the app when it destroys the activity; the actions must outlive that.
    return () => {
      if (selectUserId(store.getState()) === null) void quickActions.setActions([]);
    };
  }, [quickActions, store, address, t]);

  if (!unconfirmedDoor || !addressLine) return null;
  return (
    <ConfirmationSheet
      isVisible
      isDestructive={false}
      title={t('confirmOpen', { name: unconfirmedDoor.name })}
      message={addressLine}
      confirmLabel={t('confirmOpenAction')}
      onConfirm={() => openDoorOnHome(unconfirmedDoor)}
      onClose={() => setUnconfirmedDoor(null)}
    />
  );
}
