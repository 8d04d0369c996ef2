import { useTheme } from '@kalitka/ui';
import SystemDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { type DateTimeInputProps, DateTimeSheet } from '@/components/date-time/date-time-sheet';
import type { DateTimeDialogProps, DateTimePicker } from '../date-time-picker';

function IosDateTimeInput({ onChange, ...pickerProps }: DateTimeInputProps) {
  const { i18n } = useTranslation();
  const { colorScheme } = useTheme();
  return (
    <SystemDateTimePicker
      {...pickerProps}
      mode="datetime"
      display="spinner"
      // en-GB has the 24-hour clock that the rest of the app uses.
      locale={i18n.language === 'ru' ? 'ru-RU' : 'en-GB'}
      themeVariant={colorScheme}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

function IosDateTimeDialog(props: DateTimeDialogProps) {
  return <DateTimeSheet {...props} Input={IosDateTimeInput} />;
}

/** Android has no combined picker, so this opens the date dialog and then the time dialog. */
export function AndroidDateTimeDialog({
  isVisible,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimeDialogProps) {
  // Effect events read the latest props without reopening a dialog when those change.
  const confirmSelection = useEffectEvent(onConfirm);
  const cancelSelection = useEffectEvent(() => onCancel());

  const openTimeDialog = useEffectEvent((selectedDate: Date) => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: selectedDate,
      is24Hour: true,
      onValueChange: (_event, date) => confirmSelection(date),
      onDismiss: cancelSelection,
      onError: cancelSelection,
    });
  });

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => openTimeDialog(date),
      onDismiss: cancelSelection,
      onError: cancelSelection,
    });
  });

  useEffect(() => {
    if (!isVisible) return;
    openDateDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date');
      DateTimePickerAndroid.dismiss('time');
    };
  }, [isVisible]);

  return null;
}

export const nativeDateTimePicker: DateTimePicker = {
  Dialog: Platform.OS === 'android' ? AndroidDateTimeDialog : IosDateTimeDialog,
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
