import { useEvent } from 'expo';
import {
  useVideoPlayer,
  type VideoPlayer,
  type VideoPlayerStatus,
  type VideoSource,
} from 'expo-video';
import { useEffect, useLayoutEffect, useState } from 'react';

export type StreamStatus = 'loading' | 'ready' | 'stalled' | 'failed';

interface StreamOptions {
  isPlaying: boolean;
  isMuted: boolean;
  rate?: number;
}

export const STALL_TIMEOUT_MS = 12_000;
const TIME_UPDATE_INTERVAL_SECONDS = 0.25;
const STREAM_STATUSES: Record<VideoPlayerStatus, StreamStatus> = {
  idle: 'loading',
  loading: 'loading',
  readyToPlay: 'ready',
  error: 'failed',
};

/** A stream that stops delivering data raises no error: its position just stops advancing. */
function useIsStalled(player: VideoPlayer, isProgressExpected: boolean): boolean {
  const [isStalled, setIsStalled] = useState(false);

  useEffect(() => {
    if (!isProgressExpected) return;

    const startTimer = () => setTimeout(() => setIsStalled(true), STALL_TIMEOUT_MS);
    let timer = startTimer();
    let previousTime = 0;
    const subscription = player.addListener('timeUpdate', ({ currentTime }) => {
      if (currentTime === previousTime) return;
      previousTime = currentTime;
      clearTimeout(timer);
      timer = startTimer();
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [player, isProgressExpected]);

  return isStalled;
}

/** Creates a player that follows `options`, and releases it when the component unmounts. */
export function useStreamPlayer(source: VideoSource, options: StreamOptions) {
  const { isPlaying, isMuted, rate = 1 } = options;
  const player = useVideoPlayer(source, (newPlayer) => {
    // With "auto", a muted camera does not interrupt music from another app.
    newPlayer.audioMixingMode = 'auto';
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const isStalled = useIsStalled(player, isPlaying);

  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => {
    player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SECONDS;
    return () => {
      player.timeUpdateEventInterval = 0;
    };
  }, [player]);

  useEffect(() => {
    player.muted = isMuted;
  }, [player, isMuted]);

  useEffect(() => {
    if (isPlaying) {
      // On iOS, assigning a rate starts playback, so a paused player must not receive one.
      player.playbackRate = rate;
      player.play();
    } else {
      player.pause();
    }
  }, [player, isPlaying, rate]);

  return { player, status: isStalled ? 'stalled' : STREAM_STATUSES[status] };
}
