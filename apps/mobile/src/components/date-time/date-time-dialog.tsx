import dayjs from 'dayjs';
import { useAdapters } from '@/platform/adapters';
import type { DateTimeDialogProps } from '@/platform/date-time-picker';

/** The platform's date and time picker. `onConfirm` gets a whole minute, or the nearest bound. */
export function DateTimeDialog({ onConfirm, ...dialogProps }: DateTimeDialogProps) {
  const { dateTimePicker } = useAdapters();
  const { minimumDate, maximumDate } = dialogProps;

  // Android applies the bounds to the date only, not to the time.
  function handleConfirm(date: Date) {
    const startOfMinute = dayjs(date).startOf('minute').toDate();
    if (minimumDate && startOfMinute < minimumDate) {
      onConfirm(minimumDate);
    } else if (maximumDate && startOfMinute > maximumDate) {
      onConfirm(maximumDate);
    } else {
      onConfirm(startOfMinute);
    }
  }

  return <dateTimePicker.Dialog {...dialogProps} onConfirm={handleConfirm} />;
}
