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
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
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
  isDisabled,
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
            isDisabled={isDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? labels.cancel} variant="secondary" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {error ? <Banner tone="danger" title={error} /> : null}
    </Sheet>
  );
}
