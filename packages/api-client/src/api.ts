import {
  type Address,
  addTagTypes,
  type Camera,
  type GuestPass,
  generatedApi,
  type ListPassesApiResponse,
  type User,
} from './generated/endpoints';

export const API_TAGS = addTagTypes;
export type ApiTag = (typeof API_TAGS)[number];

const DOOR_OPEN_OPTIONS = { timeoutMs: 8_000 };

interface RequestLifecycle<Data, Action> {
  dispatch(action: Action): unknown;
  queryFulfilled: Promise<{ data: Data }>;
}

/** Builds an `onQueryStarted` handler. A failed request is reported by its caller. */
function dispatchOnSuccess<Data, Action>(createAction: (data: Data) => Action) {
  return async (_request: unknown, lifecycle: RequestLifecycle<NoInfer<Data>, NoInfer<Action>>) => {
    const response = await lifecycle.queryFulfilled.catch(() => null);
    if (response) lifecycle.dispatch(createAction(response.data));
  };
}

// A saved setting is written to the cache, so its switch never shows the old value during a refetch.
function cacheProfile(user: User) {
  return generatedApi.util.updateQueryData('getProfile', undefined, () => user);
}

function cacheAddress(address: Address) {
  return generatedApi.util.updateQueryData('listAddresses', undefined, (page) => {
    page.items = page.items.map((item) => (item.id === address.id ? address : item));
  });
}

function cacheCameraSetting({ id, eventNotificationsEnabled }: Camera) {
  return generatedApi.util.updateQueryData('getCamera', { cameraId: id }, (camera) => {
    camera.eventNotificationsEnabled = eventNotificationsEnabled;
  });
}

// A created or listed pass is cached under its id, so its screen opens at once and offline.
function cachePasses(passes: GuestPass[]) {
  return generatedApi.util.upsertQueryEntries(
    passes.map((pass) => ({
      endpointName: 'getPass' as const,
      arg: { passId: pass.id },
      value: pass,
    })),
  );
}

/** The generated endpoints, with what openapi.json cannot express: timeouts and related tags. */
export const configuredApi = generatedApi.enhanceEndpoints({
  endpoints: {
    linkAccount: { invalidatesTags: (_result, error) => (error ? [] : API_TAGS) },
    updateAddress: { invalidatesTags: [], onQueryStarted: dispatchOnSuccess(cacheAddress) },
    updateProfile: { invalidatesTags: [], onQueryStarted: dispatchOnSuccess(cacheProfile) },
    updateCamera: { onQueryStarted: dispatchOnSuccess(cacheCameraSetting) },
    createPass: { onQueryStarted: dispatchOnSuccess((pass: GuestPass) => cachePasses([pass])) },
    listPasses: {
      onQueryStarted: dispatchOnSuccess((page: ListPassesApiResponse) => cachePasses(page.items)),
    },
    openCallDoor: { extraOptions: DOOR_OPEN_OPTIONS },
    openDoor: { extraOptions: DOOR_OPEN_OPTIONS },
    sendCallHeartbeat: { invalidatesTags: [] },
  },
});
