import type { Api } from '@congress/core/contract/api';
import type { RouteInput } from '@congress/core/contract/route';
import type { Language } from '@congress/core/people';
import type { AppThunk } from '../types';
import {
  languageChosen,
  languageSaved,
  profileReceived,
  selectLanguage,
  selectSignedIn,
} from './slices';

export const saveProfile =
  (body: RouteInput<Api['updateProfile']>['body']): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const shown = selectLanguage(getState());
    dispatch(profileReceived(await api.call('updateProfile', { body })));
    if (body.language) {
      if (selectLanguage(getState()) === shown) {
        dispatch(languageChosen(body.language));
      }
      dispatch(languageSaved(body.language));
    }
  };

export const syncProfile =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    if (getState().preferences.languageUnsent) {
      await dispatch(saveProfile({ language: selectLanguage(getState()) }));
    } else {
      dispatch(profileReceived(await api.call('getProfile')));
    }
  };

export const changeLanguage =
  (language: Language): AppThunk =>
  (dispatch, getState) => {
    dispatch(languageChosen(language));
    if (selectSignedIn(getState())) {
      // The next sync tries again.
      dispatch(syncProfile()).catch(() => {});
    }
  };
