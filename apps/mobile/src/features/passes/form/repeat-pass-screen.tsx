import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RequireQueryData } from '@/components/queries/require-query-data';
import { usePassWithAddressQuery } from '../use-pass-with-address-query';
import { PassForm } from './pass-form';

export function RepeatPassScreen() {
  const { t } = useTranslation('passes');
  const { id: passId } = useLocalSearchParams<{ id: string }>();
  const query = usePassWithAddressQuery(passId);

  return (
    <RequireQueryData title={t('form.title')} query={query}>
      {({ pass, address }) => <PassForm address={address} template={pass} />}
    </RequireQueryData>
  );
}
