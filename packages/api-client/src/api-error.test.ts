import { AxiosError } from 'axios';
import { toApiError } from './api-error';

it.each([
  { code: 'ETIMEDOUT', responseText: 'The request timed out.', expectedCode: 'timeout' },
  { code: 'ERR_NETWORK', responseText: 'timeout', expectedCode: 'timeout' },
  { code: 'ERR_NETWORK', responseText: 'Connection reset', expectedCode: 'network_error' },
])('maps $code with "$responseText" to $expectedCode', ({ code, responseText, expectedCode }) => {
  const error = new AxiosError('Request failed', code, undefined, { responseText });

  expect(toApiError(error)).toEqual({ status: null, code: expectedCode });
});
