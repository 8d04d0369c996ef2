import { apiStub, buildAddress } from '@test/api-stub';
import { setAppState } from '@test/app-state';
import { advanceClock } from '@test/clock';
import { setNetworkConnected } from '@test/network';
import { renderApp, restartApp, waitForInitialSync } from '@test/render-app';
import { screen } from '@testing-library/react-native';

async function renderLoadedHome() {
  await renderApp();
  await screen.findByText('Entrance 2');
  await waitForInitialSync();
}

function setServerReachable(isReachable: boolean) {
  apiStub.setReachable(isReachable);
  // The app notices the server's return at its next health check.
  if (isReachable) advanceClock(3_000);
}

it('disables Open and says why in airplane mode', async () => {
  await renderLoadedHome();

  setNetworkConnected(false);

  expect(screen.getByRole('button', { name: 'Open Entrance 2' })).toBeDisabled();
  expect(screen.getAllByText('Needs internet')).toHaveLength(2);
});

it('shows the cached list with its time stamp after a cold start without a network', async () => {
  await renderLoadedHome();
  setNetworkConnected(false);

  await restartApp();

  expect(await screen.findByText(/^Updated (today|yesterday) at \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByText('Entrance 2')).toBeOnTheScreen();
});

it('explains an uncached list while offline', async () => {
  setNetworkConnected(false);

  await renderApp();

  expect(await screen.findByText(/will load by itself/)).toBeOnTheScreen();
});

it('treats an unreachable server like no network', async () => {
  await renderLoadedHome();

  apiStub.setReachable(false);

  expect(await screen.findByText('No internet')).toBeOnTheScreen();
});

it.each([
  { cause: 'network', setAvailable: setNetworkConnected },
  { cause: 'server', setAvailable: setServerReachable },
])('refreshes without a tap when the $cause is back', async ({ setAvailable }) => {
  await renderLoadedHome();
  setAvailable(false);
  await screen.findByText('No internet');
  apiStub.state.addresses = [buildAddress({ label: 'Dacha' })];

  setAvailable(true);

  expect(await screen.findByText('Dacha')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Open Entrance 2', disabled: false }),
  ).toBeOnTheScreen();
});

it('goes online on waking when NetInfo has missed the return of the network', async () => {
  await renderLoadedHome();
  setNetworkConnected(false);
  apiStub.setReachable(true);

  setAppState('active');

  expect(
    await screen.findByRole('button', { name: 'Open Entrance 2', disabled: false }),
  ).toBeOnTheScreen();
});

it('loads the changes that it missed while the socket was disconnected', async () => {
  await renderLoadedHome();

  apiStub.disconnectSockets();
  apiStub.state.addresses = [buildAddress({ label: 'Dacha' })];

  expect(await screen.findByText('Dacha')).toBeOnTheScreen();
});
