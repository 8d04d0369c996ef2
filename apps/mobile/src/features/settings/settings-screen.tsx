import { useGetProfileQuery } from '@kalitka/api-client';
import { LargeHeader, SkeletonList, Text } from '@kalitka/ui';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { AppearanceSection } from './appearance-section';
import { NotificationSection } from './notification-section';
import { ProfileSection } from './profile-section';
import { SecuritySection } from './security-section';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const query = useGetProfileQuery();

  return (
    <QueryScreen
      query={query}
      header={<LargeHeader overline={t('common:appName')} title={t('common:tabs.settings')} />}
    >
      <QueryContent query={query} isInline skeleton={<SkeletonList rowCount={5} />}>
        {(user) => (
          <>
            <ProfileSection user={user} />
            <NotificationSection user={user} />
          </>
        )}
      </QueryContent>
      <AppearanceSection />
      <SecuritySection />
      <Text variant="detail" color="textSecondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
    </QueryScreen>
  );
}
