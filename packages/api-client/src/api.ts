import {
  type Address,
  addTagTypes,
  type GuestPass,
  generatedApi,
  type User,
} from './generated/endpoints';

export const API_TAGS = addTagTypes;
export type ApiTag = (typeof API_TAGS)[number];

const DOOR_OPEN_OPTIONS = { timeoutMs: 8_000 };

// A saved setting is written to the cache, so its switch never shows the old value during a refetch.
function cacheProfile(user: User) {
  return generatedApi.util.updateQueryData('getProfile', undefined, () => user);
}

function cacheAddress(address: Address) {
  return generatedApi.util.updateQueryData('listAddresses', undefined, (page) => {
    page.items = page.items.map((item) => (item.id === address.id ? address : item));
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
    updateAddress: {
      invalidatesTags: [],
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(cacheAddress(response.data));
      },
    },
    updateProfile: {
      invalidatesTags: [],
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(cacheProfile(response.data));
      },
    },
    createPass: {
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(cachePasses([response.data]));
      },
    },
    listPasses: {
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(cachePasses(response.data.items));
      },
    },
    openCallDoor: { extraOptions: DOOR_OPEN_OPTIONS },
    openDoor: { extraOptions: DOOR_OPEN_OPTIONS },
    sendCallHeartbeat: { invalidatesTags: [] },
  },
});
