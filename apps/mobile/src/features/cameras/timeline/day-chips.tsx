import { ChipGroup } from '@kalitka/ui';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/i18n/use-date-format';
import { getTimeOnDay, listDayStarts } from '../archive/archive-days';
import { getCurrentTime, toDate } from '../archive/unix-time';
import type { Playback } from '../player/use-playback';
import { usePlayheadTime } from './use-playhead-time';

export function DayChips({ playback }: { playback: Playback }) {
  const { t } = useTranslation('cameras');
  const { formatShortDay } = useDateFormat();
  const playheadTime = usePlayheadTime(playback);
  return (
    <ChipGroup
      aria-label={t('timeline.day')}
      options={listDayStarts({ start: playback.minTime, end: getCurrentTime() }).map((value) => ({
        value,
        label: formatShortDay(toDate(value)),
      }))}
      value={dayjs.unix(playheadTime).startOf('day').unix()}
      onChange={(dayStart) =>
        playback.seekTo(getTimeOnDay(playback.ranges, playheadTime, dayStart))
      }
    />
  );
}
