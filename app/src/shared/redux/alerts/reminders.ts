import { byId } from '@congress/core/collections';
import { reconcile, wantedReminders } from '@congress/core/reminders/reminders';
import { translatorFor } from '../../../language/i18n';
import type { TimedNotice } from '../../services/notifications/types';
import { selectLanguage } from '../account/slices';
import { selectAgendaOf } from '../agenda';
import { selectCongresses, selectIsAdmitted } from '../congresses/slice';
import { selectProgrammeOf } from '../programme/slice';
import type { AppThunk, Listen, RootState } from '../types';
import { remindersUpdated, selectSwitches } from './settings';
import { reminderNotice } from './wording';

/** Lets a tap paint first, and makes one update of a burst of changes. */
const SETTLE = 50;

const selectAgendas = (state: RootState) =>
  selectCongresses(state).flatMap(({ id }) => {
    const programme = selectProgrammeOf(state, id);
    return programme ? { programme, cards: selectAgendaOf(state, id) } : [];
  });

/** What the system should hold at `now`, given the permission. */
function wantedNotices(state: RootState, held: TimedNotice[], now: number) {
  const switches = selectSwitches(state);
  // A programme that is damaged, or in an older format, leaves its reminders as they were.
  const kept = held.filter(
    ({ kind, at, target: { congressId } }) =>
      switches[kind] &&
      at > now &&
      selectIsAdmitted(state, congressId) &&
      !selectProgrammeOf(state, congressId),
  );
  const fromAgendas = wantedReminders(selectAgendas(state), switches, now).map(
    reminder => reminderNotice(reminder, selectLanguage(state)),
  );
  return [...byId([...kept, ...fromAgendas]).values()];
}

export const nameNoticeKinds =
  (): AppThunk<Promise<void>> =>
  (_dispatch, getState, { notifications }) =>
    notifications.nameKinds(
      translatorFor(selectLanguage(getState()))('settings.kinds', {
        returnObjects: true,
      }),
    );

/** Makes the system hold the wanted set. It never rejects: see `selectReminderState`. */
export const updateReminders =
  (): AppThunk<Promise<void>> =>
  (dispatch, getState, { notifications, coalesce, now }) =>
    coalesce('reminders', async () => {
      if (!getState().reminders.canUpdate) {
        return;
      }
      try {
        const status = await notifications.status();
        const held = await notifications.scheduled();
        const time = now();
        const { cancel, schedule } = reconcile(
          status.permission === 'granted'
            ? wantedNotices(
                getState(),
                held.map(each => each.notice),
                time,
              )
            : [],
          held,
          time,
        );
        for (const id of cancel) {
          await notifications.cancel(id);
        }
        if (schedule.length > 0) {
          await dispatch(nameNoticeKinds());
        }
        for (const notice of schedule) {
          await notifications.schedule(notice);
        }
        dispatch(remindersUpdated({ status, failed: false }));
      } catch {
        dispatch(remindersUpdated({ status: null, failed: true }));
      }
    });

/** Updates the reminders soon after anything that they are made from has changed. */
export function followAgendas(on: Listen) {
  let isWaiting = false;
  let known: unknown[] = [];
  on({
    predicate: (_action, state) => state.reminders.canUpdate && !isWaiting,
    async effect(_action, { delay, dispatch, getState }) {
      isWaiting = true;
      await delay(SETTLE);
      isWaiting = false;
      const state = getState();
      const sources = [
        state.reminders.canUpdate,
        selectSwitches(state),
        selectLanguage(state),
        ...selectAgendas(state).map(({ cards }) => cards),
      ];
      if (
        sources.length !== known.length ||
        sources.some((source, index) => source !== known[index])
      ) {
        known = sources;
        await dispatch(updateReminders());
      }
    },
  });
}
