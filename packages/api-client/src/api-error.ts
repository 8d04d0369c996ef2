import { type AxiosError, isAxiosError } from 'axios';

/** A failed request in a serialisable form. The app translates `code`. */
export interface ApiError {
  /** `null` when no response arrived. */
  status: number | null;
  /** A server code, or `network_error`, `timeout` or `unknown_error`. */
  code: string;
  fields?: Record<string, string> | null;
  retryAfterSeconds?: number | null;
}

function hasErrorCode(value: unknown): value is Omit<ApiError, 'status'> {
  return (
    typeof value === 'object' && value !== null && 'code' in value && typeof value.code === 'string'
  );
}

/**
 * On Android, React Native reports an expired `timeout` as an `error` event, and stores the message
 * of OkHttp's exception in `responseText`.
 */
function isTimeout({ code, request }: AxiosError): boolean {
  return code === 'ETIMEDOUT' || request?.responseText === 'timeout';
}

/** Converts an axios error, a query's `error` or any thrown value to an `ApiError`. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError(error)) {
    const isApiError = hasErrorCode(error) && !(error instanceof Error);
    return isApiError ? { status: null, ...error } : { status: null, code: 'unknown_error' };
  }
  if (!error.response) {
    return { status: null, code: isTimeout(error) ? 'timeout' : 'network_error' };
  }
  const { status, data } = error.response;
  return hasErrorCode(data) ? { ...data, status } : { status, code: 'unknown_error' };
}
