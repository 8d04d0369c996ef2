import { type Address, type FamilyMember, useListFamilyMembersQuery } from '@kalitka/api-client';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { RequireQueryData } from '@/components/queries/require-query-data';
import { RequireHolder } from '@/features/addresses/require-holder';
import { MemberForm } from './member-form';

export function MemberScreen() {
  const { t } = useTranslation('family');
  return (
    <RequireHolder title={t('member.title')}>
      {(address) => <MemberFormLoader address={address} />}
    </RequireHolder>
  );
}

function MemberFormLoader({ address }: { address: Address }) {
  const { t } = useTranslation('family');
  const { id: memberId } = useLocalSearchParams<{ id: string }>();
  const query = useListFamilyMembersQuery({ addressId: address.id });
  const isRequestedMember = ({ id, state }: FamilyMember) => id === memberId && state !== 'revoked';

  return (
    <RequireQueryData title={t('member.title')} query={query}>
      {({ items }) => {
        const member = items.find(isRequestedMember);
        return member ? <MemberForm address={address} member={member} /> : <ReturnToFamily />;
      }}
    </RequireQueryData>
  );
}

/** Closes the screen of a member who was revoked, on this phone or another, or who has left. */
function ReturnToFamily() {
  useFocusEffect(useCallback(() => router.dismissTo('/family'), []));
  return null;
}
