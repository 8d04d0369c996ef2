import dayjs from 'dayjs';
import { clipRanges, type TimeRange, type UnixTime } from './unix-time';

/** Lists the local midnight of each day that `range` touches, newest first. */
export function listDayStarts(range: TimeRange): UnixTime[] {
  const firstDay = dayjs.unix(range.start).startOf('day');
  const lastDay = dayjs.unix(range.end).startOf('day');
  return Array.from({ length: lastDay.diff(firstDay, 'day') + 1 }, (_, index) =>
    lastDay.subtract(index, 'day').unix(),
  );
}

/**
 * Returns the local clock time of `time` on another day. When that day has no recording from
 * then on, returns `dayStart`, so that the seek stays within the day.
 */
export function getTimeOnDay(ranges: TimeRange[], time: UnixTime, dayStart: UnixTime): UnixTime {
  const clock = dayjs.unix(time);
  const day = dayjs.unix(dayStart);
  const start = day.hour(clock.hour()).minute(clock.minute()).second(clock.second()).unix();
  const laterRanges = clipRanges(ranges, { start, end: day.add(1, 'day').unix() });
  return laterRanges.length > 0 ? start : dayStart;
}
