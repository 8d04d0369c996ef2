import { api, type ClipExport } from '@kalitka/api-client';
import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '@/platform/adapters';
import type { LocalFile } from '@/platform/file-sharing';
import { useAppDispatch } from '@/store/hooks';

type FileAction = 'share' | 'save';

function getFileName({ cameraName, from }: ClipExport): string {
  const safeCameraName = cameraName.replace(/[^\p{L}\p{N}]+/gu, '-');
  return `${safeCameraName}_${dayjs(from).format('YYYY-MM-DD_HH-mm-ss')}.mp4`;
}

/** Downloads an export's file once, to share or save it. Unmounting aborts the download. */
export function useExportFile(clipExport: ClipExport) {
  const { fileSharing } = useAdapters();
  const dispatch = useAppDispatch();
  const [pendingAction, setPendingAction] = useState<FileAction | null>(null);
  const [downloadProgress, setDownloadProgress] = useState<number | null>(null);
  const [result, setResult] = useState<'saved' | 'cancelled' | 'failed' | null>(null);
  const downloadedFile = useRef<LocalFile>(null);
  const abortController = useRef<AbortController>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function downloadFile(url: string): Promise<LocalFile> {
    abortController.current = new AbortController();
    setDownloadProgress(0);
    try {
      return await fileSharing.downloadFile({
        url,
        name: getFileName(clipExport),
        mimeType: 'video/mp4',
        signal: abortController.current.signal,
        onProgress: setDownloadProgress,
      });
    } finally {
      setDownloadProgress(null);
    }
  }

  async function runAction(action: FileAction) {
    if (pendingAction || !clipExport.fileUrl) return;
    setPendingAction(action);
    setResult(null);
    try {
      downloadedFile.current ??= await downloadFile(clipExport.fileUrl);
      if (action === 'share') await fileSharing.shareFile(downloadedFile.current);
      else setResult(await fileSharing.saveFile(downloadedFile.current));
    } catch {
      downloadedFile.current = null;
      setResult('failed');
      // The URL answers 410 once the export has expired; a refetch then shows that state.
      dispatch(api.util.invalidateTags(['exports']));
    } finally {
      setPendingAction(null);
    }
  }

  return { pendingAction, downloadProgress, result, runAction };
}
