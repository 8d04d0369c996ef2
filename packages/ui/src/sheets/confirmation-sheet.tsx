import { Button } from '../buttons/button';
import { Banner } from '../feedback/banner';
import { Text } from '../primitives/text';
import { useUiLabels } from '../ui-labels';
import { Sheet } from './sheet';

interface ConfirmationSheetProps {
  isVisible: boolean;
  title: string;
  /** Names the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onClose(): void;
  isDestructive?: boolean;
  isLoading?: boolean;
  /** Disables the confirmation button, and is shown under it. */
  disabledReason?: string;
  /** The reason that the last attempt failed. */
  error?: string;
}

export function ConfirmationSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive = true,
  isLoading,
  disabledReason,
  error,
}: ConfirmationSheetProps) {
  const labels = useUiLabels();
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            isDisabled={Boolean(disabledReason)}
            onPress={onConfirm}
          />
          {disabledReason ? (
            <Text variant="detail" color="textSecondary" align="center">
              {disabledReason}
            </Text>
          ) : null}
          <Button label={cancelLabel ?? labels.cancel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {error ? <Banner tone="danger" title={error} /> : null}
    </Sheet>
  );
}
