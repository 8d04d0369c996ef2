import { Button, type ButtonVariant, IconButton, type IconName } from '@kalitka/ui';
import { type ComponentProps, useState } from 'react';
import { useIsOnline } from '@/connectivity/use-is-online';
import { ConfirmRequestSheet } from './confirm-request-sheet';

interface ConfirmRequestButtonProps
  extends Omit<ComponentProps<typeof ConfirmRequestSheet>, 'isVisible' | 'onClose'> {
  label: string;
  /** Shown instead of `label`, which then only names the button for screen readers. */
  icon?: IconName;
  variant?: ButtonVariant;
}

/** A button that sends a destructive request after a confirmation. It is disabled offline. */
export function ConfirmRequestButton({
  label,
  icon,
  variant = 'dangerGhost',
  ...sheetProps
}: ConfirmRequestButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const buttonProps = { isDisabled: !useIsOnline(), onPress: () => setIsSheetVisible(true) };

  return (
    <>
      {icon ? (
        <IconButton {...buttonProps} variant="plain" icon={icon} aria-label={label} />
      ) : (
        <Button {...buttonProps} variant={variant} label={label} />
      )}
      <ConfirmRequestSheet
        {...sheetProps}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
