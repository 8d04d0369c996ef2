import { type ClipExport, toApiError, useCreateExportMutation } from '@kalitka/api-client';
import { Banner, Button } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { getErrorMessage, getFieldErrorMessage } from '@/i18n/error-messages';

interface ExportRetryButtonProps {
  clipExport: ClipExport;
  onCreated(newExport: ClipExport): void;
}

export function ExportRetryButton({ clipExport, onCreated }: ExportRetryButtonProps) {
  const { t } = useTranslation(['clips', 'common']);
  const isOnline = useIsOnline();
  const [createExport, { isLoading, error }] = useCreateExportMutation();
  const { cameraId, from, to, state } = clipExport;

  async function retryExport() {
    const { data } = await createExport({ createExportRequest: { cameraId, from, to } });
    if (data) onCreated(data);
  }

  return (
    <>
      {error && (
        <Banner
          tone="danger"
          title={getFieldErrorMessage(toApiError(error).fields?.from) ?? getErrorMessage(error)}
        />
      )}
      <Button
        label={state === 'expired' ? t('exportAgain') : t('common:actions.retry')}
        icon="refresh"
        isLoading={isLoading}
        isDisabled={!isOnline}
        onPress={retryExport}
      />
    </>
  );
}
