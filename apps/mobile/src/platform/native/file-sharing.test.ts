import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadRequest } from '../file-sharing';
import { nativeFileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const HOUR_MS = 60 * 60 * 1000;

function downloadClip(overrides: Partial<DownloadRequest> = {}) {
  return nativeFileSharing.downloadFile({
    url: 'https://media.test/clip.mp4',
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    ...overrides,
  });
}

afterEach(() => jest.restoreAllMocks());

it('reports download progress as a fraction', async () => {
  const onProgress = jest.fn();

  await downloadClip({ onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('rejects an aborted download', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadClip({ signal: controller.signal })).rejects.toThrow();
});

it.each([
  { ageHours: 23, exists: true },
  { ageHours: 25, exists: false },
])('leaves a $ageHours-hour-old download with exists=$exists', async ({ ageHours, exists }) => {
  const earlierFile = new File((await downloadClip({ name: 'earlier.mp4' })).uri);
  jest.spyOn(Date, 'now').mockReturnValue(Number(earlierFile.lastModified) + ageHours * HOUR_MS);

  await downloadClip();

  expect(earlierFile.exists).toBe(exists);
});

it('deletes a recent download on deleteDownloads', async () => {
  const file = new File((await downloadClip()).uri);

  nativeFileSharing.deleteDownloads();

  expect(file.exists).toBe(false);
});

it('tolerates deleteDownloads without a download directory', () => {
  nativeFileSharing.deleteDownloads();

  expect(nativeFileSharing.deleteDownloads).not.toThrow();
});

it('passes the downloaded file to the share sheet', async () => {
  const file = await downloadClip();

  await nativeFileSharing.shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'video/mp4' });
});

it('copies the file to the picked directory', async () => {
  jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(Paths.document);

  await nativeFileSharing.saveFile(await downloadClip());

  expect(new File(Paths.document, 'clip.mp4').exists).toBe(true);
});

it.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
  'returns "cancelled" when the picker rejects with %s',
  async (code) => {
    const error = Object.assign(new Error('Picker cancelled'), { code });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);

    expect(await nativeFileSharing.saveFile(await downloadClip())).toBe('cancelled');
  },
);
