import { api, createHttpClient } from '@kalitka/api-client';
import { buildCacheSnapshot, MAX_CACHE_AGE_MS, MAX_CACHE_CHARACTER_COUNT } from './offline-cache';
import { createAppStore } from './store';

const EMPTY_PAGE = { items: [], nextCursor: null };

function setUpStore(response: unknown = EMPTY_PAGE) {
  const httpClient = createHttpClient({
    baseUrl: '',
    tokenStorage: { loadTokens: jest.fn(), saveTokens: jest.fn(), clearTokens: jest.fn() },
    onSessionEnded: jest.fn(),
    onConnectionFailure: jest.fn(),
  });
  const sendRequest = jest.spyOn(httpClient, 'sendRequest').mockResolvedValue(response);
  const { dispatch, getState } = createAppStore({ httpClient });
  const loadCameras = (addressId: string) =>
    dispatch(
      api.endpoints.listCameras.initiate({ addressId }, { subscribe: false, forceRefetch: true }),
    );
  const listStoredQueries = () => Object.values(buildCacheSnapshot(getState().api).queries);
  return { dispatch, sendRequest, loadCameras, listStoredQueries };
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('keeps an invalidated result that no screen is showing', async () => {
  const { dispatch, loadCameras, listStoredQueries } = setUpStore();
  await loadCameras('home');

  dispatch(api.util.invalidateTags(['cameras']));

  expect(listStoredQueries()).toHaveLength(1);
});

it('stores the last result of a query whose refetch failed', async () => {
  const { sendRequest, loadCameras, listStoredQueries } = setUpStore();
  await loadCameras('home');
  sendRequest.mockRejectedValue(new Error('Network error'));

  await loadCameras('home');

  expect(listStoredQueries()).toMatchObject([{ status: 'fulfilled', data: EMPTY_PAGE }]);
});

it('stores only the first page of a log', async () => {
  const { dispatch, listStoredQueries } = setUpStore({ items: [], nextCursor: 'next' });
  await dispatch(api.endpoints.callPages.initiate({}));

  await dispatch(api.endpoints.callPages.initiate({}, { direction: 'forward' }));

  expect(listStoredQueries()).toMatchObject([{ data: { pageParams: [null] } }]);
});

it('does not store the calls that are ringing now', async () => {
  const { dispatch, listStoredQueries } = setUpStore();

  await dispatch(api.endpoints.listActiveCalls.initiate());

  expect(listStoredQueries()).toEqual([]);
});

it('drops the oldest result when the size limit is reached', async () => {
  const { loadCameras, listStoredQueries } = setUpStore('x'.repeat(MAX_CACHE_CHARACTER_COUNT / 2));
  await loadCameras('older');
  jest.advanceTimersByTime(1_000);

  await loadCameras('newer');

  expect(listStoredQueries()).toMatchObject([{ originalArgs: { addressId: 'newer' } }]);
});

it('drops a result that is older than the age limit', async () => {
  const { loadCameras, listStoredQueries } = setUpStore();
  await loadCameras('home');

  jest.setSystemTime(Date.now() + MAX_CACHE_AGE_MS + 1);

  expect(listStoredQueries()).toEqual([]);
});
