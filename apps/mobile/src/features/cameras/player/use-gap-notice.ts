import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showInfoToast } from '@/components/toast';
import { useDateFormat } from '@/i18n/use-date-format';
import { toDate } from '../archive/unix-time';
import type { PlaybackSource } from './use-playback-source';

/** Tells the viewer when playback has skipped an interval without a recording. */
export function useGapNotice(source: PlaybackSource): void {
  const { t } = useTranslation('cameras');
  const { formatInlineDateTime } = useDateFormat();

  const showNotice = useEffectEvent((newSource: PlaybackSource) => {
    if (newSource.kind === 'archive' && newSource.isAfterGap) {
      const time = formatInlineDateTime(toDate(newSource.position.time));
      showInfoToast(t('player.gap.title'), t('player.gap.nextRecording', { time }));
    }
    if (newSource.kind === 'live' && newSource.isAfterGap) {
      showInfoToast(t('player.gap.title'), t('player.gap.live'));
    }
  });

  useEffect(() => showNotice(source), [source]);
}
