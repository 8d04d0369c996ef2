import type { Camera } from '@kalitka/api-client';
import dayjs from 'dayjs';
import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { getRewindTime } from '../archive/archive';
import { getCurrentTime, type TimeRange, type UnixTime } from '../archive/unix-time';
import { usePlaybackSource } from './use-playback-source';

export type Playback = ReturnType<typeof usePlayback>;

const PLAYBACK_RATES = [1, 2, 4, 8, 0.5];
const NO_RANGES: TimeRange[] = [];
const LIVE_CLOCK_INTERVAL_MS = 500;

/**
 * The player's transport state. The playhead is a shared value, so that neither playback nor a
 * drag renders the screen. `requestedTime` is read on mount; null selects the live stream.
 */
export function usePlayback(camera: Camera, requestedTime: UnixTime | null, isEnabled: boolean) {
  const [initialTime] = useState(() => requestedTime ?? getCurrentTime());
  const [retentionStart] = useState(() => dayjs().subtract(camera.retentionDays, 'day').unix());
  const playhead = useSharedValue(initialTime);
  const { archive, loadTime, reloadSource, ...playbackSource } = usePlaybackSource(
    camera.id,
    initialTime,
    isEnabled,
  );
  const [isPaused, setIsPaused] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [rate, setRate] = useState(1);

  const { source } = playbackSource;
  const ranges = archive?.ranges ?? NO_RANGES;
  const isLive = source.kind === 'live';
  const isPlaying = !isPaused && !isScrubbing;

  useEffect(() => {
    if (source.kind === 'archive') playhead.set(source.position.time);
    if (source.kind === 'live') playhead.set(getCurrentTime());
  }, [source, playhead]);

  useEffect(() => {
    if (!isLive || !isPlaying || !isEnabled) return;
    const timer = setInterval(() => playhead.set(getCurrentTime()), LIVE_CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isLive, isPlaying, isEnabled, playhead]);

  useEffect(() => {
    if (!isEnabled) reloadSource(playhead.get());
  }, [isEnabled, reloadSource, playhead]);

  const startScrubbing = useCallback(() => setIsScrubbing(true), []);

  const seekTo = useCallback(
    (time: UnixTime) => {
      playhead.set(Math.min(time, getCurrentTime()));
      setIsScrubbing(false);
      loadTime(time);
    },
    [playhead, loadTime],
  );

  return {
    ...playbackSource,
    initialTime,
    playhead,
    ranges,
    minTime: archive?.start ?? retentionStart,
    rate,
    isEnabled,
    isScrubbing,
    isLive,
    isPaused,
    isPlaying,
    canTogglePause: isEnabled && (isPaused || !isLive || camera.online),
    startScrubbing,
    seekTo,
    skipForward: (seconds: number) => seekTo(playhead.get() + seconds),
    skipBackward: (seconds: number) => seekTo(getRewindTime(ranges, playhead.get(), seconds)),
    reload: () => reloadSource(playhead.get()),
    selectNextRate: () => setRate(PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? 1),
    goLive() {
      setIsPaused(false);
      seekTo(getCurrentTime());
    },
    togglePause() {
      // A paused live stream resumes from the archive, at the instant of the pause.
      if (isLive && isPaused) seekTo(playhead.get());
      setIsPaused(!isPaused);
    },
  };
}
