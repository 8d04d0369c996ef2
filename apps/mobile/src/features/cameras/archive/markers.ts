import type { CameraEventType } from '@kalitka/api-client';
import type { TimeRange, UnixTime } from './unix-time';

export interface Marker {
  id: string;
  type: CameraEventType;
  time: UnixTime;
}

/** Without this margin, "previous" during playback would always return the event being played. */
const PREVIOUS_MARKER_MARGIN_SECONDS = 3;
/** The playhead is rounded down to a whole second, so it can precede the marker being played. */
const NEXT_MARKER_MARGIN_SECONDS = 1;

export function findPreviousMarker(ascendingMarkers: Marker[], time: UnixTime) {
  return ascendingMarkers.findLast((marker) => marker.time < time - PREVIOUS_MARKER_MARGIN_SECONDS);
}

export function findNextMarker(ascendingMarkers: Marker[], time: UnixTime) {
  return ascendingMarkers.find((marker) => marker.time > time + NEXT_MARKER_MARGIN_SECONDS);
}

/** Returns the markers inside `range`, thinned to at least `minSpacingSeconds` apart. */
export function selectVisibleMarkers(
  ascendingMarkers: Marker[],
  range: TimeRange,
  minSpacingSeconds: number,
): Marker[] {
  const visibleMarkers: Marker[] = [];
  let minTime = range.start;
  for (const marker of ascendingMarkers) {
    if (marker.time >= minTime && marker.time < range.end) {
      visibleMarkers.push(marker);
      minTime = marker.time + minSpacingSeconds;
    }
  }
  return visibleMarkers;
}
