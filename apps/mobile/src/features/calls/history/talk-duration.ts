import type { Call } from '@kalitka/api-client';
import dayjs from 'dayjs';
import { formatDuration } from '@/i18n/format-duration';

/** Returns null for a call that was not talked on, or that is still in progress. */
export function formatTalkDuration({ answeredAt, endedAt }: Call): string | null {
  const seconds = answeredAt && endedAt ? dayjs(endedAt).diff(answeredAt, 'second') : 0;
  return seconds > 0 ? formatDuration(seconds) : null;
}
