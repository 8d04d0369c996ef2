import type { FileSharing, LocalFile } from '@/platform/file-sharing';
import { showShareSheet } from './share-sheet';

const objectUrls: string[] = [];

function saveToDownloads({ uri, name }: LocalFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const browserFileSharing: FileSharing = {
  async downloadFile({ url, name, mimeType, signal, onProgress }) {
    const response = await fetch(url, { signal });
    if (!response.ok || !response.body) {
      throw new Error(`Download of name=${name} failed with status=${response.status}`);
    }

    const totalByteCount = Number(response.headers.get('Content-Length'));
    let receivedByteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(bytes, controller) {
        receivedByteCount += bytes.length;
        if (totalByteCount > 0) onProgress(receivedByteCount / totalByteCount);
        controller.enqueue(bytes);
      },
    });
    const blob = await new Response(response.body.pipeThrough(progressStream)).blob();
    const uri = URL.createObjectURL(blob);
    objectUrls.push(uri);
    return { uri, name, mimeType };
  },

  deleteDownloads() {
    for (const objectUrl of objectUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },

  shareFile: (file) =>
    showShareSheet(file.name, { label: 'Save to Files', onSelect: () => saveToDownloads(file) }),

  async saveFile(file) {
    saveToDownloads(file);
    return 'saved';
  },
};
