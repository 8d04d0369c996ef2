import { type FieldProps, PressableField } from '@kalitka/ui';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useDateFormat } from '@/i18n/use-date-format';
import { DateTimeDialog } from './date-time-dialog';

interface DateTimeFieldProps extends FieldProps {
  value: Date;
  onChange(date: Date): void;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Replaces the default format, "Sat 9 Jan, 14:30". */
  formatValue?(date: Date): string;
  hasIcon?: boolean;
}

export function DateTimeField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  formatValue,
  hasIcon = true,
  ...fieldProps
}: DateTimeFieldProps) {
  const { formatDateTime } = useDateFormat();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsDialogVisible(true);
  }

  function handleConfirm(date: Date) {
    setIsDialogVisible(false);
    onChange(date);
  }

  return (
    <>
      <PressableField
        {...fieldProps}
        icon={hasIcon ? 'calendar-outline' : undefined}
        value={formatValue ? formatValue(value) : formatDateTime(value)}
        onPress={openDialog}
      />
      <DateTimeDialog
        isVisible={isDialogVisible}
        title={fieldProps.label}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onConfirm={handleConfirm}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
