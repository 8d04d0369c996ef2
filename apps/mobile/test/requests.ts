import type { HttpClient } from '@kalitka/api-client';
import { waitFor } from '@testing-library/react-native';
import { apiStub } from './api-stub';

const SHORT_TIMEOUT_MS = 50;

export function waitForRequests(route: string, requestCount = 1): Promise<void> {
  return waitFor(() => expect(apiStub.getRequests(route)).toHaveLength(requestCount));
}

/** Shortens the timeout of each request that sets one. The returned spy has the original values. */
export function shortenRequestTimeouts(httpClient: HttpClient) {
  const { sendRequest } = httpClient;
  return jest
    .spyOn(httpClient, 'sendRequest')
    .mockImplementation((request) =>
      sendRequest(request.timeout ? { ...request, timeout: SHORT_TIMEOUT_MS } : request),
    );
}
