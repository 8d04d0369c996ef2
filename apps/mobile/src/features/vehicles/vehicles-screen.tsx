import { type Address, useListVehiclesQuery } from '@kalitka/api-client';
import { Card, EmptyState, radii, Skeleton, SkeletonGroup, SkeletonRow } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OnlineButton } from '@/components/mutations/online-button';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireHolder } from '@/features/addresses/require-holder';
import { AddVehicleSheet } from './add-vehicle-sheet';
import { VehicleCard } from './vehicle-card';

export function VehiclesScreen() {
  const { t } = useTranslation('vehicles');
  return (
    <RequireHolder title={t('title')}>
      {(address) => <VehicleList address={address} />}
    </RequireHolder>
  );
}

function VehicleList({ address }: { address: Address }) {
  const { t } = useTranslation('vehicles');
  const query = useListVehiclesQuery({ addressId: address.id });
  const [isFormVisible, setIsFormVisible] = useState(false);

  return (
    <QueryScreen
      query={query}
      header={<AddressBackHeader title={t('title')} address={address} />}
      footer={
        <OnlineButton icon="add" label={t('add.action')} onPress={() => setIsFormVisible(true)} />
      }
    >
      <QueryContent query={query} skeleton={<VehicleListSkeleton />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((vehicle) => <VehicleCard key={vehicle.id} vehicle={vehicle} />)
          ) : (
            <EmptyState
              icon="car-sport-outline"
              title={t('empty.title')}
              message={t('empty.message')}
            />
          )
        }
      </QueryContent>
      <AddVehicleSheet
        addressId={address.id}
        isVisible={isFormVisible}
        onClose={() => setIsFormVisible(false)}
      />
    </QueryScreen>
  );
}

function VehicleListSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <SkeletonRow style={styles.skeletonRow} />
        <Skeleton height={74} radius={radii.thumbnail} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonRow: { paddingVertical: 0 },
});
