import dayjs from 'dayjs';
import { TextInput } from 'react-native';
import { type DateTimeInputProps, DateTimeSheet } from '@/components/date-time/date-time-sheet';
import type { DateTimePicker } from '@/platform/date-time-picker';

function TextDateTimeInput({ value, onChange }: DateTimeInputProps) {
  return (
    <TextInput
      aria-label="Date and time"
      defaultValue={dayjs(value).format('YYYY-MM-DDTHH:mm')}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

/** Takes the date and time as ISO 8601 text. */
export const fakeDateTimePicker: DateTimePicker = {
  Dialog: (props) => <DateTimeSheet {...props} Input={TextDateTimeInput} />,
};
