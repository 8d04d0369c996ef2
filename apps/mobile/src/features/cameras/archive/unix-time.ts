import dayjs from 'dayjs';

/** An instant in seconds since the Unix epoch. A plain number, so that worklets can use it. */
export type UnixTime = number;

/** A half-open interval: `start` is included and `end` is not. */
export interface TimeRange {
  start: UnixTime;
  end: UnixTime;
}

export function getCurrentTime(): UnixTime {
  return Date.now() / 1000;
}

export function parseTime(instant: string | Date): UnixTime {
  return dayjs(instant).valueOf() / 1000;
}

export function toDate(time: UnixTime): Date {
  return new Date(time * 1000);
}

export function clipRanges(ranges: TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
}
