import {
  type ApiError,
  toApiError,
  useSendSignInCodeMutation,
  useVerifySignInCodeMutation,
} from '@kalitka/api-client';
import { triggerHaptic } from '@kalitka/ui';
import * as Device from 'expo-device';
import { useState } from 'react';
import { Platform } from 'react-native';
import { useTimer } from '@/hooks/use-timer';
import { useLanguage } from '@/i18n/use-language';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session-actions';

/** The wrong code that starts the lockout already states its duration. */
const LOCKOUT_ERROR_CODES = ['sign_in_locked', 'wrong_code'];

/** The two sign-in requests, with their shared error and lockout state. */
export function useSignIn() {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [sendSignInCode, { isLoading: isSendingCode }] = useSendSignInCodeMutation();
  const [verifySignInCode, { isLoading: isVerifyingCode }] = useVerifySignInCodeMutation();
  const [lockoutSeconds, startLockout] = useTimer();
  const [error, setError] = useState<ApiError>();

  function handleFailure(cause: unknown) {
    const apiError = toApiError(cause);
    triggerHaptic('error');
    const { code, retryAfterSeconds } = apiError;
    if (retryAfterSeconds && LOCKOUT_ERROR_CODES.includes(code)) startLockout(retryAfterSeconds);
    else setError(apiError);
  }

  function clearFailure() {
    setError(undefined);
    startLockout(0);
  }

  /** Resolves to the seconds until another code can be sent, or to `null` on failure. */
  async function sendCode(phone: string) {
    clearFailure();
    const result = await sendSignInCode({ sendSignInCodeRequest: { phone, language } });
    if (result.data) return result.data.resendAfterSeconds;

    // A code that was sent moments ago is still valid, so the user can go on with it.
    const { code, retryAfterSeconds } = toApiError(result.error);
    if (code === 'code_already_sent') return retryAfterSeconds ?? 0;
    handleFailure(result.error);
    return null;
  }

  /** Resolves to the failure, or to `null` once the session has started. */
  async function verifyCode(phone: string, code: string) {
    clearFailure();
    const platform = Platform.select({ ios: 'ios', android: 'android' } as const);
    try {
      const { user, ...tokens } = await verifySignInCode({
        verifySignInCodeRequest: { phone, code, language, platform, deviceName: Device.modelName },
      }).unwrap();
      await dispatch(startSession(user.id, tokens));
      return null;
    } catch (cause) {
      handleFailure(cause);
      return toApiError(cause);
    }
  }

  return {
    sendCode,
    verifyCode,
    clearFailure,
    isSendingCode,
    isVerifyingCode,
    error,
    lockoutSeconds,
  };
}
