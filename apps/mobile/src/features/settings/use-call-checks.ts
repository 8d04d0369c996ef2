import {
  useGetProfileQuery,
  useUpdateAddressMutation,
  useUpdateProfileMutation,
} from '@kalitka/api-client';
import type { ButtonProps, IconName } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/toast';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';
import { useMicrophonePermission } from '@/features/calls/use-microphone-permission';
import { useCallTokenStatus } from '@/features/notifications/use-call-token-status';
import { useNotificationPermission } from '@/features/notifications/use-notification-permission';
import type { PermissionState } from '@/hooks/use-permission';

export interface CallCheck {
  icon: IconName;
  title: string;
  description: string;
  /** `undefined` until the check has finished. */
  isPassed: boolean | undefined;
  fix: ButtonProps;
}

/** Everything that a call needs in order to ring this phone and be answered. */
export function useCallChecks(): CallCheck[] {
  return [
    usePermissionCheck('notifications', useNotificationPermission()),
    usePermissionCheck('microphone', useMicrophonePermission()),
    useCallTokenCheck(),
    useCallSwitchCheck(),
  ];
}

function usePermissionCheck(
  name: 'notifications' | 'microphone',
  { status, requestAccess }: PermissionState,
): CallCheck {
  const { t } = useTranslation(['settings', 'common']);
  const isPassed = status && status === 'granted';

  return {
    icon: name === 'microphone' ? 'mic-outline' : 'notifications-outline',
    title: t(`callCheck.${name}.title`),
    description: isPassed ? t('callCheck.allowed') : t(`callCheck.${name}.failed`),
    isPassed,
    fix: {
      label: status === 'denied' ? t('common:actions.openSettings') : t('callCheck.allow'),
      onPress: requestAccess,
    },
  };
}

function useCallTokenCheck(): CallCheck {
  const { t } = useTranslation(['settings', 'common']);
  const isOnline = useIsOnline();
  const { query, isRegistered, isRegistering, registerToken } = useCallTokenStatus();
  const isPassed = isOnline && !query.isError && isRegistered;
  const result = t(isPassed ? 'callCheck.callToken.passed' : 'callCheck.callToken.failed');

  return {
    icon: 'phone-portrait-outline',
    title: t('callCheck.callToken.title'),
    description: isOnline ? result : t('common:offline.required'),
    isPassed,
    fix: {
      label: t('callCheck.callToken.fix'),
      isLoading: isRegistering,
      isDisabled: !isOnline,
      onPress: registerToken,
    },
  };
}

function useCallSwitchCheck(): CallCheck {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const profileQuery = useGetProfileQuery();
  const mutedAddresses =
    useAddressesQuery().currentData?.items.filter(({ callsMuted }) => callsMuted) ?? [];
  const [updateProfile, profileUpdate] = useUpdateProfileMutation();
  const [updateAddress] = useUpdateAddressMutation();
  const areAllCallsOff = profileQuery.currentData?.notifyCalls === false;

  function describeSwitches() {
    if (areAllCallsOff) return t('callCheck.switches.allOff');
    if (mutedAddresses.length === 0) return t('callCheck.switches.passed');
    return t('callCheck.switches.muted', {
      labels: mutedAddresses.map(({ label }) => label).join(', '),
    });
  }

  function enableAllCalls() {
    const requests = [
      updateProfile({ updateProfileRequest: { notifyCalls: true } }),
      ...mutedAddresses.map(({ id }) =>
        updateAddress({ addressId: id, updateAddressRequest: { callsMuted: false } }),
      ),
    ];
    Promise.all(requests.map((request) => request.unwrap())).catch(showErrorToast);
  }

  return {
    icon: 'call-outline',
    title: t('notifications.notifyCalls.title'),
    description: describeSwitches(),
    isPassed: profileQuery.isLoading ? undefined : !areAllCallsOff && mutedAddresses.length === 0,
    fix: {
      label: t('callCheck.switches.fix'),
      isLoading: profileUpdate.isLoading,
      isDisabled: !isOnline,
      onPress: enableAllCalls,
    },
  };
}
