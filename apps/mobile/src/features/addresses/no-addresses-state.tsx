import { EmptyState } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function NoAddressesState() {
  const { t } = useTranslation('addresses');
  return (
    <EmptyState
      icon="home-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{
        label: t('linkAccount'),
        icon: 'add',
        onPress: () => router.navigate('/link-account'),
      }}
    />
  );
}
