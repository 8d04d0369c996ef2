import { EmptyState, Screen } from '@kalitka/ui';
import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="construct-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: retry }}
      />
    </Screen>
  );
}
