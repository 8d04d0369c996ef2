import { type ApiTag, configuredApi } from './api';
import type * as generated from './generated/endpoints';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | null;

/** The code generator has no infinite queries, so each keyset-paged log is declared here. */
export const api = configuredApi.injectEndpoints({
  endpoints(build) {
    function definePagedQuery<Item, Arguments>(url: string, tag: ApiTag) {
      return build.infiniteQuery<Page<Item>, Omit<Arguments, 'cursor'>, Cursor>({
        query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        providesTags: [tag],
      });
    }

    return {
      callPages: definePagedQuery<generated.Call, generated.ListCallsApiArg>('/calls', 'calls'),
      eventPages: definePagedQuery<generated.CameraEvent, generated.ListEventsApiArg>(
        '/events',
        'events',
      ),
      exportPages: definePagedQuery<generated.ClipExport, generated.ListExportsApiArg>(
        '/exports',
        'exports',
      ),
    };
  },
});

export const {
  useCallPagesInfiniteQuery,
  useEventPagesInfiniteQuery,
  useExportPagesInfiniteQuery,
} = api;
