import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/mutations/online-button';

export function NewPassButton() {
  const { t } = useTranslation('passes');
  return (
    <OnlineButton
      icon="add"
      label={t('form.title')}
      onPress={() => router.navigate('/passes/new')}
    />
  );
}
