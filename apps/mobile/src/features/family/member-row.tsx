import type { FamilyMember } from '@kalitka/api-client';
import { Avatar, ListRow, StatusPill } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { useDetailSeparator } from '@/components/use-detail-separator';
import { formatPhone } from '@/features/auth/phone';
import { formatUserName } from '@/features/auth/user-name';

/** Keeps a phone number on one line in a row's title. */
export const PHONE_TITLE_WIDTH = 144;

export function MemberRow({ member, onPress }: { member: FamilyMember; onPress?(): void }) {
  const { t } = useTranslation('family');
  const separator = useDetailSeparator();
  const cameraCount = member.cameraIds.length;
  const details = [
    member.name && formatPhone(member.phone),
    cameraCount > 0 ? t('cameras.count', { count: cameraCount }) : t('cameras.none'),
  ];

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={formatUserName(member)}
      subtitle={details.filter(Boolean).join(separator)}
      minTextWidth={PHONE_TITLE_WIDTH}
      trailing={member.state === 'invited' && <StatusPill tone="warning" label={t('invited')} />}
      onPress={onPress}
    />
  );
}
