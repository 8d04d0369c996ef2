import { type Address, type FamilyMember, useListFamilyMembersQuery } from '@kalitka/api-client';
import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  Section,
  SkeletonList,
  Text,
  TextLink,
} from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/mutations/online-button';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { RequireHolder } from '@/features/addresses/require-holder';
import { formatPhone } from '@/features/auth/phone';
import { MemberRow, PHONE_TITLE_WIDTH } from './member-row';

export function FamilyScreen() {
  const { t } = useTranslation('family');
  return (
    <RequireHolder title={t('title')}>{(address) => <Family address={address} />}</RequireHolder>
  );
}

function Family({ address }: { address: Address }) {
  const { t } = useTranslation('family');
  const query = useListFamilyMembersQuery({ addressId: address.id });

  return (
    <QueryScreen
      query={query}
      header={<AddressBackHeader title={t('title')} address={address} />}
      footer={
        <OnlineButton
          icon="person-add-outline"
          label={t('invite.action')}
          onPress={() => router.navigate('/family/invite')}
        />
      }
    >
      <QueryContent query={query} skeleton={<SkeletonList rowCount={3} />}>
        {({ items }) => (
          <>
            <CurrentMembers members={items.filter(({ state }) => state !== 'revoked')} />
            <RevokedMembers members={items.filter(({ state }) => state === 'revoked')} />
          </>
        )}
      </QueryContent>
    </QueryScreen>
  );
}

function CurrentMembers({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation('family');
  if (members.length === 0) {
    return <EmptyState icon="people-outline" title={t('emptyTitle')} message={t('permissions')} />;
  }

  return (
    <>
      <ListCard>
        {members.map((member) => (
          <MemberRow
            key={member.id}
            member={member}
            onPress={() => router.navigate({ pathname: '/family/[id]', params: { id: member.id } })}
          />
        ))}
      </ListCard>
      <Text variant="detail" color="textSecondary">
        {t('permissions')}
      </Text>
    </>
  );
}

function RevokedMembers({ members }: { members: FamilyMember[] }) {
  const { t } = useTranslation('family');
  if (members.length === 0) return null;

  return (
    <Section title={t('revoked.title')}>
      <ListCard>
        {members.map(({ id, phone }) => (
          <ListRow
            key={id}
            leading={<Avatar name={null} />}
            title={formatPhone(phone)}
            isDisabled
            minTextWidth={PHONE_TITLE_WIDTH}
            trailing={
              <TextLink
                label={t('revoked.inviteAgain')}
                aria-label={`${t('revoked.inviteAgain')}: ${formatPhone(phone)}`}
                onPress={() => router.navigate({ pathname: '/family/invite', params: { phone } })}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
