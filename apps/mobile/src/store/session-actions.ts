import type { Tokens } from '@kalitka/api-client';
import { purgeCache } from './cache-actions';
import { selectUserId, sessionEnded, sessionStarted } from './session-slice';
import type { AppThunk } from './store';

export function startSession(userId: string, tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.tokenManager.saveTokens(tokens);
    dispatch(sessionStarted(userId));
  };
}

/** Removes the user's tokens and data from this phone, after the server has ended the session. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    if (selectUserId(getState()) === null) return;
    dispatch(sessionEnded());
    await Promise.all([dispatch(purgeCache()), httpClient.tokenManager.clearTokens()]);
  };
}
