import { useInterFonts } from '@kalitka/ui';
import { type PropsWithChildren, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { AdaptersContext, type PlatformAdapters } from '@/platform/adapters';
import { AppServicesContext, createAppServices } from './app-services';
import { AppearanceProvider } from './appearance-provider';

export interface AppProps {
  adapters: PlatformAdapters;
  apiBaseUrl: string;
}

export function AppProviders({ adapters, apiBaseUrl, children }: PropsWithChildren<AppProps>) {
  const [services] = useState(() => createAppServices(apiBaseUrl, adapters.tokenStorage));
  const areFontsReady = useInterFonts();

  return (
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <AppServicesContext value={services}>
          <StoreProvider store={services.store}>
            <PersistGate persistor={services.persistor}>
              {areFontsReady && <AppearanceProvider>{children}</AppearanceProvider>}
            </PersistGate>
          </StoreProvider>
        </AppServicesContext>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}
