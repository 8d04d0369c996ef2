import { EmptyState, Screen } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
