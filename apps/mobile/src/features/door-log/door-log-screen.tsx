import { type Address, useDoorLogPagesInfiniteQuery } from '@kalitka/api-client';
import { Banner, EmptyState, spacing } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PagedLogScreen } from '@/components/paged-log/paged-log-screen';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireAddress } from '@/features/addresses/require-address';
import { DoorOpeningRow } from './door-opening-row';

export function DoorLogScreen() {
  const { t } = useTranslation('doorLog');
  return (
    <RequireAddress title={t('title')}>{(address) => <DoorLog address={address} />}</RequireAddress>
  );
}

function DoorLog({ address }: { address: Address }) {
  const { t } = useTranslation('doorLog');
  const query = useDoorLogPagesInfiniteQuery({ addressId: address.id });

  return (
    <PagedLogScreen
      header={<AddressBackHeader title={t('title')} address={address} />}
      banner={
        address.role === 'family' && (
          <Banner tone="info" title={t('memberNotice')} style={styles.banner} />
        )
      }
      query={query}
      getTimestamp={(opening) => opening.at}
      renderItem={(opening) => <DoorOpeningRow opening={opening} />}
      emptyState={
        <EmptyState icon="time-outline" title={t('empty.title')} message={t('empty.message')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.lg },
});
