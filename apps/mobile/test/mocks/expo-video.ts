import { EventEmitter } from 'expo';
import type { VideoPlayerEvents, VideoPlayerStatus } from 'expo-video';
import { useEffect, useMemo } from 'react';

/** Replaces expo-video's native player. A test drives it in place of the media pipeline. */
export class FakeVideoPlayer extends EventEmitter<VideoPlayerEvents> {
  readonly uri: string;
  status: VideoPlayerStatus = 'loading';
  playing = false;
  muted = false;
  playbackRate = 1;
  currentTime = 0;

  constructor(uri: string) {
    super();
    this.uri = uri;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  emitStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.emit('statusChange', { status });
  }

  emitTime(currentTime: number) {
    this.currentTime = currentTime;
    this.emit('timeUpdate', {
      currentTime,
      bufferedPosition: currentTime,
      currentLiveTimestamp: null,
      currentOffsetFromLive: null,
    });
  }
}

/** The players that have been created and not yet released. */
export const mountedVideoPlayers = new Set<FakeVideoPlayer>();

export function useVideoPlayer(source: string | { uri: string }): FakeVideoPlayer {
  const uri = typeof source === 'string' ? source : source.uri;
  const player = useMemo(() => new FakeVideoPlayer(uri), [uri]);

  useEffect(() => {
    mountedVideoPlayers.add(player);
    return () => {
      mountedVideoPlayers.delete(player);
    };
  }, [player]);

  return player;
}

export function VideoView() {
  return null;
}
