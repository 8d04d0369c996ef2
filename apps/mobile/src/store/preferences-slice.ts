import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/i18n/language';
import { sessionEnded } from './session-slice';

export type ThemePreference = 'system' | 'light' | 'dark';

interface PreferencesState {
  activeAddressId: string | null;
  /** `null` follows the phone's language. */
  language: Language | null;
  theme: ThemePreference;
}

const initialState: PreferencesState = { activeAddressId: null, language: null, theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    activeAddressSelected(state, action: PayloadAction<string>) {
      state.activeAddressId = action.payload;
    },
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
  extraReducers(builder) {
    builder.addCase(sessionEnded, (state) => {
      state.activeAddressId = null;
    });
  },
  selectors: {
    selectActiveAddressId: (state) => state.activeAddressId,
    selectLanguagePreference: (state) => state.language,
    selectThemePreference: (state) => state.theme,
  },
});

export const { activeAddressSelected, languageSelected, themeSelected } = preferencesSlice.actions;
export const { selectActiveAddressId, selectLanguagePreference, selectThemePreference } =
  preferencesSlice.selectors;
