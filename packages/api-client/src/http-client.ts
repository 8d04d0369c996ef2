import axios, { type AxiosRequestConfig } from 'axios';
import { toApiError } from './api-error';
import { createTokenManager, type TokenStorage, type Tokens } from './token-manager';

const DEFAULT_TIMEOUT_MS = 15_000;
const HEALTH_CHECK_TIMEOUT_MS = 5_000;
const PUBLIC_PATHS = new Set(['/auth/code', '/auth/verify']);

interface HttpClientOptions {
  baseUrl: string;
  tokenStorage: TokenStorage;
  onSessionEnded(): void;
  /** Called when a request gets no response, or a 5xx that may come from a proxy. */
  onConnectionFailure(): void;
}

type HttpRequest = AxiosRequestConfig & { url: string };
export type HttpClient = ReturnType<typeof createHttpClient>;

function isUnauthorized(error: unknown) {
  return toApiError(error).status === 401;
}

export function createHttpClient(options: HttpClientOptions) {
  const { baseUrl, tokenStorage, onSessionEnded, onConnectionFailure } = options;
  const transport = axios.create({
    baseURL: baseUrl,
    timeout: DEFAULT_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const tokenManager = createTokenManager({
    storage: tokenStorage,
    requestAccessToken,
    onSessionEnded,
  });

  async function requestAccessToken(refreshToken: string) {
    try {
      const response = await transport.post<Pick<Tokens, 'accessToken'>>('/auth/refresh', {
        refreshToken,
      });
      return response.data.accessToken;
    } catch (error) {
      if (isUnauthorized(error)) return null;
      throw error;
    }
  }

  async function sendWithToken(request: HttpRequest, accessToken?: string): Promise<unknown> {
    const headers = { ...request.headers, Authorization: accessToken && `Bearer ${accessToken}` };
    try {
      return (await transport.request({ ...request, headers })).data;
    } catch (error) {
      const { status } = toApiError(error);
      if (status === null || status >= 500) onConnectionFailure();
      throw error;
    }
  }

  /** Resends only after a 401, which the server returns before it acts on the request. */
  async function sendRequest(request: HttpRequest) {
    if (PUBLIC_PATHS.has(request.url)) return sendWithToken(request);

    const accessToken = await tokenManager.getAccessToken();
    try {
      return await sendWithToken(request, accessToken);
    } catch (error) {
      const refreshedToken =
        isUnauthorized(error) && (await tokenManager.refreshAccessToken(accessToken));
      if (!refreshedToken) throw error;
      return sendWithToken(request, refreshedToken);
    }
  }

  function checkServerHealth() {
    return transport.get('/health/live', { timeout: HEALTH_CHECK_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
  }

  return { baseUrl, tokenManager, sendRequest, checkServerHealth };
}
