import { Button, type ButtonProps } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/i18n/format-duration';

interface SendCodeButtonProps extends ButtonProps {
  /** While positive, the button is disabled and shows this countdown. */
  resendSeconds: number;
}

export function SendCodeButton({ resendSeconds, ...buttonProps }: SendCodeButtonProps) {
  const { t } = useTranslation('auth');
  if (resendSeconds === 0) return <Button {...buttonProps} />;
  return (
    <Button
      {...buttonProps}
      isDisabled
      label={t('code.resendIn', { time: formatDuration(resendSeconds) })}
    />
  );
}
