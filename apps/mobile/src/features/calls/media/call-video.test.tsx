import { apiStub, buildCall, buildError, buildMissedCall } from '@test/api-stub';
import { pressCallButton, publishCall, renderIdleApp, renderRingingCall } from '@test/call-screen';
import { advanceClock } from '@test/clock';
import { createFakeAdapters } from '@test/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const VIDEO_ROUTE = 'POST /calls/:id/video';

it('shows the snapshot until the first frame', async () => {
  const releaseVideo = apiStub.holdResponses(VIDEO_ROUTE);
  await renderRingingCall();
  expect(screen.getByLabelText('Snapshot of the visitor')).toBeOnTheScreen();

  releaseVideo();

  expect(await screen.findByText('Live')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Snapshot of the visitor')).not.toBeOnTheScreen();
});

it('connects through the ICE servers of the call', async () => {
  const iceServers = [{ urls: ['turn:turn.test'], username: 'user', credential: 'secret' }];
  const { adapters } = await renderIdleApp();

  await publishCall(buildCall({ iceServers }));

  await screen.findByText('Live');
  expect(adapters.webRtc.getLastConnection('video')?.iceServers).toEqual(iceServers);
});

it('switches from fill to fit', async () => {
  await renderRingingCall();
  await screen.findByTestId('fake-video-cover');

  await pressCallButton('Show the whole picture');

  expect(screen.getByTestId('fake-video-contain')).toBeOnTheScreen();
});

it('closes the connection when the call ends', async () => {
  const { adapters } = await renderRingingCall();

  await publishCall(buildMissedCall());

  await waitFor(() =>
    expect(adapters.webRtc.getLastConnection('video')?.connectionState).toBe('closed'),
  );
});

describe('the snapshot fallback', () => {
  it('starts when negotiation fails', async () => {
    apiStub.setResponse(VIDEO_ROUTE, buildError(502, 'panel_unreachable'));

    await renderRingingCall();

    expect(await screen.findByTestId('panel-snapshot')).toBeOnTheScreen();
  });

  it('starts when no frame decodes', async () => {
    const { webRtc } = createFakeAdapters();
    webRtc.canDecodeVideo = false;

    await renderRingingCall({ adapters: { webRtc } });
    await screen.findByTestId('fake-video-cover');

    advanceClock(3_000);

    expect(await screen.findByTestId('panel-snapshot')).toBeOnTheScreen();
  });

  it('starts when a live connection fails', async () => {
    const { adapters } = await renderRingingCall();
    await screen.findByText('Live');

    act(() => adapters.webRtc.getLastConnection('video')?.setConnectionState('failed'));

    expect(screen.getByTestId('panel-snapshot')).toBeOnTheScreen();
  });

  it('requests the next snapshot after the last one has loaded', async () => {
    apiStub.setResponse(VIDEO_ROUTE, buildError(502, 'panel_unreachable'));
    await renderRingingCall();
    const snapshot = await screen.findByTestId('panel-snapshot');

    fireEvent(snapshot, 'loadEnd');
    advanceClock(1_000);

    const expectedSource = [{ uri: `${buildCall().liveSnapshotUrl}?t=1` }];
    await waitFor(() => expect(snapshot).toHaveProp('source', expectedSource));
  });
});
