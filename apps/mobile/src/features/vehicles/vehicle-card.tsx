import { useDeleteVehicleMutation, type Vehicle } from '@kalitka/api-client';
import { Card, createThemedStyles, ListRow, radii, spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmRequestButton } from '@/components/mutations/confirm-request-button';
import { SyncStatusPill } from '@/components/sync-status-pill';
import { NumberPlate } from './number-plate';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }) {
  const { t } = useTranslation('vehicles');
  const styles = useStyles();
  const [deleteVehicle] = useDeleteVehicleMutation();
  const { plate, syncStatus } = vehicle;

  return (
    <Card>
      <ListRow
        icon="car-sport-outline"
        title={vehicle.label ?? t('defaultLabel')}
        subtitle={t(`syncMessages.${syncStatus}`)}
        isDisabled={syncStatus === 'revoking'}
        trailing={
          syncStatus !== 'revoking' && (
            <ConfirmRequestButton
              icon="trash-outline"
              label={t('delete.action', { plate })}
              title={t('delete.title', { plate })}
              message={t('delete.message')}
              confirmLabel={t('delete.confirm')}
              sendRequest={() => deleteVehicle({ vehicleId: vehicle.id }).unwrap()}
            />
          )
        }
        style={styles.summary}
      />
      <View style={styles.plateArea}>
        <NumberPlate plate={plate} size="large" />
        {syncStatus !== 'synced' && <SyncStatusPill syncStatus={syncStatus} />}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { paddingVertical: 0 },
  plateArea: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted,
  },
}));
