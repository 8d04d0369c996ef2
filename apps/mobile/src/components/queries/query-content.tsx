import { EmptyState } from '@kalitka/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/connectivity/use-is-online';
import { getErrorMessage } from '@/i18n/error-messages';
import { getVisibleData, type QueryResult } from './query-result';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeleton: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the query's data, or its loading, offline or error state when there is none. */
export function QueryContent<Data>({ query, skeleton, children }: QueryContentProps<Data>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const data = getVisibleData(query);

  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('offline.title')}
        message={t('offline.notCached')}
      />
    );
  }
  if (!query.isError) return skeleton;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('loadFailed')}
      message={getErrorMessage(query.error)}
      action={{
        label: t('actions.retry'),
        icon: 'refresh',
        variant: 'secondary',
        onPress: () => query.refetch(),
      }}
    />
  );
}
