import type { ClipExport } from '@kalitka/api-client';
import { apiStub, buildError, buildReadyExport, PARKING_CAMERA_ID } from '@test/api-stub';
import { getYesterdayAt, renderPlayer } from '@test/camera-player';
import { pickDateTime, pressButton, selectOption } from '@test/interactions';
import { setNetworkConnected } from '@test/network';
import { waitForInitialSync } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';

/** Opens the sheet with the playhead at 13:47:20 yesterday. */
async function openSheet() {
  const { adapters } = await renderPlayer('13:47:20');
  await waitForInitialSync();
  await pressButton('Download fragment');
  return adapters.fileSharing;
}

async function requestExport() {
  await pressButton('Download');
  await screen.findByText('Queued');
}

async function completeExports(overrides?: Partial<ClipExport>) {
  apiStub.state.exports = apiStub.state.exports.map((queuedExport) => ({
    ...buildReadyExport(queuedExport),
    ...overrides,
  }));
  await apiStub.emit('resource.changed', { resource: 'exports' });
}

it('requests the selected length from the playhead, to the second', async () => {
  await openSheet();

  await selectOption('5 min');
  await requestExport();

  expect(apiStub.getRequests('POST /exports')[0]?.body).toEqual({
    cameraId: PARKING_CAMERA_ID,
    from: getYesterdayAt('13:47:20').toISOString(),
    to: getYesterdayAt('13:52:20').toISOString(),
  });
});

it('refuses a range over 10 minutes without sending it', async () => {
  await openSheet();

  await pickDateTime(/^End/, getYesterdayAt('14:00'));
  await pressButton('Download');

  expect(await screen.findByText('A fragment can be up to 10 minutes long.')).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /exports')).toHaveLength(0);
});

it("refuses a start before the camera's retention without sending it", async () => {
  await openSheet();

  await pickDateTime(/^Start/, getYesterdayAt('13:00').subtract(7, 'day'));
  await selectOption('5 min');
  await pressButton('Download');

  expect(await screen.findByText(/go back that far/)).toBeOnTheScreen();
  expect(apiStub.getRequests('POST /exports')).toHaveLength(0);
});

it.each([
  [
    buildError(422, 'invalid_input', { fields: { from: 'range_outside_retention' } }),
    /doesn’t go back that far/,
  ],
  [buildError(409, 'export_limit_reached'), /already being prepared/],
])("explains the server's refusal %#", async (response, expectedText) => {
  apiStub.setResponse('POST /exports', response);
  await openSheet();

  await pressButton('Download');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('opens the share sheet when the export becomes ready', async () => {
  const fileSharing = await openSheet();
  await requestExport();

  await completeExports();

  const expectedName = `Parking_${getYesterdayAt('12:00').format('YYYY-MM-DD')}_13-47-20.mp4`;
  await waitFor(() => expect(fileSharing.sharedFiles).toMatchObject([{ name: expectedName }]));
});

it('opens no share sheet after the resident has left', async () => {
  const fileSharing = await openSheet();
  await requestExport();
  await pressButton('Close');
  await pressButton(/Recent fragments/);

  await completeExports();

  await screen.findByText('Ready');
  expect(fileSharing.downloadedUrls).toEqual([]);
});

it('states how much of the range is missing', async () => {
  await openSheet();
  await requestExport();

  await completeExports({ missingSeconds: 25 });

  expect(await screen.findByText('25 s missing')).toBeOnTheScreen();
});

it('disables the request offline', async () => {
  await openSheet();

  setNetworkConnected(false);

  expect(await screen.findByRole('button', { name: 'Download' })).toBeDisabled();
});
