import dayjs from 'dayjs';
import type { TimeRange, UnixTime } from '../archive/unix-time';

/** The part of the timeline that is mounted: a few screens around the playhead. */
export interface RulerWindow extends TimeRange {
  labelSeconds: number;
  tickSeconds: number;
}

interface Tick {
  time: UnixTime;
  hasLabel: boolean;
}

const MINUTE_SECONDS = 60;
const HOUR_SECONDS = 60 * MINUTE_SECONDS;
const COARSEST_SCALE = { labelSeconds: 6 * HOUR_SECONDS, tickSeconds: HOUR_SECONDS };
const SCALES = [
  { labelSeconds: MINUTE_SECONDS, tickSeconds: 10 },
  { labelSeconds: 2 * MINUTE_SECONDS, tickSeconds: 30 },
  { labelSeconds: 5 * MINUTE_SECONDS, tickSeconds: MINUTE_SECONDS },
  { labelSeconds: 10 * MINUTE_SECONDS, tickSeconds: 2 * MINUTE_SECONDS },
  { labelSeconds: 30 * MINUTE_SECONDS, tickSeconds: 5 * MINUTE_SECONDS },
  { labelSeconds: HOUR_SECONDS, tickSeconds: 10 * MINUTE_SECONDS },
  { labelSeconds: 3 * HOUR_SECONDS, tickSeconds: 30 * MINUTE_SECONDS },
  COARSEST_SCALE,
];
const MIN_LABEL_SPACING_POINTS = 64;
const LABEL_COUNT_PER_SIDE = 10;
const LABEL_COUNT_PER_WINDOW_SHIFT = 4;

export const MIN_SECONDS_PER_POINT = 0.25;
export const DEFAULT_SECONDS_PER_POINT = 20;
export const MAX_SECONDS_PER_POINT = COARSEST_SCALE.labelSeconds / MIN_LABEL_SPACING_POINTS;

/** The result is quantised, so it stays the same while the playhead moves by a few labels. */
export function getRulerWindow(playheadTime: UnixTime, secondsPerPoint: number): RulerWindow {
  'worklet';
  const minLabelSeconds = MIN_LABEL_SPACING_POINTS * secondsPerPoint;
  const scale = SCALES.find(({ labelSeconds }) => labelSeconds >= minLabelSeconds);
  const { labelSeconds, tickSeconds } = scale ?? COARSEST_SCALE;
  const shiftSeconds = labelSeconds * LABEL_COUNT_PER_WINDOW_SHIFT;
  const center = Math.round(playheadTime / shiftSeconds) * shiftSeconds;
  const radius = labelSeconds * LABEL_COUNT_PER_SIDE;
  return { start: center - radius, end: center + radius, labelSeconds, tickSeconds };
}

/** Lists ticks on round values of the local time, whose UTC offset may not be whole hours. */
export function listTicks(
  { start, end, labelSeconds, tickSeconds }: RulerWindow,
  utcOffsetSeconds = dayjs.unix((start + end) / 2).utcOffset() * MINUTE_SECONDS,
): Tick[] {
  const firstLocalTime = Math.ceil((start + utcOffsetSeconds) / tickSeconds) * tickSeconds;
  const ticks: Tick[] = [];
  for (let time = firstLocalTime - utcOffsetSeconds; time < end; time += tickSeconds) {
    ticks.push({ time, hasLabel: (time + utcOffsetSeconds) % labelSeconds === 0 });
  }
  return ticks;
}
