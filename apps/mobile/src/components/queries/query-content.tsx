import { Banner, EmptyState } from '@kalitka/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { getErrorMessage } from '@/i18n/error-messages';
import { getVisibleData, isAccessDenied, type QueryResult } from './query-result';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  /** Reports a failure in a banner, for content that is only one part of its screen. */
  isInline?: boolean;
  children(data: Data): ReactNode;
}

/** Renders the query's data, or its loading, offline or error state when there is none. */
export function QueryContent<Data>({
  query,
  skeleton,
  isInline = false,
  children,
}: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const data = getVisibleData(query);
  const FailureMessage = isInline ? Banner : EmptyState;

  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <FailureMessage
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.notCached')}
      />
    );
  }
  if (!query.isError && !isAccessDenied(query)) return skeleton;
  const retryAction = { label: t('actions.retry'), onPress: () => query.refetch() };
  return (
    <FailureMessage
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(query.error)}
      action={isInline ? retryAction : { ...retryAction, icon: 'refresh', variant: 'secondary' }}
    />
  );
}
