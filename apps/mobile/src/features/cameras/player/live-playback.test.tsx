import { apiStub, buildCall, buildCamera } from '@test/api-stub';
import { setAppState } from '@test/app-state';
import { findVideoPlayer, LIVE_PLAYLIST_NAME, loadVideo, renderPlayer } from '@test/camera-player';
import { pressButton, toggleSwitch } from '@test/interactions';
import { mountedVideoPlayers } from '@test/mocks/expo-video';
import { setNetworkConnected } from '@test/network';
import { waitForInitialSync } from '@test/render-app';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

async function startLiveStream() {
  await renderPlayer();
  await waitForInitialSync();
  return loadVideo(LIVE_PLAYLIST_NAME);
}

async function emitStreamError() {
  const player = await findVideoPlayer(LIVE_PLAYLIST_NAME);
  act(() => player.emitStatus('error'));
}

/** Returns nothing: an awaited `act` result keeps its scope open while responses arrive. */
function openEventsScreen(): void {
  act(() => router.push('/events'));
}

it('plays the live stream muted', async () => {
  expect(await startLiveStream()).toMatchObject({ playing: true, muted: true });
});

it('turns the sound on', async () => {
  const player = await startLiveStream();

  await toggleSwitch('Sound');

  expect(player.muted).toBe(false);
});

it('reconnects after one stream error', async () => {
  await startLiveStream();

  await emitStreamError();

  expect(await findVideoPlayer(LIVE_PLAYLIST_NAME)).toMatchObject({
    status: 'loading',
    playing: true,
  });
});

it('shows "Camera offline" when the reconnect fails too', async () => {
  await startLiveStream();

  await emitStreamError();
  await emitStreamError();

  expect(await screen.findByText('Camera offline')).toBeOnTheScreen();
});

it('starts no stream for a camera that is known to be offline', async () => {
  apiStub.state.cameras = [buildCamera({ online: false })];
  await renderPlayer();

  expect(screen.getByText('Camera offline')).toBeOnTheScreen();
  expect(mountedVideoPlayers.size).toBe(0);
});

it('disables Pause while the camera is offline', async () => {
  apiStub.state.cameras = [buildCamera({ online: false })];
  await renderPlayer();

  expect(screen.getByRole('button', { name: 'Pause' })).toBeDisabled();
});

it('plays a fresh URL after Retry', async () => {
  await startLiveStream();
  await emitStreamError();
  await emitStreamError();
  apiStub.state.cameras = [buildCamera({ streamUrl: 'https://media.test/fresh.m3u8' })];

  await pressButton('Retry');

  expect((await findVideoPlayer('fresh.m3u8')).playing).toBe(true);
});

it('keeps the same player across an access token refresh', async () => {
  const player = await startLiveStream();

  apiStub.state.tokens.accessToken = 'rotated-access-token';
  apiStub.state.cameras = [buildCamera({ name: 'Car park' })];
  await apiStub.emit('resource.changed', { resource: 'cameras' });

  await screen.findByText('Car park');
  expect(mountedVideoPlayers.has(player)).toBe(true);
});

it.each([
  ['another screen covers it', openEventsScreen],
  ['the app goes to the background', () => setAppState('background')],
  ['the phone goes offline', () => setNetworkConnected(false)],
  ['a call rings', () => apiStub.emit('call.updated', buildCall())],
])('releases the player when %s', async (_description, interruptPlayback) => {
  await startLiveStream();

  await interruptPlayback();

  await waitFor(() => expect(mountedVideoPlayers.size).toBe(0));
});

it('resumes when the connection returns', async () => {
  await startLiveStream();
  setNetworkConnected(false);
  await screen.findByText('Video resumes when you are back online.');

  setNetworkConnected(true);

  expect((await findVideoPlayer(LIVE_PLAYLIST_NAME)).playing).toBe(true);
});

it('stops the stream when access is revoked', async () => {
  await startLiveStream();

  apiStub.state.cameras = [];
  await apiStub.emit('access.revoked');

  expect(await screen.findByText('You no longer have access to this camera.')).toBeOnTheScreen();
  expect(mountedVideoPlayers.size).toBe(0);
});

it('keeps the same player in full screen', async () => {
  const player = await startLiveStream();

  await pressButton('Full screen');

  expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  expect(mountedVideoPlayers.has(player)).toBe(true);
});

it('leaves full screen on the system back action', async () => {
  await startLiveStream();
  await pressButton('Full screen');

  act(() => router.back());

  expect(await screen.findByRole('button', { name: 'Full screen' })).toBeOnTheScreen();
});
