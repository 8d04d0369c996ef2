import { useEffect } from 'react';
import { type StreamStatus, useStreamPlayer } from './use-stream-player';
import { VideoSurface } from './video-surface';

interface LiveVideoProps {
  streamUrl: string;
  isPaused: boolean;
  isMuted: boolean;
  onStatusChange(status: StreamStatus): void;
}

export function LiveVideo({ streamUrl, isPaused, isMuted, onStatusChange }: LiveVideoProps) {
  const { player, status } = useStreamPlayer(
    { uri: streamUrl, contentType: 'hls' },
    { isPlaying: !isPaused, isMuted },
  );

  useEffect(() => onStatusChange(status), [onStatusChange, status]);

  return <VideoSurface player={player} isVisible testID="live-video" />;
}
