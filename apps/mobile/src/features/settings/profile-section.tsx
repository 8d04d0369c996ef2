import { type User, useUpdateProfileMutation } from '@kalitka/api-client';
import { Avatar, Icon, ListCard, ListRow } from '@kalitka/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RenameSheet } from '@/components/forms/rename-sheet';
import { useAddressesQuery } from '@/features/addresses/use-addresses-query';
import { formatPhone } from '@/features/auth/phone';

export function ProfileSection({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'accounts']);
  const addressCount = useAddressesQuery().currentData?.items.length;
  const [updateProfile] = useUpdateProfileMutation();
  const [isRenameVisible, setIsRenameVisible] = useState(false);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<Avatar name={user.name} size="large" />}
          title={user.name ?? t('name.add')}
          subtitle={formatPhone(user.phone)}
          trailing={<Icon name="create-outline" color="textSecondary" />}
          onPress={() => setIsRenameVisible(true)}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="home-outline"
          title={t('accounts:title')}
          subtitle={addressCount ? t('addressCount', { count: addressCount }) : undefined}
          onPress={() => router.navigate('/settings/accounts')}
        />
      </ListCard>
      <RenameSheet
        isVisible={isRenameVisible}
        title={t('name.title')}
        label={t('name.label')}
        hint={t('name.hint')}
        autoCapitalize="words"
        autoComplete="name"
        currentName={user.name}
        saveName={(name) => updateProfile({ updateProfileRequest: { name } }).unwrap()}
        onClose={() => setIsRenameVisible(false)}
      />
    </>
  );
}
