import { useEventListener } from 'expo';
import { useEffect, useState } from 'react';
import { type ArchivePosition, getChunkUrl } from '../archive/archive';
import type { Playback } from './use-playback';
import { type StreamStatus, useStreamPlayer } from './use-stream-player';
import { VideoSurface } from './video-surface';

interface ArchiveVideoProps {
  archiveUrl: string;
  position: ArchivePosition;
  playback: Playback;
  isMuted: boolean;
  onStatusChange(status: StreamStatus): void;
}

interface ChunkVideoProps extends ArchiveVideoProps {
  isActive: boolean;
  isVisible: boolean;
  onLoad(position: ArchivePosition): void;
}

function ChunkVideo(props: ChunkVideoProps) {
  const { archiveUrl, position, playback, isActive, onStatusChange, onLoad } = props;
  const isPlaying = isActive && playback.isPlaying;
  const { player, status } = useStreamPlayer(getChunkUrl(archiveUrl, position.chunk), {
    isPlaying,
    isMuted: props.isMuted,
    rate: playback.rate,
  });

  useEffect(() => {
    player.currentTime = position.time - position.chunk.start;
  }, [player, position]);

  useEffect(() => {
    if (!isActive) return;
    onStatusChange(status);
    if (status === 'ready') onLoad(position);
  }, [isActive, status, position, onStatusChange, onLoad]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isPlaying && status === 'ready') playback.playhead.set(position.chunk.start + currentTime);
  });

  useEventListener(player, 'playToEnd', () => {
    if (isPlaying) playback.playNextChunk();
  });

  return (
    <VideoSurface
      player={player}
      isVisible={props.isVisible}
      testID={isActive ? 'archive-video' : 'standby-video'}
    />
  );
}

/**
 * Mounts at most two players. While the active chunk loads, the second one holds the previous
 * frame on screen; afterwards it preloads the next chunk, so a chunk border causes no pause.
 */
export function ArchiveVideo(props: ArchiveVideoProps) {
  const { archiveUrl, position, playback } = props;
  const [visiblePosition, setVisiblePosition] = useState<ArchivePosition | null>(null);
  const getUrl = ({ chunk }: ArchivePosition) => getChunkUrl(archiveUrl, chunk);
  const visibleUrl = visiblePosition && getUrl(visiblePosition);
  const isLoaded = visibleUrl === getUrl(position);
  const positions = isLoaded ? [position, playback.nextPosition] : [visiblePosition, position];

  return positions
    .filter((chunkPosition) => chunkPosition !== null)
    .map((chunkPosition) => (
      <ChunkVideo
        key={getUrl(chunkPosition)}
        {...props}
        position={chunkPosition}
        isActive={chunkPosition === position}
        isVisible={getUrl(chunkPosition) === visibleUrl}
        onLoad={setVisiblePosition}
      />
    ));
}
