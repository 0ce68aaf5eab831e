import type { Tokens } from '@congress/core/contract/accounts';
import { userIdOf } from '../../../network/session';
import { refreshCongresses } from '../congresses';
import { userCleared } from '../events';
import { loadFirstScreen } from '../startUp';
import type { AppThunk } from '../types';
import { failToStore, isUserKey, OWNER_KEY } from '../userStorage';
import { syncProfile } from './profile';
import { sessionBegan, sessionEnded } from './slices';

const forgetUser =
  (): AppThunk =>
  (dispatch, _getState, { sliceStorage }) => {
    sliceStorage.forgetUser();
    dispatch(userCleared());
  };

/** The owner's mark goes first and the data last, so that the next start can finish a cut clearing. */
const clearUser =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { storage, extensions }) => {
    dispatch(forgetUser());
    await storage.removeMany([OWNER_KEY]);
    await Promise.allSettled(
      extensions.map(({ cleanUp }) => cleanUp && dispatch(cleanUp())),
    );
    await storage.removeMany((await storage.getAllKeys()).filter(isUserKey));
  };

export const finishClearing =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { storage, lock }) =>
    lock(OWNER_KEY, async () => {
      const keys = await storage.getAllKeys();
      if (!keys.includes(OWNER_KEY) && keys.some(isUserKey)) {
        await dispatch(clearUser());
      }
    });

/** The user who was here before finds their data and queue; anyone else starts clean. */
export const signIn =
  (tokens: Tokens): AppThunk<Promise<void>> =>
  async (dispatch, getState, { storage, session, lock, tabs }) => {
    const userId = userIdOf(tokens);
    await lock(OWNER_KEY, async () => {
      if ((await storage.getItem(OWNER_KEY)) !== userId) {
        await dispatch(clearUser());
        await storage.setItem(OWNER_KEY, userId);
      } else if ((getState().account.profile?.id ?? userId) !== userId) {
        // Another tab changed the user, and this one still has the last in memory.
        dispatch(forgetUser());
      }
      await session.begin(tokens);
    }).catch(failToStore);
    tabs.tell('user');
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
  (dispatch, _getState, { api, session, socket, storage, lock, tabs }) =>
    lock(OWNER_KEY, async () => {
      // From here on a start finds no one signed in, whatever is cut short below.
      await storage.removeMany([OWNER_KEY]);
      const refreshToken = await session.end();
      socket.stop();
      dispatch(sessionEnded());
      tabs.tell('user');
      if (refreshToken) {
        // Offline it can't be revoked, but no copy of it is left.
        api.call('signOut', { body: { refreshToken } }).catch(() => {});
      }
      await dispatch(clearUser());
    }).catch(failToStore);
