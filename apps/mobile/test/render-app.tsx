import './network';
import './unmock-reanimated';
import { createFakeAdapters, type FakeAdapters } from '@kalitka/fakes';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnknownAction } from '@reduxjs/toolkit';
import { cleanupAsync, configure, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppProviders } from '@/app-providers';
import { useAppServices } from '@/app-services';
import type { Language } from '@/i18n/language';
import { languageSelected } from '@/store/preferences-slice';
import { sessionStarted } from '@/store/session-slice';
import { apiStub } from './api-stub';
import { startClock } from './clock';
import { waitForRequests } from './requests';

export { createFakeAdapters };

/** Below the app's ring timeout, which would otherwise end a call that a test expects to end. */
const WAIT_TIMEOUT_MS = 50_000;
/** The first start in a test file also loads every route. */
const START_TIMEOUT_MS = 90_000;

type AppServices = ReturnType<typeof useAppServices>;

interface RenderAppOptions {
  route?: string;
  isSignedIn?: boolean;
  language?: Language;
  adapters?: Partial<FakeAdapters>;
}

let runningApp: (AppServices & { adapters: FakeAdapters }) | undefined;

configure({ asyncUtilTimeout: WAIT_TIMEOUT_MS });

beforeEach(async () => {
  // Responses and socket events arrive on their own schedule, so no act() scope can contain them.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  startClock();
  await AsyncStorage.clear();
});

afterEach(stopApp);

async function stopApp() {
  await cleanupAsync();
  // A pending write of this app must not reach the storage after the next one has started.
  runningApp?.persistor.pause();
  await runningApp?.persistor.flush();
  runningApp = undefined;
}

function getRunningApp() {
  if (!runningApp) throw new Error('The app is not running; call renderApp first');
  return runningApp;
}

interface AppGateProps extends PropsWithChildren {
  onServicesReady(services: AppServices): void;
}

/** Passes the rehydrated store to the test before the first screen mounts. */
function AppGate({ onServicesReady, children }: AppGateProps) {
  const services = useAppServices();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    onServicesReady(services);
    setIsReady(true);
  }, [onServicesReady, services]);

  return isReady && <View testID="app-root">{children}</View>;
}

async function startApp(
  route: string,
  adapters: FakeAdapters,
  initialActions: UnknownAction[] = [],
) {
  function handleServicesReady(services: AppServices) {
    for (const action of initialActions) services.store.dispatch(action);
    runningApp = { ...services, adapters };
  }

  renderRouter('./app', {
    initialUrl: route,
    wrapper: ({ children }) => (
      <AppProviders adapters={adapters} apiBaseUrl={apiStub.url}>
        <AppGate onServicesReady={handleServicesReady}>{children}</AppGate>
      </AppProviders>
    ),
  });
  // renderRouter installs a fake clock that never ticks.
  startClock();

  await screen.findByTestId('app-root', {}, { timeout: START_TIMEOUT_MS });
  return getRunningApp();
}

/** Starts the whole app at `route`, with fake adapters, against the API stub. */
export function renderApp({
  route = '/',
  isSignedIn = true,
  language,
  ...options
}: RenderAppOptions = {}) {
  const adapters = { ...createFakeAdapters(), ...options.adapters };
  if (isSignedIn) adapters.tokenStorage.tokens ??= { ...apiStub.state.tokens };

  return startApp(route, adapters, [
    ...(isSignedIn ? [sessionStarted(apiStub.state.profile.id)] : []),
    ...(language ? [languageSelected(language)] : []),
  ]);
}

/**
 * Waits until the socket has connected and the refetch that this starts has finished. A change of
 * `apiStub.state` before then can reach the app without the event or action under test.
 */
export async function waitForInitialSync(): Promise<void> {
  const { store } = getRunningApp();
  // The app requests this route when its socket connects.
  await waitForRequests('GET /calls/active');
  await waitFor(() => {
    const queries = Object.values(store.getState().api.queries);
    expect(queries).not.toContainEqual(expect.objectContaining({ status: 'pending' }));
  });
}

/** A cold start: only AsyncStorage and the keychain survive. */
export async function restartApp({ route = '/' }: Pick<RenderAppOptions, 'route'> = {}) {
  const { tokenStorage } = getRunningApp().adapters;
  await stopApp();
  return startApp(route, { ...createFakeAdapters(), tokenStorage });
}
