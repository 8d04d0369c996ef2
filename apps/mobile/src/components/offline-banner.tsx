import { Banner } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useDateFormat } from '@/i18n/use-date-format';

interface OfflineBannerProps {
  /** When the data on screen was last loaded. */
  updatedAtMs?: number;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing while online. */
export function OfflineBanner({ updatedAtMs, style }: OfflineBannerProps) {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useDateFormat();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const message = updatedAtMs
    ? t('offline.updated', { time: formatInlineDateTime(updatedAtMs) })
    : t('offline.reconnect');
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('offline.title')}
      message={message}
      style={style}
    />
  );
}
