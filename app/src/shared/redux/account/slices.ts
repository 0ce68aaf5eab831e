import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '@congress/core/contract/accounts';
import type { Language } from '@congress/core/people';
import type { RootState } from '../types';

const session = createSlice({
  name: 'session',
  initialState: { ready: false, signedIn: false },
  reducers: {
    stateRead: state => ({ ...state, ready: true }),
    sessionBegan: state => ({ ...state, signedIn: true }),
    sessionEnded: state => ({ ...state, signedIn: false }),
  },
});

const preferences = createSlice({
  name: 'preferences',
  initialState: {
    serverUrl: '',
    language: null as Language | null,
    languageUnsent: false,
  },
  reducers: {
    defaultsFound(
      state,
      { payload }: PayloadAction<{ serverUrl: string; language: Language }>,
    ) {
      state.serverUrl = payload.serverUrl || state.serverUrl;
      state.language ??= payload.language;
    },
    serverUrlChanged(state, { payload }: PayloadAction<string>) {
      state.serverUrl = payload.trim().replace(/\/+$/, '');
    },
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
      state.languageUnsent = true;
    },
    languageSaved(state, { payload }: PayloadAction<Language>) {
      state.languageUnsent &&= state.language !== payload;
    },
  },
});

const account = createSlice({
  name: 'account',
  initialState: { profile: null as Profile | null },
  reducers: {
    profileReceived(state, { payload }: PayloadAction<Profile>) {
      if (JSON.stringify(state.profile) !== JSON.stringify(payload)) {
        state.profile = payload;
      }
    },
  },
});

export const sessionReducer = session.reducer;
export const preferencesReducer = preferences.reducer;
export const accountReducer = account.reducer;
export const { stateRead, sessionBegan, sessionEnded } = session.actions;
export const {
  defaultsFound,
  serverUrlChanged,
  languageChosen,
  languageSaved,
} = preferences.actions;
export const { profileReceived } = account.actions;

export const selectReady = (state: RootState): boolean => state.session.ready;
export const selectSignedIn = (state: RootState): boolean =>
  state.session.signedIn;
export const selectProfile = (state: RootState): Profile | null =>
  state.session.signedIn ? state.account.profile : null;
export const selectServerUrl = (state: RootState): string =>
  state.preferences.serverUrl;
export const selectLanguage = (state: RootState): Language =>
  state.preferences.language ?? 'en';
