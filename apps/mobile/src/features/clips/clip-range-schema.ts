import dayjs from 'dayjs';
import { z } from 'zod';

export const MAX_CLIP_SECONDS = 10 * 60;

export interface ClipRange {
  from: Date;
  to: Date;
}

export function getDurationSeconds({ from, to }: Record<keyof ClipRange, Date | string>): number {
  return dayjs(to).diff(from, 'second', true);
}

/** Each message is the error type that the server reports for the same rule. */
export function createClipRangeSchema(availableFrom: Date) {
  return z.object({ from: z.date(), to: z.date() }).superRefine((range, context) => {
    const addIssue = (field: keyof ClipRange, message: string) =>
      context.addIssue({ code: 'custom', path: [field], message });
    const durationSeconds = getDurationSeconds(range);

    if (range.from < availableFrom) addIssue('from', 'range_outside_retention');
    if (durationSeconds <= 0) addIssue('to', 'range_reversed');
    if (durationSeconds > MAX_CLIP_SECONDS) addIssue('to', 'range_too_long');
    if (range.to > new Date()) addIssue('to', 'range_in_future');
  });
}

/** Returns a range of whole seconds from `start`, moved back if it would end in the future. */
export function createClipRange(start: Date, durationSeconds: number): ClipRange {
  const end = dayjs.unix(Math.min(dayjs(start).unix() + durationSeconds, dayjs().unix()));
  return { from: end.subtract(durationSeconds, 'second').toDate(), to: end.toDate() };
}
