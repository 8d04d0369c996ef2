import { ConfirmationSheet } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { getErrorMessage } from '@/i18n/error-messages';

interface ConfirmRequestSheetProps {
  isVisible: boolean;
  title: string;
  /** Names what is lost. */
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  sendRequest(): Promise<unknown>;
  onClose(): void;
}

/** Confirms a destructive request, with its offline, submitting and error states. */
export function ConfirmRequestSheet({
  sendRequest,
  onClose,
  ...sheetProps
}: ConfirmRequestSheetProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isSending, setIsSending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleClose() {
    setErrorMessage(undefined);
    onClose();
  }

  async function handleConfirm() {
    setIsSending(true);
    setErrorMessage(undefined);
    try {
      await sendRequest();
      onClose();
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsSending(false);
    }
  }

  return (
    <ConfirmationSheet
      {...sheetProps}
      isLoading={isSending}
      disabledReason={isOnline ? undefined : t('offline.required')}
      error={isOnline ? errorMessage : undefined}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
