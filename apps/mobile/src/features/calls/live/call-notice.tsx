import { Banner } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { describeOpenError } from '@/features/doors/open-error';
import type { CallAudio } from '../media/use-call-audio';

interface CallNoticeProps {
  openError: unknown;
  hasAcceptFailed: boolean;
  /** Undefined until the call is accepted. */
  audio: CallAudio | undefined;
}

/** Shows only the most urgent problem, to leave the screen to the visitor's picture. */
export function CallNotice({ openError, hasAcceptFailed, audio }: CallNoticeProps) {
  const { t } = useTranslation(['calls', 'common']);

  if (openError) return <Banner tone="danger" {...describeOpenError(openError)} />;
  if (hasAcceptFailed) return <Banner tone="danger" title={t('live.acceptFailed')} />;
  if (audio?.status === 'failed') {
    return (
      <Banner
        icon="volume-mute-outline"
        title={t('live.audioFailed')}
        action={{ label: t('common:actions.retry'), onPress: audio.retryConnection }}
      />
    );
  }
  if (audio?.status === 'noMicrophone') {
    const { status, requestAccess } = audio.permission;
    const label =
      status === 'denied' ? t('common:actions.openSettings') : t('live.allowMicrophone');
    return (
      <Banner
        icon="mic-off-outline"
        title={t('live.noMicrophone')}
        action={{ label, onPress: requestAccess }}
      />
    );
  }
  return null;
}
