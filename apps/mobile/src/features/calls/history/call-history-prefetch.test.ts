import { buildMissedCall } from '@test/api-stub';
import { storeCall } from '@test/call-screen';
import { setNetworkConnected } from '@test/network';
import { renderApp, restartApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

const snapshotUrl = 'https://media.test/visitor.jpg';
const prefetchImage = jest.spyOn(Image, 'prefetch');

async function renderHomeWithMissedCall() {
  prefetchImage.mockClear();
  storeCall({ ...buildMissedCall(), snapshotUrl });
  await renderApp();
  await waitFor(() => expect(prefetchImage).toHaveBeenCalled());
}

it('stores the snapshots of recent calls on disk', async () => {
  await renderHomeWithMissedCall();

  expect(prefetchImage).toHaveBeenCalledWith(snapshotUrl, 'disk');
});

it('shows a history that was never opened after a cold start without a network', async () => {
  await renderHomeWithMissedCall();
  setNetworkConnected(false);

  await restartApp({ route: '/calls' });

  expect(await screen.findByRole('button', { name: /^Entrance 2, Missed/ })).toBeOnTheScreen();
});
