import type { ClipExport } from '@kalitka/api-client';
import { useTranslation } from 'react-i18next';
import { getDurationSeconds } from './clip-range-schema';

const BYTES_PER_MEGABYTE = 1_000_000;

export function useClipFormat() {
  const { t } = useTranslation('clips');

  /** `30 s`, `5 min` or `1 min 20 s` */
  function formatLength(totalSeconds: number): string {
    const minutes = Math.floor(Math.round(totalSeconds) / 60);
    const seconds = Math.round(totalSeconds) % 60;
    if (minutes === 0) return t('units.seconds', { seconds });
    if (seconds === 0) return t('units.minutes', { minutes });
    return t('units.minutesAndSeconds', { minutes, seconds });
  }

  /** `0.4 MB` or `38 MB` */
  function formatSize(sizeBytes: number): string {
    const megabytes = Math.max(0.1, sizeBytes / BYTES_PER_MEGABYTE);
    return t('units.megabytes', { megabytes, maximumFractionDigits: megabytes < 10 ? 1 : 0 });
  }

  /** The recorded length, and the size once it is known: `5 min · 38 MB` */
  function formatSummary(clipExport: ClipExport): string {
    const length = formatLength(getDurationSeconds(clipExport) - (clipExport.missingSeconds ?? 0));
    return clipExport.sizeBytes ? `${length} · ${formatSize(clipExport.sizeBytes)}` : length;
  }

  return { formatLength, formatSummary };
}
