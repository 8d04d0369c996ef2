import type { ClipExport } from '@kalitka/api-client';
import { apiStub, buildExport, buildReadyExport } from '@test/api-stub';
import { pressButton } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { screen, waitFor } from '@testing-library/react-native';
import type { FileSharing } from '@/platform/file-sharing';

async function openExport(clipExport: ClipExport) {
  apiStub.state.exports = [clipExport];
  const { adapters } = await renderApp({ route: '/exports' });
  await pressButton(/Parking/);
  return adapters.fileSharing;
}

function suspendDownloadAt(fileSharing: FileSharing, fraction: number) {
  return jest.spyOn(fileSharing, 'downloadFile').mockImplementation(({ onProgress }) => {
    onProgress(fraction);
    return new Promise(() => {});
  });
}

it('explains an empty list', async () => {
  await renderApp({ route: '/exports' });

  expect(await screen.findByText('No fragments yet')).toBeOnTheScreen();
});

it('shows the length and the size of a ready export', async () => {
  apiStub.state.exports = [buildReadyExport()];
  await renderApp({ route: '/exports' });

  expect(await screen.findByText(/5 min · 38 MB/)).toBeOnTheScreen();
});

it('saves a ready export', async () => {
  const fileSharing = await openExport(buildReadyExport());

  await pressButton('Save');

  expect(await screen.findByText('Fragment saved')).toBeOnTheScreen();
  expect(fileSharing.savedFiles).toHaveLength(1);
});

it('downloads the file once for Save and Share', async () => {
  const clipExport = buildReadyExport();
  const fileSharing = await openExport(clipExport);

  await pressButton('Save');
  await pressButton('Share');

  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
  expect(fileSharing.downloadedUrls).toEqual([clipExport.fileUrl]);
});

it('shows the download progress', async () => {
  suspendDownloadAt(await openExport(buildReadyExport()), 0.4);

  await pressButton('Share');

  expect(await screen.findByText('Downloading… 40%')).toBeOnTheScreen();
});

it('aborts the download when the sheet closes', async () => {
  const downloadFile = suspendDownloadAt(await openExport(buildReadyExport()), 0.4);
  await pressButton('Share');

  await pressButton('Close');

  await waitFor(() => expect(downloadFile.mock.lastCall?.[0].signal.aborted).toBe(true));
});

it('reports a failed download', async () => {
  const fileSharing = await openExport(buildReadyExport());
  jest.spyOn(fileSharing, 'downloadFile').mockRejectedValue(new Error('Connection reset'));

  await pressButton('Share');

  expect(await screen.findByText('Couldn’t get the file')).toBeOnTheScreen();
});

it('offers a new export when the file has expired in the meantime', async () => {
  const clipExport = buildReadyExport();
  const fileSharing = await openExport(clipExport);
  jest.spyOn(fileSharing, 'downloadFile').mockImplementation(() => {
    apiStub.state.exports = [{ ...clipExport, state: 'expired', fileUrl: null }];
    return Promise.reject(new Error('Download failed with status=410'));
  });

  await pressButton('Share');

  expect(await screen.findByRole('button', { name: 'Prepare again' })).toBeOnTheScreen();
});

it('gives the reason of a failed export', async () => {
  await openExport(buildExport({ state: 'failed', failureReason: 'no_recording' }));

  expect(await screen.findByText('The camera recorded nothing in this period')).toBeOnTheScreen();
});

it('retries a failed export with the same range', async () => {
  const failedExport = buildExport({ state: 'failed', failureReason: 'timed_out' });
  await openExport(failedExport);

  await pressButton('Retry');

  await screen.findByText(/^Preparing\./);
  const { cameraId, from, to } = failedExport;
  expect(apiStub.getRequests('POST /exports')[0]?.body).toEqual({ cameraId, from, to });
});
