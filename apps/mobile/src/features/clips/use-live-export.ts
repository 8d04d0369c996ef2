import { type ClipExport, useGetExportQuery } from '@kalitka/api-client';

/** The socket announces the result; polling covers a socket that is reconnecting. */
const QUEUED_POLLING_INTERVAL_MS = 2_000;

/** Returns the current state of `initialExport`. */
export function useLiveExport(initialExport: ClipExport): ClipExport {
  const request = { exportId: initialExport.id };
  const { currentData: clipExport = initialExport } = useGetExportQuery(request);
  useGetExportQuery(request, {
    skip: clipExport.state !== 'queued',
    pollingInterval: QUEUED_POLLING_INTERVAL_MS,
  });
  return clipExport;
}
