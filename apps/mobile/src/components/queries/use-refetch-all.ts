import { api } from '@kalitka/api-client';
import { refetchAllQueries } from '@/store/cache-actions';
import { useAppDispatch } from '@/store/hooks';

/** Returns a function that refetches every mounted query and resolves when all have settled. */
export function useRefetchAll() {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(refetchAllQueries());
    return Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  };
}
