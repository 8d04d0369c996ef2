import { useTranslation } from 'react-i18next';
import { RequireHolder } from '@/features/addresses/require-holder';
import { PassForm } from './pass-form';

export function NewPassScreen() {
  const { t } = useTranslation('passes');
  return (
    <RequireHolder title={t('form.title')}>
      {(address) => <PassForm key={address.id} address={address} />}
    </RequireHolder>
  );
}
