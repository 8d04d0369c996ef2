import { Screen } from '@kalitka/ui';
import type { ReactNode } from 'react';
import type { QueryResult } from './query-content';
import { StaleDataBanner } from './stale-data-banner';
import { useRefresh } from './use-refresh';

interface QueryScreenProps {
  header: ReactNode;
  /** The screen's main query, whose time stamp the offline banner shows. */
  query: QueryResult;
  footer?: ReactNode;
  children: ReactNode;
}

/** A scrolling screen of server data, with pull to refresh and the offline banner. */
export function QueryScreen({ header, query, footer, children }: QueryScreenProps) {
  const refresh = useRefresh();
  return (
    <Screen header={header} footer={footer} onRefresh={refresh}>
      <StaleDataBanner query={query} />
      {children}
    </Screen>
  );
}
