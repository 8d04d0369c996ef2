import { ChipGroup, Field } from '@kalitka/ui';
import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/date-time/date-time-field';
import {
  applyPreset,
  changeWindowStart,
  DURATION_PRESETS,
  findMatchingPreset,
  type ValidityWindow,
} from './validity-window';

interface ValidityFieldsProps {
  value: ValidityWindow;
  error?: string;
  onChange(value: ValidityWindow): void;
}

export function ValidityFields({ value, error, onChange }: ValidityFieldsProps) {
  const { t } = useTranslation('passes');
  const startOfToday = dayjs().startOf('day').toDate();

  return (
    <>
      <Field label={t('form.duration')}>
        <ChipGroup
          isWrapping
          aria-label={t('form.duration')}
          options={DURATION_PRESETS.map((preset) => ({
            value: preset,
            label: t(`form.presets.${preset}`),
          }))}
          value={findMatchingPreset(value)}
          onChange={(preset) => onChange(applyPreset(value, preset))}
        />
      </Field>
      <DateTimeField
        label={t('validFrom')}
        value={value.validFrom}
        minimumDate={startOfToday}
        onChange={(validFrom) => onChange(changeWindowStart(value, validFrom))}
      />
      <DateTimeField
        label={t('validTo')}
        value={value.validTo}
        minimumDate={startOfToday}
        error={error}
        onChange={(validTo) => onChange({ ...value, validTo })}
      />
    </>
  );
}
