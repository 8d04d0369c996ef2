import { fontFamilies, radii, spacing, typography, useTheme } from '@kalitka/ui';
import dayjs from 'dayjs';
import { type DateTimeInputProps, DateTimeSheet } from '@/components/date-time/date-time-sheet';
import type { DateTimePicker } from '@/platform/date-time-picker';

function BrowserDateTimeInput({ value, onChange }: DateTimeInputProps) {
  const { colors, colorScheme } = useTheme();
  return (
    <input
      type="datetime-local"
      aria-label="Date and time"
      defaultValue={dayjs(value).format('YYYY-MM-DDTHH:mm')}
      onChange={({ target }) => {
        // The value is empty while one of its parts is incomplete.
        if (target.value) onChange(new Date(target.value));
      }}
      style={{
        padding: spacing.lg,
        border: `1px solid ${colors.border}`,
        borderRadius: radii.control,
        backgroundColor: colors.surface,
        color: colors.textPrimary,
        colorScheme,
        fontFamily: fontFamilies.regular,
        fontSize: typography.input.fontSize,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePicker = {
  Dialog: (props) => <DateTimeSheet {...props} Input={BrowserDateTimeInput} />,
};
