import { ListRow } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

export function RecentExportsRow() {
  const { t } = useTranslation('clips');
  return (
    <ListRow
      icon="film-outline"
      title={t('recent.title')}
      subtitle={t('recent.subtitle')}
      onPress={() => router.navigate('/exports')}
    />
  );
}
