import { Banner } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { formatDuration } from '@/i18n/format-duration';

export function LockoutBanner({ remainingSeconds }: { remainingSeconds: number }) {
  const { t } = useTranslation('auth');
  if (remainingSeconds === 0) return null;

  return (
    <Banner
      tone="danger"
      icon="lock-closed-outline"
      title={t('lockout.title')}
      message={t('lockout.message', { time: formatDuration(remainingSeconds) })}
    />
  );
}
