import { SegmentedControl, spacing } from '@kalitka/ui';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/date-time/date-time-field';
import { getFieldErrorMessage } from '@/i18n/error-messages';
import { useDateFormat } from '@/i18n/use-date-format';
import {
  type ClipRange,
  createClipRange,
  getDurationSeconds,
  MAX_CLIP_SECONDS,
} from './clip-range-schema';
import { useClipFormat } from './use-clip-format';

const DURATION_PRESETS_SECONDS = [30, 60, 5 * 60, MAX_CLIP_SECONDS];

interface ClipRangeFieldsProps {
  form: UseFormReturn<ClipRange>;
  onChange(range: ClipRange): void;
}

export function ClipRangeFields({ form: { control }, onChange }: ClipRangeFieldsProps) {
  const { t } = useTranslation('clips');
  const { formatShortDay, formatTimeWithSeconds } = useDateFormat();
  const { formatLength } = useClipFormat();
  const { errors } = useFormState({ control });
  const [from, to] = useWatch({ control, name: ['from', 'to'] });
  const range = { from, to };

  return (
    <>
      <View style={styles.fields}>
        {(['from', 'to'] as const).map((name) => (
          <DateTimeField
            key={name}
            label={t(`download.${name}`)}
            value={range[name]}
            error={getFieldErrorMessage(errors[name]?.message)}
            hasIcon={false}
            formatValue={(date) => `${formatShortDay(date)}, ${formatTimeWithSeconds(date)}`}
            onChange={(date) => onChange({ ...range, [name]: date })}
            style={styles.field}
          />
        ))}
      </View>
      <SegmentedControl
        aria-label={t('download.length')}
        options={DURATION_PRESETS_SECONDS.map((value) => ({ value, label: formatLength(value) }))}
        value={getDurationSeconds(range)}
        onChange={(durationSeconds) => onChange(createClipRange(from, durationSeconds))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // The fields share a row only while both values fit on one line.
  field: { flexGrow: 1, maxWidth: '100%' },
});
