import { ChipGroup } from '@kalitka/ui';
import dayjs from 'dayjs';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '@/i18n/use-date-format';
import { getTimeOnDay, listDayStarts } from '../archive/archive-days';
import { getCurrentTime, toDate, type UnixTime } from '../archive/unix-time';
import type { Playback } from '../player/use-playback';
import { usePlayheadTime } from './use-playhead-time';

interface DayChipGroupProps {
  minTime: UnixTime;
  today: UnixTime;
  selectedDay: UnixTime;
  onSelect(day: UnixTime): void;
}

const getDayStart = (time: UnixTime) => dayjs.unix(time).startOf('day').unix();

export function DayChips({ playback }: { playback: Playback }) {
  const { minTime, playhead, ranges, seekTo } = playback;
  const playheadTime = usePlayheadTime(playback);
  const seekToDay = useCallback(
    (day: UnixTime) => seekTo(getTimeOnDay(ranges, Math.floor(playhead.get()), day)),
    [seekTo, ranges, playhead],
  );
  return (
    <DayChipGroup
      minTime={minTime}
      today={getDayStart(getCurrentTime())}
      selectedDay={getDayStart(playheadTime)}
      onSelect={seekToDay}
    />
  );
}

/** Memoised, because the playhead changes every second and the day does not. */
const DayChipGroup = memo(function DayChipGroup(props: DayChipGroupProps) {
  const { t } = useTranslation('cameras');
  const { formatShortDay } = useDateFormat();
  const days = listDayStarts({ start: props.minTime, end: props.today });
  return (
    <ChipGroup
      aria-label={t('timeline.day')}
      options={days.map((value) => ({ value, label: formatShortDay(toDate(value)) }))}
      value={props.selectedDay}
      onChange={props.onSelect}
    />
  );
});
