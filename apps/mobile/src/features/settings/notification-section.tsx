import { type User, useUpdateProfileMutation } from '@kalitka/api-client';
import { ListCard, ListRow, Section } from '@kalitka/ui';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ServerSwitchRow } from '@/components/mutations/server-switch-row';
import { NotificationsBanner } from '@/features/notifications/notifications-banner';

const TOGGLES = [
  { field: 'notifyCalls', icon: 'call-outline' },
  { field: 'notifyEvents', icon: 'videocam-outline' },
  { field: 'notifyBarrier', icon: 'car-outline' },
] as const;

export function NotificationSection({ user }: { user: User }) {
  const { t } = useTranslation('settings');
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <Section title={t('notifications.title')}>
      <NotificationsBanner />
      <ListCard>
        {TOGGLES.map(({ field, icon }) => (
          <ServerSwitchRow
            key={field}
            icon={icon}
            title={t(`notifications.${field}.title`)}
            subtitle={t(`notifications.${field}.subtitle`)}
            value={user[field]}
            saveValue={(value) =>
              updateProfile({ updateProfileRequest: { [field]: value } }).unwrap()
            }
          />
        ))}
        <ListRow
          icon="pulse-outline"
          title={t('callCheck.title')}
          subtitle={t('callCheck.subtitle')}
          onPress={() => router.navigate('/settings/call-check')}
        />
      </ListCard>
    </Section>
  );
}
