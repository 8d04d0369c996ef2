import { apiStub, buildError, buildParentsAddress } from '@test/api-stub';
import { pressButton, selectOption } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { renderApp, restartApp, waitForInitialSync } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

beforeEach(() => {
  apiStub.state.addresses.push(buildParentsAddress({ role: 'family' }));
});

it('shows a skeleton while the addresses load', async () => {
  apiStub.holdResponses('GET /addresses');

  await renderApp();

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

it('loads the addresses on Retry after a failure', async () => {
  apiStub.holdSockets();
  apiStub.setResponse('GET /addresses', buildError(500, 'internal_server_error'));
  await renderApp();
  await screen.findByText('Something went wrong. Try again.');
  const releaseResponses = apiStub.holdResponses('GET /addresses');

  await pressButton('Retry');
  apiStub.clearResponse('GET /addresses');
  releaseResponses();

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('labels the active address when there are several', async () => {
  await renderApp();

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

it('does not label the only address as active', async () => {
  apiStub.state.addresses.pop();

  await renderApp();
  await screen.findByText('Entrance 2');

  expect(screen.queryByText('Active')).not.toBeOnTheScreen();
});

it('keeps the tapped address active after a restart', async () => {
  await renderApp();
  await selectOption(/^Parents/);

  await restartApp();

  expect(await screen.findByRole('radio', { name: /^Parents/ })).toBeChecked();
});

it('activates the first address when access to the active one is revoked', async () => {
  await renderApp();
  await waitForInitialSync();
  await selectOption(/^Parents/);

  apiStub.state.addresses.pop();
  await apiStub.emit('access.revoked');

  expect(await screen.findByRole('radio', { name: /^Home/, checked: true })).toBeOnTheScreen();
  expect(screen.queryByText('Parents')).not.toBeOnTheScreen();
});

it('deletes cached images when an address was lost while the app was closed', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
  await renderApp();
  await screen.findByText('Parents');
  setNetworkConnected(false);
  apiStub.state.addresses.pop();

  await restartApp();
  setNetworkConnected(true);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
});

it('deletes cached images when a camera was unshared while the app was closed', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
  await renderApp();
  await screen.findByText('Parking');
  setNetworkConnected(false);
  apiStub.state.cameras.pop();

  await restartApp();
  setNetworkConnected(true);

  await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
});

it('switches the active address from the overline of another tab', async () => {
  await renderApp({ route: '/calls' });

  await pressButton('Lesnaya 12, flat 48');
  await selectOption(/^Parents/);

  expect(await screen.findByRole('button', { name: 'Sadovaya 5, flat 17' })).toBeOnTheScreen();
});
