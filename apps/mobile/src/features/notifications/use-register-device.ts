import { useRegisterDeviceTokenMutation } from '@kalitka/api-client';
import { useCallback } from 'react';
import { Platform } from 'react-native';
import { useAdapters } from '@/platform/adapters';
import { useAppSelector } from '@/store/hooks';
import { selectUserId } from '@/store/session-slice';

/** Returns a function that sends this phone's tokens to the server and resolves with its success. */
export function useRegisterDevice(): () => Promise<boolean> {
  const { pushGateway } = useAdapters();
  const userId = useAppSelector(selectUserId);
  const [saveTokens] = useRegisterDeviceTokenMutation();

  return useCallback(async () => {
    if (!userId) return false;
    const platform = Platform.OS === 'ios' ? 'ios' : 'android';
    try {
      const { pushToken, callToken } = await pushGateway.register(userId, platform);
      await saveTokens({ registerDeviceTokenRequest: { platform, pushToken, callToken } }).unwrap();
      return true;
    } catch {
      // APNs, FCM or the server is unreachable. The Call check screen shows the missing token.
      return false;
    }
  }, [pushGateway, saveTokens, userId]);
}
