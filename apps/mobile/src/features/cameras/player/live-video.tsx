import { useEventListener } from 'expo';
import { useEffect, useState } from 'react';
import { type StreamStatus, useStreamPlayer } from './use-stream-player';
import { VideoSurface } from './video-surface';

/** A second error within this time of a reconnect is reported as a failure. */
const MIN_RECONNECT_INTERVAL_MS = 30_000;

interface LiveVideoProps {
  streamUrl: string;
  isPaused: boolean;
  isMuted: boolean;
  onStatusChange(status: StreamStatus): void;
}

function LiveConnection(props: LiveVideoProps & { onError(): void }) {
  const { streamUrl, isPaused, isMuted, onStatusChange, onError } = props;
  const { player, status } = useStreamPlayer(
    { uri: streamUrl, contentType: 'hls' },
    { isPlaying: !isPaused, isMuted },
  );

  useEventListener(player, 'statusChange', (event) => {
    if (event.status === 'error') onError();
  });

  useEffect(() => {
    if (status !== 'failed') onStatusChange(status);
  }, [onStatusChange, status]);

  return <VideoSurface player={player} isVisible testID="live-video" />;
}

/** One lost HLS segment ends a player with an error, so the first error only reconnects. */
export function LiveVideo(props: LiveVideoProps) {
  const [reconnectedAtMs, setReconnectedAtMs] = useState(0);

  function handleError() {
    if (Date.now() - reconnectedAtMs < MIN_RECONNECT_INTERVAL_MS) props.onStatusChange('failed');
    else setReconnectedAtMs(Date.now());
  }

  return <LiveConnection key={reconnectedAtMs} {...props} onError={handleError} />;
}
