import type { Camera } from '@kalitka/api-client';
import { ArchiveVideo } from './archive-video';
import { LiveVideo } from './live-video';
import type { Playback } from './use-playback';
import type { StreamStatus } from './use-stream-player';

interface VideoStreamProps {
  camera: Camera;
  playback: Playback;
  isMuted: boolean;
  onStatusChange(status: StreamStatus): void;
}

export function VideoStream({ camera, playback, ...videoProps }: VideoStreamProps) {
  const { source } = playback;
  if (source.kind === 'live') {
    return <LiveVideo {...videoProps} streamUrl={camera.streamUrl} isPaused={playback.isPaused} />;
  }
  if (source.kind === 'archive') {
    return (
      <ArchiveVideo
        {...videoProps}
        archiveUrl={camera.archiveUrl}
        position={source.position}
        playback={playback}
      />
    );
  }
  return null;
}
