import { IconButton } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeDialog } from '@/components/date-time/date-time-dialog';
import { parseTime, toDate } from '../archive/unix-time';
import type { Playback } from '../player/use-playback';

export function JumpToTimeButton({ playback }: { playback: Playback }) {
  const { t } = useTranslation('cameras');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [initialDate, setInitialDate] = useState(() => new Date());

  function openPicker() {
    setInitialDate(toDate(playback.playhead.get()));
    setIsPickerVisible(true);
  }

  return (
    <>
      <IconButton
        icon="calendar-outline"
        variant="plain"
        aria-label={t('timeline.jumpToTime')}
        onPress={openPicker}
      />
      <DateTimeDialog
        isVisible={isPickerVisible}
        title={t('timeline.jumpToTime')}
        value={initialDate}
        minimumDate={toDate(playback.minTime)}
        maximumDate={new Date()}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          playback.seekTo(parseTime(date));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
