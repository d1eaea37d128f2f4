import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import type { Language } from '../i18n';
import { isAccountChange } from './sessionSlice';

export const TEXT_SCALES = { standard: 1, large: 1.25, extraLarge: 1.5, largest: 2 } as const;

export type TextSize = keyof typeof TEXT_SCALES;

export interface PreferencesState {
  language: Language;
  textSize: TextSize;
  selectedElderId: string | null;
}

function createInitialState(): PreferencesState {
  return {
    language: getLocales()[0].languageCode === 'th' ? 'th' : 'en',
    textSize: 'standard',
    selectedElderId: null,
  };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: createInitialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    textSizeSelected(state, action: PayloadAction<TextSize>) {
      state.textSize = action.payload;
    },
    elderSelected(state, action: PayloadAction<string | null>) {
      state.selectedElderId = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAccountChange, state => {
      state.selectedElderId = null;
    }),
});

export const { languageSelected, textSizeSelected, elderSelected } = preferencesSlice.actions;
