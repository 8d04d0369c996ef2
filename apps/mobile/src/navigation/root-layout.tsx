import { useTheme } from '@kalitka/ui';
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  Stack,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import * as SystemUi from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { useAppServices } from '@/app-services';
import { ToastHost } from '@/components/toast';
import { useSignOutCleanup } from '@/features/auth/use-sign-out-cleanup';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { useAppSelector } from '@/store/hooks';
import { selectUserId } from '@/store/session-slice';
import { STACK_OPTIONS } from './stack-options';

export function RootLayout() {
  const { connectivityMonitor, persistor } = useAppServices();
  const { colors, colorScheme } = useTheme();
  const isSignedIn = useAppSelector(selectUserId) !== null;
  const isDark = colorScheme === 'dark';

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [isDark, colors]);

  useSignOutCleanup(isSignedIn);
  useEffect(() => connectivityMonitor.startMonitoring(), [connectivityMonitor]);
  useEffect(() => {
    void SystemUi.setBackgroundColorAsync(colors.background);
  }, [colors]);
  // Writes to storage are throttled, and the system can end a background app at any moment.
  useAppStateChange((appState) => {
    if (appState !== 'active') void persistor.flush();
  });

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="sign-in-code" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </NavigationThemeProvider>
  );
}
