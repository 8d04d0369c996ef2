import { type Camera, useGetCameraQuery } from '@kalitka/api-client';
import { useCallback, useState } from 'react';
import { useIsOnline } from '@/connectivity/use-is-online';
import type { Playback } from './use-playback';
import type { PlaybackSource } from './use-playback-source';
import type { StreamStatus } from './use-stream-player';

type VideoState =
  'loading' | 'ready' | 'suspended' | 'noInternet' | 'cameraOffline' | 'archiveUnavailable';

/** Combines the network, the camera and the player into what the video area shows. */
export function useVideoState(camera: Camera, playback: Playback) {
  const { source } = playback;
  const isOnline = useIsOnline();
  const { refetch, isFetching } = useGetCameraQuery(
    { cameraId: camera.id },
    { refetchOnMountOrArgChange: false },
  );
  // A status applies only to the source that reported it, so a seek or a reload clears a failure.
  const [report, setReport] = useState<{ source: PlaybackSource; status: StreamStatus }>();
  const status = report?.source === source ? report.status : 'loading';
  const reportStatus = useCallback(
    (newStatus: StreamStatus) => setReport({ source, status: newStatus }),
    [source],
  );

  // A camera that comes back online plays again without Retry.
  if (playback.isLive && !camera.online && report) setReport(undefined);

  function getState(): VideoState {
    const hasFailed = status === 'failed' || status === 'stalled';
    if (!isOnline) return 'noInternet';
    if (!playback.isEnabled) return 'suspended';
    if (playback.isLive && (!camera.online || hasFailed)) return 'cameraOffline';
    if (source.kind === 'unavailable' || hasFailed) return 'archiveUnavailable';
    return status;
  }

  async function retryWithFreshUrl() {
    await refetch();
    playback.reload();
  }

  return { state: getState(), isRetrying: isFetching, reportStatus, retryWithFreshUrl };
}
