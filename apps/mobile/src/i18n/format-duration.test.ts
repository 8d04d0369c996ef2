import { formatDuration } from './format-duration';

it('pads the seconds of a duration', () => {
  expect(formatDuration(605)).toBe('10:05');
});
