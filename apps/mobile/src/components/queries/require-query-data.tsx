import { SkeletonList } from '@kalitka/ui';
import type { ReactNode } from 'react';
import { BackHeader } from '../back-header';
import { QueryContent } from './query-content';
import { getVisibleData, type QueryResult } from './query-result';
import { QueryScreen } from './query-screen';

interface RequireQueryDataProps<Data> {
  title: string;
  query: QueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a screen that cannot mount without the query's data, such as a prefilled form. */
export function RequireQueryData<Data>({ title, query, children }: RequireQueryDataProps<Data>) {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);

  return (
    <QueryScreen header={<BackHeader title={title} />} query={query}>
      <QueryContent query={query} skeleton={<SkeletonList />}>
        {children}
      </QueryContent>
    </QueryScreen>
  );
}
