import { api } from '@kalitka/api-client';
import { combineSlices } from '@reduxjs/toolkit';
import { connectivitySlice } from '@/connectivity/connectivity-slice';
import { liveCallsSlice } from '@/features/calls/live-calls-slice';
import { doorCommandsSlice } from '@/features/doors/door-commands-slice';
import { preferencesSlice } from './preferences-slice';
import { sessionSlice } from './session-slice';

export const rootReducer = combineSlices(
  api,
  connectivitySlice,
  doorCommandsSlice,
  liveCallsSlice,
  preferencesSlice,
  sessionSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
