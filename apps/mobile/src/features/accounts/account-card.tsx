import { type OperatorAccount, useUnlinkAccountMutation } from '@kalitka/api-client';
import { ListCard, ListRow, StatusPill } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequestSheet } from '@/components/mutations/confirm-request-sheet';
import { AddressSettings } from '@/features/addresses/address-settings';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';
import { purgeCache } from '@/store/cache-actions';
import { useAppDispatch } from '@/store/hooks';

export function AccountCard({ account }: { account: OperatorAccount }) {
  const { t } = useTranslation('accounts');
  const dispatch = useAppDispatch();
  const [unlinkAccount] = useUnlinkAccountMutation();
  const [isUnlinkVisible, setIsUnlinkVisible] = useState(false);
  const { id: accountId, contractNo, operator, role } = account;
  const addresses = useAddressesQuery().currentData?.items.filter(
    (address) => address.accountId === accountId,
  );

  async function unlinkAndPurgeCache() {
    await unlinkAccount({ accountId }).unwrap();
    await dispatch(purgeCache());
  }

  return (
    <>
      <ListCard>
        <ListRow
          title={t('contract', { contractNo })}
          subtitle={t(`operators.${operator}`)}
          trailing={
            <StatusPill tone={role === 'holder' ? 'neutral' : 'info'} label={t(`roles.${role}`)} />
          }
        />
        {addresses?.map((address) => (
          <AddressSettings key={address.id} address={address} />
        ))}
        <ListRow
          isDestructive
          hasChevron={false}
          icon="unlink-outline"
          title={t(`unlink.${role}.action`)}
          aria-label={`${t(`unlink.${role}.action`)} ${contractNo}`}
          onPress={() => setIsUnlinkVisible(true)}
        />
      </ListCard>
      <ConfirmRequestSheet
        isVisible={isUnlinkVisible}
        title={t(`unlink.${role}.title`, { contractNo })}
        message={t(`unlink.${role}.message`)}
        confirmLabel={t(`unlink.${role}.confirm`)}
        sendRequest={unlinkAndPurgeCache}
        onClose={() => setIsUnlinkVisible(false)}
      />
    </>
  );
}
