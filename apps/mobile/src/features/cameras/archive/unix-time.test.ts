import { clipRanges, parseTime } from './unix-time';

it('parses the same instant from any UTC offset', () => {
  expect(parseTime('2026-03-01T03:00:00+03:00')).toBe(parseTime('2026-03-01T00:00:00Z'));
});

it('clips ranges to the bounds', () => {
  const unclippedRanges = [
    { start: 0, end: 50 },
    { start: 80, end: 150 },
    { start: 180, end: 300 },
  ];

  expect(clipRanges(unclippedRanges, { start: 100, end: 200 })).toEqual([
    { start: 100, end: 150 },
    { start: 180, end: 200 },
  ]);
});
