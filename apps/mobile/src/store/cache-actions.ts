import { API_TAGS, api } from '@kalitka/api-client';
import { Image } from 'expo-image';
import type { AppThunk } from './store';

/** Refetches every query that a screen is showing. */
export function refetchAllQueries() {
  return api.util.invalidateTags([...API_TAGS]);
}

/** Deletes all cached responses and images. Mounted queries then load again. */
export function purgeCache(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(api.util.resetApiState());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  };
}
