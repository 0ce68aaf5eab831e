import { BadAnswer, Unreachable } from '../../../network/errors';
import { syncProfile } from '../account/profile';
import {
  refreshCongresses,
  selectIsAdmitted,
  selectOpenId,
} from '../congresses/slice';
import { loadOutbox, sendOutbox } from '../outbox';
import { syncProgramme } from '../programme/download';
import { loadOutline, loadTexts, storedCongressIds } from '../programme/load';
import { fetchStars, sendStars } from '../stars/exchange';
import { loadStars } from '../stars/records';
import type { AppThunk } from '../types';
import { userStorage } from '../userStorage';
import { noteFailure, syncEnded, syncStarted, syncSucceeded } from './slice';

const runSteps =
  (): AppThunk<Promise<void>> => async (dispatch, getState, services) => {
    const disk = userStorage(services);
    const failures: unknown[] = [];
    // One step's trouble, such as a full disk or a 5xx, doesn't hold up the others. No network ends them all.
    const attempt = (step: AppThunk<Promise<unknown>>) =>
      dispatch(step).catch((error: unknown) => {
        const isSilent =
          error instanceof Unreachable && !(error instanceof BadAnswer);
        if (isSilent || !disk.isCurrent()) {
          throw error;
        }
        failures.push(error);
      });

    // Another tab may have signed out, or changed the stars and the queue.
    await services.session.confirm();
    await attempt(loadStars());
    await attempt(loadOutbox());
    await attempt(() => services.sliceStorage.saveAgain());
    const storedIds = await storedCongressIds(disk);
    // What couldn't be read at the start gets another try, also offline.
    for (const id of storedIds) {
      await attempt(loadOutline(id));
    }
    const openId = selectOpenId(getState());
    await (openId && attempt(loadTexts(openId)));

    await dispatch(refreshCongresses());
    // Offline, a programme could not be opened without its congress's entry, so that is saved first.
    const isListSaved = await attempt(() =>
      services.saveSlices().then(() => true),
    );
    await attempt(sendStars());
    await attempt(syncProfile());
    const ids = [
      ...new Set(isListSaved ? [openId, ...storedIds] : storedIds),
    ].filter((id): id is string => selectIsAdmitted(getState(), id));
    for (const id of ids) {
      await attempt(fetchStars(id));
      await attempt(syncProgramme(id));
    }
    await attempt(sendStars());
    // Entries may need the socket, whose reconnection starts a sync of its own.
    await dispatch(sendOutbox()).catch(() => {});
    const steps = services.extensions.flatMap(each => each.syncSteps ?? []);
    for (const id of ids) {
      for (const step of steps) {
        await attempt(step(id));
      }
    }
    if (failures.length > 0) {
      throw failures[0];
    }
    const at = services.serverClock.now();
    await disk.write('lastSync', { at, clock: services.serverClock.reading() });
    dispatch(syncSucceeded(at));
  };

/** Resolves when a sync that began after the call has ended. It never rejects: see `selectSync`. */
export const syncNow =
  (): AppThunk<Promise<void>> => (dispatch, _getState, services) =>
    services.coalesce('sync', async () => {
      const { isCurrent } = userStorage(services);
      if (!isCurrent()) {
        return;
      }
      dispatch(syncStarted());
      await dispatch(runSteps()).catch(
        error => isCurrent() && dispatch(noteFailure(error)),
      );
      for (const { afterSync } of services.extensions) {
        await (afterSync && dispatch(afterSync()));
      }
      dispatch(syncEnded());
    });

/** For when the network may be back: the Retry button, the foreground, a hint from the system. */
export const reconnect =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { socket }) => {
    socket.wake();
    return dispatch(syncNow());
  };
