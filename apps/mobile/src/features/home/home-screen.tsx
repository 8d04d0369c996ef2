import { useListAddressesQuery } from '@kalitka/api-client';
import { IconButton, LargeHeader } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { NoAddressesState } from '@/features/addresses/no-addresses-state';
import { useActiveAddress } from '@/features/addresses/use-active-address';
import { NotificationsBanner } from '@/features/notifications/notifications-banner';
import { AddressCard } from './address-card';
import { AddressCardSkeleton } from './address-card-skeleton';

export function HomeScreen() {
  const { t } = useTranslation(['addresses', 'common']);
  const query = useListAddressesQuery();
  const activeAddress = useActiveAddress();

  const linkButton = activeAddress && (
    <IconButton
      icon="add"
      aria-label={t('linkAccount')}
      onPress={() => router.navigate('/link-account')}
    />
  );

  return (
    <QueryScreen
      query={query}
      header={<LargeHeader overline={t('common:appName')} title={t('title')} action={linkButton} />}
    >
      {activeAddress && <NotificationsBanner />}
      <QueryContent query={query} skeleton={<AddressCardSkeleton />}>
        {({ items: addresses }) =>
          addresses.length === 0 ? (
            <NoAddressesState />
          ) : (
            addresses.map((address) => (
              <AddressCard
                key={address.id}
                address={address}
                isActive={address.id === activeAddress?.id}
                isOnlyAddress={addresses.length === 1}
              />
            ))
          )
        }
      </QueryContent>
    </QueryScreen>
  );
}
