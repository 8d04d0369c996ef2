import type { Address } from '@kalitka/api-client';
import { Button, EmptyState, ListCard } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { AddressHeader } from '@/features/addresses/address-header';
import { RequireAddress } from '@/features/addresses/require-address';
import { RecentExportsRow } from '@/features/clips/recent-exports-row';
import { CameraGrid, CameraGridSkeleton } from './camera-grid';
import { useCamerasQuery } from './use-cameras-query';

export function CamerasScreen() {
  const { t } = useTranslation('cameras');
  return (
    <RequireAddress title={t('title')}>
      {(address) => <AddressCameras address={address} />}
    </RequireAddress>
  );
}

function AddressCameras({ address }: { address: Address }) {
  const { t } = useTranslation('cameras');
  const query = useCamerasQuery(address.id);
  const eventsButton = (
    <Button
      label={t('events.title')}
      icon="flash-outline"
      variant="secondary"
      size="compact"
      onPress={() => router.navigate('/events')}
    />
  );

  return (
    <QueryScreen header={<AddressHeader title={t('title')} action={eventsButton} />} query={query}>
      <QueryContent query={query} skeleton={<CameraGridSkeleton />}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="videocam-outline"
              title={t('empty.title')}
              message={t(`empty.${address.role}`)}
            />
          ) : (
            <>
              <CameraGrid cameras={items} fetchedAtMs={query.fulfilledTimeStamp} />
              <ListCard>
                <RecentExportsRow />
              </ListCard>
            </>
          )
        }
      </QueryContent>
    </QueryScreen>
  );
}
