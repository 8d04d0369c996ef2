import { EmptyState } from '@kalitka/ui';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function NoAddressesState() {
  const { t } = useTranslation('addresses');
  const router = useRouter();
  return (
    <EmptyState
      icon="home-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('linkAccount'), icon: 'add', onPress: () => router.push('/link-account') }}
    />
  );
}
