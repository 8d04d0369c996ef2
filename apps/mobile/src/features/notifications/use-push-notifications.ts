import { router } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useActiveAddress } from '@/features/addresses/use-active-address';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { usePermissionPrompt } from '@/hooks/use-permission';
import { useAdapters } from '@/platform/adapters';
import { useAppDispatch } from '@/store/hooks';
import { activeAddressSelected } from '@/store/preferences-slice';
import { parseNotificationTarget } from './notification-target';
import { useNotificationPermission } from './use-notification-permission';
import { useRegisterDevice } from './use-register-device';

/** The Android channel ids that the server's alerts name. */
const CHANNEL_IDS = ['calls', 'events', 'barrier', 'access'] as const;

/** Sets up push for the signed-in session. Call it once. */
export function usePushNotifications(): void {
  useNotificationChannels();
  useDeviceRegistration();
  useNotificationTaps();

  // The prompt waits for the first address: only then does the resident have a door that rings.
  const hasAddress = useActiveAddress() !== undefined;
  usePermissionPrompt(useNotificationPermission(), hasAddress);
}

function useNotificationChannels(): void {
  const { t } = useTranslation('notifications');
  const { pushGateway } = useAdapters();

  useEffect(() => {
    void pushGateway.setChannels(CHANNEL_IDS.map((id) => ({ id, name: t(`channels.${id}`) })));
  }, [pushGateway, t]);
}

function useDeviceRegistration(): void {
  const { pushGateway } = useAdapters();
  const isOnline = useIsOnline();
  const registerDevice = useRegisterDevice();

  useEffect(() => {
    if (isOnline) void registerDevice();
  }, [isOnline, registerDevice]);
  useEffect(() => pushGateway.onTokenChange(registerDevice), [pushGateway, registerDevice]);
  useAppStateChange((appState) => {
    if (appState === 'active') void registerDevice();
  });
}

function useNotificationTaps(): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = useAdapters();

  useEffect(
    () =>
      pushGateway.onEvent((payload) => {
        const target = parseNotificationTarget(payload);
        if (!target) return;
        dispatch(activeAddressSelected(target.addressId));
        router.navigate(target.href);
      }),
    [dispatch, pushGateway],
  );
}
