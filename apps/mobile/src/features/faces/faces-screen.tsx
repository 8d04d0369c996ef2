import { type Address, type FaceProfile, useListFacesQuery } from '@kalitka/api-client';
import { Card, EmptyState, radii, Skeleton, SkeletonGroup, spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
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
      <QueryContent query={query} skeleton={<FaceCardSkeleton />}>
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

function FaceCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.skeletonCard}>
        <Skeleton width={168} height={168} radius={radii.full} />
        <Skeleton width="60%" height={20} />
        <Skeleton width="85%" height={12} />
        <Skeleton width="100%" height={52} radius={radii.control} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeletonCard: { alignItems: 'center', gap: spacing.xl, paddingTop: spacing.xxxl },
});
