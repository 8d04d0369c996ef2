import { useListAccountsQuery } from '@kalitka/api-client';
import { IconButton, SkeletonList } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { NoAddressesState } from '@/features/addresses/no-addresses-state';
import { AccountCard } from './account-card';

export function AccountsScreen() {
  const { t } = useTranslation(['accounts', 'addresses']);
  const query = useListAccountsQuery();
  const linkButton = (
    <IconButton
      icon="add"
      aria-label={t('addresses:linkAccount')}
      onPress={() => router.navigate('/link-account')}
    />
  );

  return (
    <QueryScreen query={query} header={<BackHeader title={t('title')} action={linkButton} />}>
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {({ items: accounts }) =>
          accounts.length === 0 ? (
            <NoAddressesState />
          ) : (
            accounts.map((account) => <AccountCard key={account.id} account={account} />)
          )
        }
      </QueryContent>
    </QueryScreen>
  );
}
