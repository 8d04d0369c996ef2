import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/toast';
import { useActiveAddress } from '@/features/addresses/use-active-address';
import { useAdapters } from '@/platform/adapters';
import { useAppDispatch } from '@/store/hooks';
import { openDoor } from './open-door';

/**
 * Offers a home-screen quick action for each door of the active address. An action carries a door
 * id and no URL, so that no deep link can open a door.
 */
export function useDoorQuickActions() {
  const { t } = useTranslation('doors');
  const { quickActions } = useAdapters();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const address = useActiveAddress();

  // The door comes from the cached address. Waiting for the network could open it minutes late.
  const handleAction = useEffectEvent((doorId: string) => {
    const door = address?.doors.find(({ id }) => id === doorId);
    if (!door) return showErrorToast(t('unknownDoor'));
    void dispatch(openDoor(door));
    router.navigate('/');
  });

  useEffect(() => {
    const unsubscribe = quickActions.onActionSelected((doorId) => handleAction(doorId));
    return () => {
      unsubscribe();
      void quickActions.setActions([]);
    };
  }, [quickActions]);

  useEffect(() => {
    const actions = address?.doors.map((door) => ({
      id: door.id,
      title: t('openDoor', { name: door.name }),
      subtitle: address.label,
    }));
    void quickActions.setActions(actions ?? []);
  }, [quickActions, address, t]);
}
