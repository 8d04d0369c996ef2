import { Screen } from '@kalitka/ui';
import type { ReactNode } from 'react';
import type { QueryResult } from './query-result';
import { StaleDataBanner } from './stale-data-banner';
import { useRefetchAll } from './use-refetch-all';

interface QueryScreenProps {
  header: ReactNode;
  /** The screen's main query, whose time stamp the offline banner shows. */
  query: QueryResult;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen of server data, with pull to refresh and the offline banner. */
export function QueryScreen({ header, query, footer, children }: QueryScreenProps) {
  const refetchAll = useRefetchAll();
  return (
    <Screen header={header} footer={footer} onRefresh={refetchAll}>
      <StaleDataBanner query={query} />
      {children}
    </Screen>
  );
}
