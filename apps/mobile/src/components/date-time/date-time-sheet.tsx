import { Button, Sheet } from '@kalitka/ui';
import { type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { DateTimeDialogProps } from '@/platform/date-time-picker';

export interface DateTimeInputProps
  extends Pick<DateTimeDialogProps, 'value' | 'minimumDate' | 'maximumDate'> {
  onChange(date: Date): void;
}

interface DateTimeSheetProps extends DateTimeDialogProps {
  Input: ComponentType<DateTimeInputProps>;
}

/** Turns an inline date and time `Input` into a dialog. */
export function DateTimeSheet(props: DateTimeSheetProps) {
  return (
    <Sheet isVisible={props.isVisible} title={props.title} onClose={props.onCancel}>
      <DateTimeForm {...props} />
    </Sheet>
  );
}

// Mounted only while the sheet is open, so each opening starts from `value`.
function DateTimeForm({ Input, value, minimumDate, maximumDate, onConfirm }: DateTimeSheetProps) {
  const { t } = useTranslation('common');
  const [draft, setDraft] = useState(value);
  return (
    <>
      <Input
        value={draft}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onChange={setDraft}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(draft)} />
    </>
  );
}
