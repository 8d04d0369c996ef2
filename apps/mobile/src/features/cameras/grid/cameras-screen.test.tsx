import { apiStub, buildCamera, buildParentsAddress, PARENTS_ADDRESS_ID } from '@test/api-stub';
import { findVideoPlayer, LIVE_PLAYLIST_NAME } from '@test/camera-player';
import { pressButton } from '@test/interactions';
import { mountedVideoPlayers } from '@test/mocks/expo-video';
import { renderApp, waitForInitialSync } from '@test/render-app';
import { act, screen } from '@testing-library/react-native';
import { activeAddressSelected } from '@/store/preferences-slice';

it('shows a heading for each group that has a camera', async () => {
  apiStub.state.cameras.push(buildCamera({ id: 'room', name: 'Living room', group: 'personal' }));
  await renderApp({ route: '/cameras' });

  expect(await screen.findByRole('heading', { name: 'Yard' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Personal' })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Floor' })).not.toBeOnTheScreen();
});

it('starts no stream for a tile', async () => {
  await renderApp({ route: '/cameras' });
  await screen.findByRole('button', { name: 'Parking camera' });

  expect(mountedVideoPlayers.size).toBe(0);
});

it.each(['/cameras', '/'])('opens the live stream from a tile on %s', async (route) => {
  await renderApp({ route });

  await pressButton('Parking camera');

  expect((await findVideoPlayer(LIVE_PLAYLIST_NAME)).playing).toBe(true);
});

it('marks a camera that goes offline', async () => {
  await renderApp({ route: '/cameras' });
  await screen.findByRole('button', { name: 'Parking camera' });
  await waitForInitialSync();

  apiStub.state.cameras = [buildCamera({ online: false })];
  await apiStub.emit('resource.changed', { resource: 'cameras' });

  // The timeout is below the polling interval, so only the socket event can update the tile.
  expect(await screen.findByText('Camera offline', {}, { timeout: 15_000 })).toBeOnTheScreen();
});

it("shows only the active address's cameras", async () => {
  apiStub.state.addresses.push(buildParentsAddress());
  apiStub.state.cameras.push(
    buildCamera({ id: 'porch', name: 'Porch', addressId: PARENTS_ADDRESS_ID }),
  );
  const { store } = await renderApp({ route: '/cameras' });
  await screen.findByRole('button', { name: 'Parking camera' });

  act(() => void store.dispatch(activeAddressSelected(PARENTS_ADDRESS_ID)));

  expect(await screen.findByRole('button', { name: 'Porch camera' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Parking camera' })).not.toBeOnTheScreen();
});

it('explains an address without cameras', async () => {
  apiStub.state.cameras = [];
  await renderApp({ route: '/cameras' });

  expect(await screen.findByText('No cameras here yet')).toBeOnTheScreen();
});
