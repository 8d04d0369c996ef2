import { addTagTypes, generatedApi } from './generated/endpoints';

export const API_TAGS = addTagTypes;
export type ApiTag = (typeof API_TAGS)[number];

const DOOR_OPEN_OPTIONS = { timeoutMs: 8_000 };

/** The generated endpoints, with what openapi.json cannot express: timeouts and related tags. */
export const api = generatedApi.enhanceEndpoints({
  endpoints: {
    linkAccount: { invalidatesTags: (_result, error) => (error ? [] : API_TAGS) },
    openCallDoor: { extraOptions: DOOR_OPEN_OPTIONS },
    openDoor: { extraOptions: DOOR_OPEN_OPTIONS },
    sendCallHeartbeat: { invalidatesTags: [] },
  },
});
