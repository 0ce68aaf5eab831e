import type { Tokens } from '@congress/core/contract/accounts';
import { userIdOf } from '../../../network/session';
import { refreshCongresses } from '../congresses';
import { userCleared } from '../events';
import { loadFirstScreen } from '../startUp';
import type { AppThunk } from '../types';
import { eraseUserData, failToStore, OWNER_KEY } from '../userStorage';
import { syncProfile } from './profile';
import { sessionBegan, sessionEnded } from './slices';

const clearUser =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage, extensions }) => {
    dispatch(userCleared());
    await Promise.allSettled(
      extensions.map(({ cleanUp }) => cleanUp && dispatch(cleanUp())),
    );
    await eraseUserData(storage);
  };

/** The user who was here before finds their data and queue; anyone else starts clean. */
export const signIn =
  (tokens: Tokens): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, session }) => {
    const userId = userIdOf(tokens);
    if ((await storage.getItem(OWNER_KEY)) !== userId) {
      await dispatch(clearUser());
      await storage.setItem(OWNER_KEY, userId).catch(failToStore);
    } else if ((getState().account.profile?.id ?? userId) !== userId) {
      // Another tab changed the user, and this one still has the last in memory.
      dispatch(userCleared());
    }
    await session.begin(tokens);
    // The code is used up, so a failure here must not undo the sign-in. The first sync repeats both.
    await Promise.allSettled([
      dispatch(syncProfile()),
      dispatch(refreshCongresses()),
    ]);
    await dispatch(loadFirstScreen());
    dispatch(sessionBegan());
  };

export const signOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api, session, socket }) => {
    const refreshToken = await session.end();
    socket.stop();
    dispatch(sessionEnded());
    if (refreshToken) {
      // Offline it can't be revoked, but no copy of it is left.
      api.call('signOut', { body: { refreshToken } }).catch(() => {});
    }
    await dispatch(clearUser());
  };
