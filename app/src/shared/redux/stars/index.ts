import { tap } from '@congress/core/stars/merge';
import { selectOpenId } from '../congresses/slice';
import { starTapped } from '../events';
import { storageFailed } from '../sync/slice';
import type { AppThunk } from '../types';
import { sendStars } from './exchange';
import { changeStars } from './records';
import { tapSettled } from './slice';

export { selectIsStarred, selectStarredIds, selectStarredIdsOf } from './slice';

/** Shows at once, and answers whether it was saved. One that wasn't is taken back, with a message. */
export const setStar =
  (id: string, starred: boolean): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { serverClock, now }) => {
    const congressId = selectOpenId(getState());
    if (!congressId) {
      return false;
    }
    dispatch(starTapped({ congressId, id, starred }));
    const shownTime = now();
    const reading = serverClock.reading();
    try {
      await dispatch(
        changeStars(congressId, [id], own =>
          tap(starred, own, shownTime, reading),
        ),
      );
    } catch {
      dispatch(storageFailed());
      return false;
    } finally {
      dispatch(tapSettled());
    }
    // No banner, which would move the list under the finger: the star counts as waiting.
    dispatch(sendStars()).catch(() => {});
    return true;
  };
