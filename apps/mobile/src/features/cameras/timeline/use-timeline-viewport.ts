import { useListEventMarkersQuery } from '@kalitka/api-client';
import { useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { parseTime, toDate } from '../archive/unix-time';
import type { Playback } from '../player/use-playback';
import { DEFAULT_SECONDS_PER_POINT, getRulerWindow } from './ruler-window';

export type TimelineViewport = ReturnType<typeof useTimelineViewport>;

/** Holds the zoom level, and renders again only when the playhead needs another ruler window. */
export function useTimelineViewport(cameraId: string, { playhead, initialTime }: Playback) {
  const secondsPerPoint = useSharedValue(DEFAULT_SECONDS_PER_POINT);
  const [rulerWindow, setRulerWindow] = useState(() =>
    getRulerWindow(initialTime, DEFAULT_SECONDS_PER_POINT),
  );

  useAnimatedReaction(
    () => getRulerWindow(playhead.get(), secondsPerPoint.get()),
    (current, previous) => {
      if (current.start !== previous?.start || current.end !== previous.end) {
        scheduleOnRN(setRulerWindow, current);
      }
    },
  );

  // Unlike `currentData`, `data` keeps the overlapping previous window while the next one loads.
  const { data } = useListEventMarkersQuery(
    {
      cameraId,
      from: toDate(rulerWindow.start).toISOString(),
      to: toDate(rulerWindow.end).toISOString(),
    },
    { selectFromResult: (result) => ({ data: result.data }) },
  );
  const markers = useMemo(
    () => data?.items.map(({ id, type, at }) => ({ id, type, time: parseTime(at) })) ?? [],
    [data],
  );

  return { secondsPerPoint, rulerWindow, markers };
}
