import { useListCamerasQuery } from '@kalitka/api-client';
import { Stack } from 'expo-router';
import { useLinkAccountRedirect } from '@/features/accounts/use-link-account-redirect';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';
import { CallHistoryPrefetch } from '@/features/calls/history/call-history-prefetch';
import { CallOverlay } from '@/features/calls/live/call-overlay';
import { useEarlyMicrophonePrompt } from '@/features/calls/use-early-microphone-prompt';
import { DoorQuickActions } from '@/features/doors/door-quick-actions';
import { usePushNotifications } from '@/features/notifications/use-push-notifications';
import { useLanguageSync } from '@/features/settings/use-language-sync';
import { SocketProvider } from '@/realtime/socket-provider';
import { useLiveUpdates } from '@/realtime/use-live-updates';
import { usePurgeOnLostAccess } from '@/store/use-purge-on-lost-access';
import { STACK_OPTIONS } from './stack-options';

export function SignedInLayout() {
  return (
    <SocketProvider>
      <SignedInStack />
      <DoorQuickActions />
      <CallHistoryPrefetch />
      <CallOverlay />
    </SocketProvider>
  );
}

function SignedInStack() {
  useLiveUpdates();
  usePurgeOnLostAccess(useAddressesQuery().currentData?.items);
  usePurgeOnLostAccess(useListCamerasQuery({}).currentData?.items);
  useLanguageSync();
  usePushNotifications();
  useEarlyMicrophonePrompt();
  useLinkAccountRedirect();

  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
