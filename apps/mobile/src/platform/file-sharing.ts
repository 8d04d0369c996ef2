export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  name: string;
  mimeType: string;
  signal: AbortSignal;
  /** Receives the downloaded fraction, from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface FileSharing {
  /** Downloads to temporary storage. Rejects on a non-2xx status and when `signal` aborts. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Deletes the files of `downloadFile`. Copies that the user has saved remain. */
  deleteDownloads(): void;
  /** Opens the system share sheet. */
  shareFile(file: LocalFile): Promise<void>;
  /** Copies `file` to a directory that the user picks. */
  saveFile(file: LocalFile): Promise<'saved' | 'cancelled'>;
}
