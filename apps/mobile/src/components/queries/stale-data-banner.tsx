import { Banner } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIsOnline } from '@/connectivity/use-is-online';
import { useDateFormat } from '@/i18n/use-date-format';
import { OfflineBanner } from '../offline-banner';
import { getVisibleData, type QueryResult } from './query-result';

interface StaleDataBannerProps {
  query: QueryResult;
  style?: StyleProp<ViewStyle>;
}

/** Shows the age of cached data while the app is offline or the last refetch has failed. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const { formatInlineDateTime } = useDateFormat();
  const isOnline = useIsOnline();
  const updatedAtMs = query.fulfilledTimeStamp;

  if (!updatedAtMs || getVisibleData(query) === undefined) return null;
  if (!isOnline) return <OfflineBanner updatedAtMs={updatedAtMs} style={style} />;
  if (!query.isError) return null;
  return (
    <Banner
      title={t('refreshFailed')}
      message={t('offline.updated', { time: formatInlineDateTime(updatedAtMs) })}
      action={{ label: t('actions.retry'), onPress: () => query.refetch() }}
      style={style}
    />
  );
}
