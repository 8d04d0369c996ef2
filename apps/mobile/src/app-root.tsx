import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { type AppProps, AppProviders } from './app-providers';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('../app');

export function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <AppRouter />
    </AppProviders>
  );
}

/** Mounts once the fonts and the stored state have loaded. */
function AppRouter() {
  useEffect(() => SplashScreen.hide(), []);
  return <ExpoRoot context={routeContext} />;
}
