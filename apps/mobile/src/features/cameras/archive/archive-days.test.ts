import { getTimeOnDay, listDayStarts } from './archive-days';
import { parseTime } from './unix-time';

const parseLocalTime = (dayAndTime: string) => parseTime(`2026-03-${dayAndTime}`);

it('lists every local day of the retention window, newest first', () => {
  const range = { start: parseLocalTime('01T23:30'), end: parseLocalTime('03T00:10') };

  expect(listDayStarts(range)).toEqual(['03T00:00', '02T00:00', '01T00:00'].map(parseLocalTime));
});

describe('getTimeOnDay', () => {
  const ranges = [{ start: parseLocalTime('01T08:00'), end: parseLocalTime('01T15:00') }];
  const dayStart = parseLocalTime('01T00:00');

  it('keeps the clock time', () => {
    const time = getTimeOnDay(ranges, parseLocalTime('03T13:47:20'), dayStart);

    expect(time).toBe(parseLocalTime('01T13:47:20'));
  });

  it('returns the start of a day that has no recording after that clock time', () => {
    expect(getTimeOnDay(ranges, parseLocalTime('03T18:00'), dayStart)).toBe(dayStart);
  });
});
