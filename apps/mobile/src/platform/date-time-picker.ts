import type { ComponentType } from 'react';

export interface DateTimeDialogProps {
  isVisible: boolean;
  title: string;
  /** The selection that the dialog opens with. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm(date: Date): void;
  onCancel(): void;
}

export interface DateTimePicker {
  /** Asks for a date and a time in the phone's time zone. The result may be out of bounds. */
  Dialog: ComponentType<DateTimeDialogProps>;
}
