import dayjs from 'dayjs';
import type { TimeRange, UnixTime } from '../archive/archive';

/** The part of the timeline that is mounted: a few screens around the playhead. */
export interface RulerWindow extends TimeRange {
  labelSeconds: number;
  tickSeconds: number;
}

export interface Tick {
  time: UnixTime;
  hasLabel: boolean;
}

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const COARSEST_SCALE = { labelSeconds: 6 * HOUR, tickSeconds: HOUR };
const SCALES = [
  { labelSeconds: MINUTE, tickSeconds: 10 },
  { labelSeconds: 2 * MINUTE, tickSeconds: 30 },
  { labelSeconds: 5 * MINUTE, tickSeconds: MINUTE },
  { labelSeconds: 10 * MINUTE, tickSeconds: 2 * MINUTE },
  { labelSeconds: 30 * MINUTE, tickSeconds: 5 * MINUTE },
  { labelSeconds: HOUR, tickSeconds: 10 * MINUTE },
  { labelSeconds: 3 * HOUR, tickSeconds: 30 * MINUTE },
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
  utcOffsetSeconds = dayjs.unix((start + end) / 2).utcOffset() * MINUTE,
): Tick[] {
  const firstLocalTime = Math.ceil((start + utcOffsetSeconds) / tickSeconds) * tickSeconds;
  const ticks: Tick[] = [];
  for (let time = firstLocalTime - utcOffsetSeconds; time < end; time += tickSeconds) {
    ticks.push({ time, hasLabel: (time + utcOffsetSeconds) % labelSeconds === 0 });
  }
  return ticks;
}
