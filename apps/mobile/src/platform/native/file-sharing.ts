import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '../file-sharing';

// The receiving app reads a shared file after the share sheet closes, so deletion is deferred.
const DOWNLOAD_LIFETIME_MS = 24 * 60 * 60 * 1000;
const PICKER_CANCELLATION_CODES = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function getDownloadDirectory(): Directory {
  return new Directory(Paths.cache, 'downloads');
}

function deleteExpiredDownloads(directory: Directory): void {
  for (const entry of directory.list()) {
    if (entry instanceof File && (entry.lastModified ?? 0) < Date.now() - DOWNLOAD_LIFETIME_MS) {
      entry.delete();
    }
  }
}

/** The directory picker reports a cancellation as an error, with one code per platform. */
function isPickerCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    PICKER_CANCELLATION_CODES.includes(String(error.code))
  );
}

export const nativeFileSharing: FileSharing = {
  async downloadFile({ url, name, mimeType, signal, onProgress }) {
    const directory = getDownloadDirectory();
    directory.create({ idempotent: true });
    deleteExpiredDownloads(directory);

    const file = await File.downloadFileAsync(url, new File(directory, name), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten, totalBytes }) => {
        if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
      },
    });
    return { uri: file.uri, name, mimeType };
  },

  deleteDownloads() {
    const directory = getDownloadDirectory();
    if (directory.exists) directory.delete();
  },

  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),

  async saveFile({ uri }) {
    try {
      const directory = await Directory.pickDirectoryAsync();
      await new File(uri).copy(directory, { overwrite: true });
      return 'saved';
    } catch (error) {
      if (isPickerCancellation(error)) return 'cancelled';
      throw error;
    }
  },
};
