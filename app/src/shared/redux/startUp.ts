import { languageOf } from '@congress/core/people';
import type { ClockReading } from '../../network/serverClock';
import { defaultsFound, sessionBegan, stateRead } from './account/slices';
import { selectOpenId } from './congresses/slice';
import { storedDataLoaded } from './events';
import { loadOutbox } from './outbox';
import { loadOutline, loadTexts, storedCongressIds } from './programme/load';
import { loadStars } from './stars/records';
import { syncNow } from './sync/run';
import { lastSyncRead } from './sync/slice';
import type { AppThunk } from './types';
import { OWNER_KEY, userStorage } from './userStorage';

/** Reads only what the first screen shows. What can't be read now, the next sync reads again. */
export const loadFirstScreen =
  (): AppThunk<Promise<unknown>> => (dispatch, getState, services) => {
    const disk = userStorage(services);
    const openId = selectOpenId(getState());
    return Promise.allSettled([
      openId && dispatch(loadOutline(openId)),
      dispatch(loadStars()),
      dispatch(loadOutbox()),
      disk
        .read<{ at: number; clock: ClockReading }>('lastSync')
        .then(stored => {
          if (stored) {
            services.serverClock.restore(stored.clock);
            dispatch(lastSyncRead(stored.at));
          }
        }),
    ]);
  };

export const restore =
  (): AppThunk<Promise<void>> => async (dispatch, _getState, services) => {
    const { storage, secureStore, session } = services;
    dispatch(
      defaultsFound({
        serverUrl: services.defaultServerUrl,
        language: languageOf(services.locale),
      }),
    );
    // Undefined stands for unreadable, which must not sign anyone out.
    const [owner, saved] = await Promise.all([
      storage.getItem(OWNER_KEY).catch(() => undefined),
      secureStore.read().catch(() => undefined),
    ]);
    const userId = owner ?? saved?.userId;
    if (
      owner === null ||
      saved === null ||
      (saved && saved.userId !== userId)
    ) {
      await (saved && secureStore.clear().catch(() => {}));
    } else if (userId) {
      session.resume(userId);
      await dispatch(loadFirstScreen());
      dispatch(sessionBegan());
    }
    dispatch(stateRead());
  };

/** For after the first paint: reads the rest of what is stored, connects and syncs. */
export const goOnline =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    const openId = selectOpenId(getState());
    const ids = await storedCongressIds(userStorage(services)).catch(() => []);
    await Promise.allSettled(ids.map(id => dispatch(loadOutline(id))));
    await (openId && dispatch(loadTexts(openId)));
    if (services.session.userId()) {
      dispatch(storedDataLoaded());
      services.socket.start();
      await dispatch(syncNow());
    }
  };
