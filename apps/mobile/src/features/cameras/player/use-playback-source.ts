import { useGetRecordingsQuery } from '@kalitka/api-client';
import { useCallback, useEffect, useMemo, useState } from 'react';
import {
  type Archive,
  type ArchivePosition,
  findPosition,
  findSeekPosition,
  isAfterGap,
  isRecordingStopped,
  parseArchive,
} from '../archive/archive';
import { getCurrentTime, type UnixTime } from '../archive/unix-time';

/** The loaded ranges do not reach `time`, so they are being fetched again. */
type PendingSource = { kind: 'pending'; time: UnixTime; cause: 'seek' | 'chunkEnd' };

export type PlaybackSource =
  | { kind: 'live'; isAfterGap: boolean }
  | { kind: 'archive'; isAfterGap: boolean; position: ArchivePosition }
  | PendingSource
  | { kind: 'unavailable' };

const RECORDINGS_POLLING_INTERVAL_MS = 30_000;
/** A seek to within this distance of the present switches to the live stream. */
const LIVE_THRESHOLD_SECONDS = 3;

function createArchiveSource(position: ArchivePosition, requestedTime: UnixTime): PlaybackSource {
  return { kind: 'archive', position, isAfterGap: isAfterGap(position, requestedTime) };
}

function resolveSeek(archive: Archive | undefined, time: UnixTime): PlaybackSource {
  if (time > getCurrentTime() - LIVE_THRESHOLD_SECONDS) return { kind: 'live', isAfterGap: false };
  const position = archive && findPosition(archive.ranges, time);
  return position ? createArchiveSource(position, time) : { kind: 'pending', time, cause: 'seek' };
}

function resolvePendingSource(archive: Archive, { time, cause }: PendingSource): PlaybackSource {
  const position =
    cause === 'seek' ? findSeekPosition(archive, time) : findPosition(archive.ranges, time);
  return position
    ? createArchiveSource(position, time)
    : { kind: 'live', isAfterGap: isRecordingStopped(archive) };
}

/** Decides what to play for a requested time: the live stream or a position in the archive. */
export function usePlaybackSource(cameraId: string, initialTime: UnixTime, isEnabled: boolean) {
  const { data: recordings, refetch } = useGetRecordingsQuery(
    { cameraId },
    { pollingInterval: isEnabled ? RECORDINGS_POLLING_INTERVAL_MS : 0 },
  );
  const archive = useMemo(() => recordings && parseArchive(recordings), [recordings]);
  const [source, setSource] = useState(() => resolveSeek(archive, initialTime));

  const chunkEnd = source.kind === 'archive' ? source.position.chunk.end : null;
  const nextPosition = useMemo(
    () => (archive && chunkEnd !== null ? findPosition(archive.ranges, chunkEnd) : null),
    [archive, chunkEnd],
  );

  useEffect(() => {
    if (source.kind !== 'pending' || !isEnabled) return;

    let isSuperseded = false;
    refetch().then(({ data, isSuccess }) => {
      if (isSuperseded) return;
      setSource(
        isSuccess ? resolvePendingSource(parseArchive(data), source) : { kind: 'unavailable' },
      );
    });
    return () => {
      isSuperseded = true;
    };
  }, [source, isEnabled, refetch]);

  const loadTime = useCallback(
    (time: UnixTime) => setSource(resolveSeek(archive, time)),
    [archive],
  );

  /** Starts the source again. In the archive, `time` is resolved against fresh ranges. */
  const reloadSource = useCallback((time: UnixTime) => {
    setSource((current) =>
      current.kind === 'live'
        ? { kind: 'live', isAfterGap: false }
        : { kind: 'pending', time, cause: 'seek' },
    );
  }, []);

  function playNextChunk() {
    if (chunkEnd === null) return;
    setSource(
      nextPosition
        ? createArchiveSource(nextPosition, chunkEnd)
        : { kind: 'pending', time: chunkEnd, cause: 'chunkEnd' },
    );
  }

  return { archive, source, nextPosition, loadTime, reloadSource, playNextChunk };
}
