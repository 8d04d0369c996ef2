import type { PayloadAction, UnknownAction } from '@reduxjs/toolkit';
import {
  type BaseQueryFn,
  type CombinedState,
  createApi,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { type ApiError, toApiError } from './api-error';
import type { HttpClient } from './http-client';

/** The store passes this object as the thunk middleware's `extraArgument`. */
export interface ApiDependencies {
  httpClient: HttpClient;
}

export type ApiState = CombinedState<EndpointDefinitions, string, 'api'>;

interface EndpointRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: object;
  headers?: Record<string, string | null | undefined>;
}

interface EndpointOptions {
  timeoutMs?: number;
}

const sendEndpointRequest: BaseQueryFn<
  EndpointRequest,
  unknown,
  ApiError,
  EndpointOptions
> = async ({ body, ...request }, { extra }, options) => {
  const { httpClient } = extra as ApiDependencies;
  try {
    const timeout = options?.timeoutMs;
    return { data: await httpClient.sendRequest({ ...request, data: body, timeout }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

function isRehydration(
  action: UnknownAction,
): action is PayloadAction<{ api?: ApiState } | undefined> {
  return action.type === 'persist/REHYDRATE';
}

export const baseApi = createApi({
  baseQuery: sendEndpointRequest,
  // Cached data is the offline copy: it never expires, and every screen revalidates it on mount.
  keepUnusedDataFor: Number.POSITIVE_INFINITY,
  refetchOnMountOrArgChange: true,
  extractRehydrationInfo: (action) => (isRehydration(action) ? action.payload?.api : undefined),
  endpoints: () => ({}),
});
