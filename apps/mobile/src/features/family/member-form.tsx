import {
  type Address,
  type FamilyMember,
  useRevokeFamilyMemberMutation,
  useUpdateFamilyMemberMutation,
} from '@kalitka/api-client';
import { Banner, ListCard, SkeletonList } from '@kalitka/ui';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardChangesGuard } from '@/components/forms/discard-changes-guard';
import { ConfirmRequestButton } from '@/components/mutations/confirm-request-button';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OnlineButton } from '@/components/mutations/online-button';
import { QueryContent } from '@/components/queries/query-content';
import { QueryScreen } from '@/components/queries/query-screen';
import { showSuccessToast } from '@/components/toast';
import { AddressBackHeader } from '@/features/addresses/address-back-header';
import { formatUserName } from '@/features/auth/user-name';
import { useDateFormat } from '@/i18n/use-date-format';
import { CameraPicker } from './camera-picker';
import { MemberRow } from './member-row';
import { useShareableCamerasQuery } from './use-shareable-cameras-query';

function hasSameIds(firstIds: string[], secondIds: string[]) {
  return firstIds.length === secondIds.length && firstIds.every((id) => secondIds.includes(id));
}

export function MemberForm({ address, member }: { address: Address; member: FamilyMember }) {
  const { t } = useTranslation(['family', 'common']);
  const { formatInlineDateTime } = useDateFormat();
  const camerasQuery = useShareableCamerasQuery(member.accountId);
  const [updateFamilyMember, updateRequest] = useUpdateFamilyMemberMutation();
  const [draftCameraIds, setDraftCameraIds] = useState<string[]>();
  const cameraIds = draftCameraIds ?? member.cameraIds;
  const hasUnsavedChanges = !updateRequest.isSuccess && !hasSameIds(cameraIds, member.cameraIds);

  async function saveCameras() {
    const { error } = await updateFamilyMember({
      memberId: member.id,
      updateFamilyMemberRequest: { cameraIds },
    });
    if (error) return;
    showSuccessToast(t('member.saved'));
    router.dismissTo('/family');
  }

  return (
    <QueryScreen
      query={camerasQuery}
      header={<AddressBackHeader title={t('member.title')} address={address} />}
      footer={
        hasUnsavedChanges && (
          <>
            <ErrorBanner error={updateRequest.error} />
            <OnlineButton
              label={t('common:actions.save')}
              isLoading={updateRequest.isLoading}
              onPress={saveCameras}
            />
          </>
        )
      }
    >
      <ListCard>
        <MemberRow member={member} />
      </ListCard>
      {member.state === 'invited' && (
        <Banner
          tone="info"
          icon="chatbubble-ellipses-outline"
          title={t('member.invitedTitle', { time: formatInlineDateTime(member.invitedAt) })}
          message={t('member.invitedMessage')}
        />
      )}
      <QueryContent query={camerasQuery} skeleton={<SkeletonList />}>
        {(cameras) => (
          <CameraPicker cameras={cameras} selectedIds={cameraIds} onChange={setDraftCameraIds} />
        )}
      </QueryContent>
      <RevokeMemberButton member={member} />
      <DiscardChangesGuard hasUnsavedChanges={hasUnsavedChanges && !updateRequest.isLoading} />
    </QueryScreen>
  );
}

function RevokeMemberButton({ member }: { member: FamilyMember }) {
  const { t } = useTranslation('family');
  const [revokeFamilyMember] = useRevokeFamilyMemberMutation();
  const textKey = member.state === 'invited' ? 'revokeInvitation' : 'revokeAccess';

  async function revokeMember() {
    await revokeFamilyMember({ memberId: member.id }).unwrap();
    showSuccessToast(t(`${textKey}.success`));
  }

  return (
    <ConfirmRequestButton
      label={t(`${textKey}.action`)}
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`, { name: formatUserName(member) })}
      confirmLabel={t(`${textKey}.confirm`)}
      sendRequest={revokeMember}
    />
  );
}
