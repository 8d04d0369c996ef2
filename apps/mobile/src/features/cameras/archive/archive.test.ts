import { findPosition, findSeekPosition, getChunkUrl, getRewindTime, isAfterGap } from './archive';

const ranges = [
  { start: 130, end: 320 },
  { start: 500, end: 700 },
];

describe('findPosition', () => {
  it.each([
    ['a whole minute inside a range', 200.5, { time: 200.5, chunk: { start: 180, end: 240 } }],
    ['the later chunk on a chunk border', 240, { time: 240, chunk: { start: 240, end: 300 } }],
    ['a chunk clipped to the range start', 140, { time: 140, chunk: { start: 130, end: 180 } }],
    ['a chunk clipped to the range end', 310, { time: 310, chunk: { start: 300, end: 320 } }],
    ['the next recording inside a gap', 400, { time: 500, chunk: { start: 500, end: 540 } }],
    ['the next recording at a range end', 320, { time: 500, chunk: { start: 500, end: 540 } }],
    ['the first recording before all ranges', 0, { time: 130, chunk: { start: 130, end: 180 } }],
    ['null after the last range', 700, null],
  ])('returns %s', (_description, time, expected) => {
    expect(findPosition(ranges, time)).toEqual(expected);
  });
});

describe('findSeekPosition', () => {
  it('starts earlier when the time is recorded but not yet listed', () => {
    expect(findSeekPosition({ start: 0, end: 708, ranges }, 704)?.time).toBe(693);
  });

  it('returns null when recording stopped before the time', () => {
    expect(findSeekPosition({ start: 0, end: 900, ranges }, 704)).toBeNull();
  });
});

describe('getRewindTime', () => {
  it('subtracts the seconds inside a range', () => {
    expect(getRewindTime(ranges, 200, 10)).toBe(190);
  });

  it('crosses a gap to the end of the earlier range', () => {
    expect(getRewindTime(ranges, 503, 10)).toBe(310);
  });
});

describe('isAfterGap', () => {
  const position = { time: 500, chunk: { start: 500, end: 540 } };

  it('ignores the rounding of range bounds', () => {
    expect(isAfterGap(position, 499)).toBe(false);
  });

  it('detects a skipped interval', () => {
    expect(isAfterGap(position, 497)).toBe(true);
  });
});

it('puts the exact chunk bounds in the chunk URL', () => {
  expect(getChunkUrl('https://media.test/archive', { start: 130, end: 180 })).toBe(
    'https://media.test/archive/130-180.mp4',
  );
});
