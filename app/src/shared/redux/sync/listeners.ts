import { SECOND } from '@congress/core/time/zone';
import { finishClearing } from '../account/signIn';
import { selectSignedIn, stateRead } from '../account/slices';
import { foregrounded, socketEventReceived } from '../events';
import { sendOutbox } from '../outbox';
import { fetchStars } from '../stars/exchange';
import { loadStars } from '../stars/records';
import type { AppThunk, Listen } from '../types';
import { reconnect, syncNow } from './run';

/** Spreads a whole venue's requests after a change. */
const LONGEST_DELAY = 3 * SECOND;

export const followOtherTabs =
  (): AppThunk =>
  (dispatch, _getState, { tabs }) =>
    tabs.listen(news =>
      news === 'user' ? tabs.reload() : dispatch(loadStars()).catch(() => {}),
    );

export function listenForSync(on: Listen) {
  on({
    actionCreator: stateRead,
    async effect(_action, { dispatch, getState }) {
      if (!selectSignedIn(getState())) {
        // A sign-in clears again in any case.
        await dispatch(finishClearing()).catch(() => {});
      }
    },
  });
  on({
    actionCreator: foregrounded,
    effect: (_action, { dispatch }) => dispatch(reconnect()),
  });
  on({
    actionCreator: socketEventReceived,
    async effect({ payload: event }, { dispatch, delay, getState, extra }) {
      // What fails here, the next sync makes up for.
      if (event.type === 'ready') {
        await Promise.allSettled([dispatch(sendOutbox()), dispatch(syncNow())]);
      } else if (event.type === 'access.changed') {
        await dispatch(syncNow());
      } else if (event.type === 'stars.changed') {
        await extra
          .coalesce(`fetchStars/${event.congressId}`, () =>
            dispatch(fetchStars(event.congressId)),
          )
          .catch(() => {});
      } else if (event.type === 'programme.changed') {
        await delay(Math.random() * LONGEST_DELAY);
        const loaded = getState().programme[event.congressId];
        if (loaded?.manifest.version !== event.version) {
          await dispatch(syncNow());
        }
      }
    },
  });
}
