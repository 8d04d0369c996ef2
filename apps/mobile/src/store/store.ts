import { type ApiDependencies, api } from '@kalitka/api-client';
import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { createTransform, type PersistConfig, persistReducer } from 'redux-persist';
import { buildCacheSnapshot, retainCachedResults } from './offline-cache';
import { type RootState, rootReducer } from './root-reducer';
import { stateStorage } from './state-storage';

const persistConfig: PersistConfig<RootState> = {
  key: 'root',
  storage: stateStorage,
  whitelist: ['api', 'preferences', 'session'],
  transforms: [createTransform(buildCacheSnapshot, null, { whitelist: ['api'] })],
  throttle: 100,
  // After a timeout, redux-persist would overwrite the stored session with the initial state.
  timeout: 0,
};

export function createAppStore(dependencies: ApiDependencies) {
  return configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole response cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(retainCachedResults, api.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ApiDependencies,
  UnknownAction
>;
