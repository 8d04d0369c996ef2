import type { BarrierEvent, BarrierSource } from '@kalitka/api-client';
import { ListRow, StatusPill, spacing, type Tone, useIsNarrowLayout } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_PLATE_WIDTH, NumberPlate } from '@/features/vehicles/number-plate';
import { useDateFormat } from '@/i18n/use-date-format';

const SOURCE_TONES: Record<BarrierSource, Tone> = {
  resident: 'success',
  guest: 'info',
  emergency: 'warning',
  denied: 'danger',
};

export function BarrierEventRow({ event }: { event: BarrierEvent }) {
  const { t } = useTranslation('barrier');
  const { formatTime } = useDateFormat();
  const isNarrowLayout = useIsNarrowLayout();
  const { plate, direction, denialReason, source } = event;
  const outcome = denialReason ? t(`denialReasons.${denialReason}`) : t(`directions.${direction}`);
  const icon = direction === 'in' ? 'enter-outline' : 'exit-outline';

  return (
    <ListRow
      icon={isNarrowLayout ? undefined : icon}
      iconTone="neutral"
      title={
        plate ? (
          <View style={styles.plateRow}>
            <NumberPlate plate={plate} />
          </View>
        ) : (
          t('unreadPlate')
        )
      }
      subtitle={[`${outcome} · ${formatTime(event.at)}`, event.label].filter(Boolean).join('\n')}
      minTextWidth={MAX_PLATE_WIDTH}
      trailing={<StatusPill tone={SOURCE_TONES[source]} label={t(`sources.${source}`)} />}
    />
  );
}

const styles = StyleSheet.create({
  plateRow: { flexDirection: 'row', marginBottom: spacing.xs },
});
