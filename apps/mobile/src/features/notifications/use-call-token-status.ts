import { useGetDeviceTokenStatusQuery } from '@kalitka/api-client';
import { useTransition } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '@/components/toast';
import { useRegisterDevice } from './use-register-device';

/** Whether the server can ring this phone, and the action that repairs it. */
export function useCallTokenStatus() {
  const { t } = useTranslation('notifications');
  const query = useGetDeviceTokenStatusQuery();
  const registerDevice = useRegisterDevice();
  const [isRegistering, startRegistration] = useTransition();

  function registerToken() {
    startRegistration(async () => {
      if (!(await registerDevice())) showErrorToast(t('registrationFailed'));
    });
  }

  return { query, isRegistered: query.currentData?.hasCallToken, isRegistering, registerToken };
}
