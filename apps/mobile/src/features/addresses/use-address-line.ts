import type { Address } from '@kalitka/api-client';
import { useTranslation } from 'react-i18next';

/** Returns the street and flat of `address` on one line: `Lesnaya 12, flat 48`. */
export function useAddressLine(address: Pick<Address, 'street' | 'flat'> | undefined) {
  const { t } = useTranslation('addresses');
  return address && t('line', { street: address.street, flat: address.flat });
}
