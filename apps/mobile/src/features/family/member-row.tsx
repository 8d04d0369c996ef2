import type { FamilyMember } from '@kalitka/api-client';
import { ListRow, StatusPill } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@/features/auth/phone';
import { formatUserName } from '@/features/auth/user-name';
import { MemberAvatar } from './member-avatar';

/** Keeps a phone number on one line in a row's title. */
export const PHONE_TITLE_WIDTH = 144;

export function MemberRow({ member, onPress }: { member: FamilyMember; onPress?(): void }) {
  const { t } = useTranslation('family');
  const cameraCount = member.cameraIds.length;
  const details = [
    member.name && formatPhone(member.phone),
    cameraCount > 0 ? t('cameras.count', { count: cameraCount }) : t('cameras.none'),
  ];

  return (
    <ListRow
      leading={<MemberAvatar name={member.name} />}
      title={formatUserName(member)}
      subtitle={details.filter(Boolean).join(' · ')}
      minTextWidth={PHONE_TITLE_WIDTH}
      trailing={member.state === 'invited' && <StatusPill tone="warning" label={t('invited')} />}
      onPress={onPress}
    />
  );
}
