import type { FileSharing, LocalFile } from '@/platform/file-sharing';

interface FakeFileSharing extends FileSharing {
  downloadedUrls: string[];
  sharedFiles: LocalFile[];
  savedFiles: LocalFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const downloadedUrls: string[] = [];
  const sharedFiles: LocalFile[] = [];
  const savedFiles: LocalFile[] = [];

  return {
    downloadedUrls,
    sharedFiles,
    savedFiles,
    async downloadFile({ url, name, mimeType, onProgress }) {
      downloadedUrls.push(url);
      onProgress(1);
      return { uri: `file:///cache/${name}`, name, mimeType };
    },
    deleteDownloads() {
      downloadedUrls.length = 0;
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
    async saveFile(file) {
      savedFiles.push(file);
      return 'saved';
    },
  };
}
