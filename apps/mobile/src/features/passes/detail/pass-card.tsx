import { Banner, Card, createThemedStyles, Divider, radii, spacing, Text } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberPlate } from '@/features/vehicles/number-plate';
import { useDateFormat } from '@/i18n/use-date-format';
import { isAwaitingOperator, usePassStatus } from '../pass-status';
import { PassStatusPill } from '../pass-status-pill';
import type { PassWithAddress } from '../use-pass-with-address-query';
import { DoorCode } from './door-code';
import { formatPassLocation } from './pass-location';

const VALIDITY_BOUNDS = ['validFrom', 'validTo'] as const;

export function PassCard({ pass, address }: PassWithAddress) {
  const { t } = useTranslation('passes');
  const { formatDateTime } = useDateFormat();
  const styles = useStyles();
  const status = usePassStatus(pass);
  const isActive = pass.state === 'active';

  return (
    <Card style={[styles.card, isActive && styles.activeCard]}>
      <View style={styles.header}>
        <PassStatusPill status={status} />
        <Text role="heading" variant="heading" align="center" style={styles.guestName}>
          {pass.guestName}
        </Text>
        <Text variant="detail" color="textSecondary" align="center">
          {formatPassLocation({ pass, address })}
        </Text>
      </View>
      {pass.code && <DoorCode code={pass.code} isActive={isActive} />}
      {pass.plate && (
        <View style={pass.code ? styles.row : styles.platePanel}>
          <Text color="textSecondary">{t('types.barrier')}</Text>
          <NumberPlate plate={pass.plate} size={pass.code ? 'regular' : 'large'} />
        </View>
      )}
      {isAwaitingOperator(status) && (
        <Banner icon="sync-outline" title={t('sync.title')} message={t(`sync.${status}`)} />
      )}
      <Divider isDashed />
      <View style={styles.row}>
        {VALIDITY_BOUNDS.map((bound) => (
          <View key={bound} accessible>
            <Text variant="detail" color="textSecondary">
              {t(bound)}
            </Text>
            <Text variant="bodyStrong">{formatDateTime(pass[bound])}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.lg, padding: spacing.xl, borderTopWidth: 5 },
  activeCard: { borderTopColor: colors.brand },
  header: { alignItems: 'center' },
  guestName: { alignSelf: 'stretch', marginTop: spacing.sm },
  platePanel: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
}));
