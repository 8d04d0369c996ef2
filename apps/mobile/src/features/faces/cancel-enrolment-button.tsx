import { useDeleteFaceMutation } from '@kalitka/api-client';
import { useTranslation } from 'react-i18next';
import { OnlineButton } from '@/components/mutations/online-button';
import { showErrorToast } from '@/components/toast';

export function CancelEnrolmentButton({ faceId }: { faceId: string }) {
  const { t } = useTranslation();
  const [deleteFace, { isLoading }] = useDeleteFaceMutation();
  return (
    <OnlineButton
      variant="secondary"
      label={t('actions.cancel')}
      isLoading={isLoading}
      onPress={() => deleteFace({ faceId }).unwrap().catch(showErrorToast)}
    />
  );
}
