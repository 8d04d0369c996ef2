import {
  type DeviceSession,
  useListSessionsQuery,
  useRevokeSessionMutation,
} from '@kalitka/api-client';
import { IconButton, ListCard, ListRow, SkeletonList, Text } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader } from '@/components/back-header';
import { ConfirmRequestSheet } from '@/components/mutations/confirm-request-sheet';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { useDateFormat } from '@/i18n/use-date-format';

const PLATFORM_ICONS = { android: 'logo-android', ios: 'logo-apple' } as const;

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const query = useListSessionsQuery();

  return (
    <QueryScreen
      query={query}
      header={<BackHeader title={t('devices.title')} subtitle={t('devices.subtitle')} />}
    >
      <QueryContent query={query} skeleton={<SkeletonList rowCount={2} />}>
        {({ items: sessions }) => (
          <>
            <ListCard>
              {sessions.map((session) => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </ListCard>
            <Text variant="detail" color="textSecondary">
              {t(sessions.length > 1 ? 'devices.advice' : 'devices.onlyThisPhone')}
            </Text>
          </>
        )}
      </QueryContent>
    </QueryScreen>
  );
}

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation('settings');
  const { formatInlineDateTime } = useDateFormat();
  const [revokeSession] = useRevokeSessionMutation();
  const [isConfirmationVisible, setIsConfirmationVisible] = useState(false);
  const name = session.deviceName ?? t('devices.unknownName');
  const icon = session.platform ? PLATFORM_ICONS[session.platform] : 'phone-portrait-outline';

  if (session.isCurrent) {
    return <ListRow icon={icon} iconTone="success" title={name} subtitle={t('devices.current')} />;
  }
  return (
    <>
      <ListRow
        icon={icon}
        iconTone="neutral"
        title={name}
        subtitle={t('devices.lastSeen', { time: formatInlineDateTime(session.lastSeenAt) })}
        trailing={
          <IconButton
            icon="log-out-outline"
            aria-label={t('devices.revoke.action', { name })}
            onPress={() => setIsConfirmationVisible(true)}
          />
        }
      />
      <ConfirmRequestSheet
        isVisible={isConfirmationVisible}
        title={t('devices.revoke.title', { name })}
        message={t('devices.revoke.message')}
        confirmLabel={t('devices.revoke.confirm')}
        sendRequest={() => revokeSession({ sessionId: session.id }).unwrap()}
        onClose={() => setIsConfirmationVisible(false)}
      />
    </>
  );
}
