import { Platform } from 'react-native';
import { useActiveAddress } from '@/features/addresses/use-active-address';
import { useNotificationPermission } from '@/features/notifications/use-notification-permission';
import { usePermissionPrompt } from '@/hooks/use-permission';
import { useMicrophonePermission } from './use-microphone-permission';

/**
 * Requests the microphone after the notification prompt, because iOS cannot prompt during a call
 * that is answered on the lock screen. Android opens the app on an answer, and prompts then.
 */
export function useEarlyMicrophonePrompt(): void {
  const hasAddress = useActiveAddress() !== undefined;
  const { status } = useNotificationPermission();
  const isNotificationPromptAnswered = status === 'granted' || status === 'denied';

  usePermissionPrompt(
    useMicrophonePermission(),
    Platform.OS === 'ios' && hasAddress && isNotificationPromptAnswered,
  );
}
