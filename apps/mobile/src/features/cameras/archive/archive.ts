import type { Recordings } from '@kalitka/api-client';
import { parseTime, type TimeRange, type UnixTime } from './unix-time';

/** The retention window, and the ascending, disjoint ranges recorded within it. */
export interface Archive extends TimeRange {
  ranges: TimeRange[];
}

/** A recorded instant, and the MP4 chunk that contains it. */
export interface ArchivePosition {
  time: UnixTime;
  chunk: TimeRange;
}

const CHUNK_SECONDS = 60;
/** The newest range of a camera that is recording ends up to this long before the present. */
const RECORDING_DELAY_SECONDS = 15;
/** Range bounds are rounded to whole seconds, so a shorter gap shows no notice. */
const MIN_GAP_SECONDS = 2;

export function parseArchive({ availableFrom, availableTo, ranges }: Recordings): Archive {
  return {
    start: parseTime(availableFrom),
    end: parseTime(availableTo),
    ranges: ranges.map(({ from, to }) => ({ start: parseTime(from), end: parseTime(to) })),
  };
}

/** Returns the first recorded position at or after `time`, or null when there is none. */
export function findPosition(ranges: TimeRange[], time: UnixTime): ArchivePosition | null {
  const range = ranges.find(({ end }) => time < end);
  if (!range) return null;

  const recordedTime = Math.max(time, range.start);
  const minuteStart = Math.floor(recordedTime / CHUNK_SECONDS) * CHUNK_SECONDS;
  return {
    time: recordedTime,
    chunk: {
      start: Math.max(minuteStart, range.start),
      end: Math.min(minuteStart + CHUNK_SECONDS, range.end),
    },
  };
}

/**
 * Like `findPosition`, but a `time` too recent to be listed starts slightly earlier, so that the
 * server lists it before playback reaches it.
 */
export function findSeekPosition(archive: Archive, time: UnixTime): ArchivePosition | null {
  const newestListedTime = archive.end - RECORDING_DELAY_SECONDS;
  return (
    findPosition(archive.ranges, time) ??
    findPosition(archive.ranges, Math.min(time, newestListedTime))
  );
}

export function isRecordingStopped(archive: Archive): boolean {
  return findSeekPosition(archive, archive.end) === null;
}

/** Returns `time - seconds`, or the last `seconds` of the earlier range if that is in a gap. */
export function getRewindTime(ranges: TimeRange[], time: UnixTime, seconds: number): UnixTime {
  const targetTime = time - seconds;
  const range = ranges.findLast(({ start }) => start <= targetTime);
  if (!range || range === ranges.at(-1) || targetTime < range.end) return targetTime;
  return Math.max(range.start, range.end - seconds);
}

export function isAfterGap(position: ArchivePosition, requestedTime: UnixTime): boolean {
  return position.time - requestedTime > MIN_GAP_SECONDS;
}

export function getChunkUrl(archiveUrl: string, chunk: TimeRange): string {
  return `${archiveUrl}/${chunk.start}-${chunk.end}.mp4`;
}
