import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  /** Stored outside the keychain, so a locked keychain does not look like a sign-out. */
  userId: string | null;
}

const initialState: SessionState = { userId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<string>) {
      state.userId = action.payload;
    },
    sessionEnded: () => initialState,
  },
  selectors: {
    selectUserId: (state) => state.userId,
  },
});

export const { sessionStarted, sessionEnded } = sessionSlice.actions;
export const { selectUserId } = sessionSlice.selectors;
