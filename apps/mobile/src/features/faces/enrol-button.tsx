import { type FaceProfile, toApiError, useEnrolFaceMutation } from '@kalitka/api-client';
import { Banner, type ButtonProps, triggerHaptic } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/mutations/error-banner';
import { OnlineButton } from '@/components/mutations/online-button';
import { useTimer } from '@/hooks/use-timer';
import { formatDuration } from '@/i18n/format-duration';

interface EnrolButtonProps extends Pick<ButtonProps, 'icon' | 'label'> {
  face: FaceProfile;
  onStarted?(): void;
}

/** Arms the panel. Pressing it records consent, so it must follow the consent text. */
export function EnrolButton({ face, onStarted, ...buttonProps }: EnrolButtonProps) {
  const { t } = useTranslation('faces');
  const [enrolFace, request] = useEnrolFaceMutation();
  const [busySeconds, startBusyTimer] = useTimer();

  async function startEnrolment() {
    const { addressId, doorId } = face;
    const { error } = await enrolFace({ enrolFaceRequest: { addressId, doorId, consent: true } });
    if (!error) return onStarted?.();
    triggerHaptic('error');
    startBusyTimer(toApiError(error).retryAfterSeconds ?? 0);
  }

  const busyMessage =
    busySeconds > 0
      ? t('panelBusy.retryIn', { time: formatDuration(busySeconds) })
      : t('panelBusy.retrySoon');

  return (
    <>
      {toApiError(request.error).code === 'panel_busy' ? (
        <Banner icon="hourglass-outline" title={t('panelBusy.title')} message={busyMessage} />
      ) : (
        <ErrorBanner error={request.error} />
      )}
      <OnlineButton {...buttonProps} isLoading={request.isLoading} onPress={startEnrolment} />
    </>
  );
}
