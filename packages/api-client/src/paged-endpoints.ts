import { type ApiTag, configuredApi } from './api';
import type * as generated from './generated/endpoints';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Cursor = string | null;

const infiniteQueryOptions = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

/** The code generator has no infinite queries, so each keyset-paged log is declared here. */
export const api = configuredApi.injectEndpoints({
  endpoints(build) {
    function definePagedQuery<Item, Arguments>(url: string, tag: ApiTag) {
      return build.infiniteQuery<Page<Item>, Omit<Arguments, 'cursor'>, Cursor>({
        query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
        infiniteQueryOptions,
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
      barrierLogPages: definePagedQuery<generated.BarrierEvent, generated.ListBarrierEventsApiArg>(
        '/barrier-log',
        'barrier-log',
      ),
      doorLogPages: definePagedQuery<generated.DoorOpening, generated.ListDoorOpeningsApiArg>(
        '/door-log',
        'doors',
      ),
      passPages: definePagedQuery<generated.GuestPass, generated.ListPassesApiArg>(
        '/passes',
        'passes',
      ),
      passUsePages: build.infiniteQuery<Page<generated.PassUse>, { passId: string }, Cursor>({
        query: ({ queryArg, pageParam }) => ({
          url: `/passes/${queryArg.passId}/uses`,
          params: { cursor: pageParam },
        }),
        infiniteQueryOptions,
        providesTags: ['passes'],
      }),
    };
  },
});

export const {
  useBarrierLogPagesInfiniteQuery,
  useCallPagesInfiniteQuery,
  useDoorLogPagesInfiniteQuery,
  useEventPagesInfiniteQuery,
  useExportPagesInfiniteQuery,
  usePassPagesInfiniteQuery,
  usePassUsePagesInfiniteQuery,
} = api;
