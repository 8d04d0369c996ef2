import { type Address, type FaceProfile, useListFacesQuery } from '@kalitka/api-client';
import { EmptyState, radii, Skeleton, SkeletonGroup } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/query-content';
import { QueryScreen } from '@/components/query-screen';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireAddress } from '@/features/addresses/require-address';
import { FaceCard } from './face-card';
import { MemberFaces } from './member-faces';

export function FacesScreen() {
  const { t } = useTranslation('faces');
  return (
    <RequireAddress title={t('title')}>{(address) => <Faces address={address} />}</RequireAddress>
  );
}

function Faces({ address }: { address: Address }) {
  const { t } = useTranslation('faces');
  const query = useListFacesQuery({ addressId: address.id });

  return (
    <QueryScreen query={query} header={<AddressBackHeader title={t('title')} address={address} />}>
      <QueryContent
        query={query}
        skeleton={
          <SkeletonGroup>
            <Skeleton height={420} radius={radii.card} />
          </SkeletonGroup>
        }
      >
        {({ items }) => <FaceList faces={items} />}
      </QueryContent>
    </QueryScreen>
  );
}

function FaceList({ faces }: { faces: FaceProfile[] }) {
  const { t } = useTranslation('faces');
  if (faces.length === 0) {
    return <EmptyState icon="scan-outline" title={t('empty.title')} message={t('empty.message')} />;
  }

  return (
    <>
      {faces
        .filter((face) => face.isCurrentUser)
        .map((face) => (
          <FaceCard key={face.doorId} face={face} />
        ))}
      <MemberFaces faces={faces.filter((face) => !face.isCurrentUser)} />
    </>
  );
}
