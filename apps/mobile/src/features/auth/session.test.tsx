import AsyncStorage from '@react-native-async-storage/async-storage';
import { apiStub, buildError } from '@test/api-stub';
import { setAppState } from '@test/app-state';
import { createFakeAdapters, renderApp, restartApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';

function renderWithExpiredAccessToken() {
  const { tokenStorage } = createFakeAdapters();
  tokenStorage.tokens = { ...apiStub.state.tokens, accessToken: 'expired-access-token' };
  return renderApp({ adapters: { tokenStorage } });
}

it('stays signed in after a restart', async () => {
  await renderApp();

  await restartApp();

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('shares one refresh between the requests and the socket that find the token expired', async () => {
  const { adapters } = await renderWithExpiredAccessToken();

  await waitFor(() => expect(adapters.tokenStorage.tokens).toEqual(apiStub.state.tokens));
  await apiStub.waitForSocket();

  expect(apiStub.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('stays signed in when the refresh request fails', async () => {
  apiStub.setResponse('POST /auth/refresh', buildError(503, 'service_unavailable'));

  const { adapters } = await renderWithExpiredAccessToken();

  expect(await screen.findByText('Couldn’t load')).toBeOnTheScreen();
  expect(adapters.tokenStorage.tokens).not.toBeNull();
});

it('signs out when the server refuses the refresh token', async () => {
  apiStub.setResponse('POST /auth/refresh', buildError(401, 'unauthorized'));

  await renderWithExpiredAccessToken();

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it('stays signed in while the keychain is locked, and loads once it is unlocked', async () => {
  const { tokenStorage } = createFakeAdapters();
  tokenStorage.isLocked = true;
  await renderApp({ adapters: { tokenStorage } });
  await screen.findByText('Couldn’t load');

  tokenStorage.isLocked = false;
  setAppState('active');

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('stays signed in when a push starts the app before the first unlock', async () => {
  await renderApp();
  setAppState('background');
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Failed to read storage file'));

  await restartApp();

  expect(await screen.findByText('Entrance 2')).toBeOnTheScreen();
});

it('signs out when another device revokes the session', async () => {
  await renderApp();

  await apiStub.emit('session.revoked');

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen();
});

it('deletes downloaded clips when the session ends', async () => {
  const { fileSharing } = (await renderApp()).adapters;
  fileSharing.downloadedUrls.push('https://media.test/clip.mp4');

  await apiStub.emit('session.revoked');

  await waitFor(() => expect(fileSharing.downloadedUrls).toEqual([]));
});

it('dismisses delivered notifications when the session ends', async () => {
  const { pushGateway } = (await renderApp()).adapters;
  pushGateway.deliveredNotificationCount = 2;

  await apiStub.emit('session.revoked');

  await waitFor(() => expect(pushGateway.deliveredNotificationCount).toBe(0));
});
