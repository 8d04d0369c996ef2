import { type Address, useListFacesQuery } from '@kalitka/api-client';
import { Banner, ListCard } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '@/components/queries/query-screen';
import { AddressHeader } from '@/features/addresses/address-header';
import { RequireAddress } from '@/features/addresses/require-address';
import { ActivePassesCard } from '@/features/passes/list/active-passes-card';
import { BarrierLogRow, DoorLogRow, FaceRow, FamilyRow, VehiclesRow } from './access-rows';

export function AccessScreen() {
  const { t } = useTranslation('access');
  return (
    <RequireAddress title={t('title')}>{(address) => <Access address={address} />}</RequireAddress>
  );
}

function Access({ address }: { address: Address }) {
  const { t } = useTranslation('access');
  const addressId = address.id;
  const facesQuery = useListFacesQuery({ addressId });
  const isHolder = address.role === 'holder';
  const hasBarrier = address.doors.some((door) => door.isBarrier);

  return (
    <QueryScreen query={facesQuery} header={<AddressHeader title={t('title')} />}>
      {isHolder && <ActivePassesCard addressId={addressId} />}
      <ListCard>
        {isHolder && <FamilyRow addressId={addressId} />}
        <FaceRow faces={facesQuery.currentData?.items} />
        {isHolder && hasBarrier && <VehiclesRow addressId={addressId} />}
        {hasBarrier && <BarrierLogRow addressId={addressId} />}
        <DoorLogRow addressId={addressId} />
      </ListCard>
      {!isHolder && (
        <Banner
          tone="info"
          icon="people-outline"
          title={t('member.title')}
          message={t('member.message')}
        />
      )}
    </QueryScreen>
  );
}
