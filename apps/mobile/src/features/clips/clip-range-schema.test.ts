import { createClipRange, createClipRangeSchema } from './clip-range-schema';

const createDate = (time: string) => new Date(`2026-03-01T${time}Z`);
const schema = createClipRangeSchema(createDate('06:00:00'));

function listIssues(from: string, to: string) {
  const result = schema.safeParse({ from: createDate(from), to: createDate(to) });
  return result.error?.issues.map(({ path, message }) => `${path.join()}: ${message}`) ?? [];
}

beforeEach(() => jest.useFakeTimers({ now: createDate('12:00:00') }));
afterEach(() => jest.useRealTimers());

it.each([
  ['of exactly 10 minutes', '10:00:00', '10:10:00'],
  ['that ends now', '11:59:00', '12:00:00'],
  ['that starts with the retention window', '06:00:00', '06:01:00'],
])('accepts a range %s', (_description, from, to) => {
  expect(listIssues(from, to)).toEqual([]);
});

it.each([
  ['one second over 10 minutes', '10:00:00', '10:10:01', 'to: range_too_long'],
  ['that is reversed', '10:05:00', '10:00:00', 'to: range_reversed'],
  ['that is empty', '10:00:00', '10:00:00', 'to: range_reversed'],
  ['that ends in the future', '11:59:00', '12:00:01', 'to: range_in_future'],
  ['outside retention', '05:59:59', '06:01:00', 'from: range_outside_retention'],
])('rejects a range %s', (_description, from, to, expectedIssue) => {
  expect(listIssues(from, to)).toEqual([expectedIssue]);
});

it('presets the range from the playhead to the second', () => {
  expect(createClipRange(createDate('10:00:20.750'), 30)).toEqual({
    from: createDate('10:00:20'),
    to: createDate('10:00:50'),
  });
});

it('moves a preset back so that it ends now at the latest', () => {
  expect(createClipRange(createDate('11:59:00'), 300)).toEqual({
    from: createDate('11:55:00'),
    to: createDate('12:00:00'),
  });
});
