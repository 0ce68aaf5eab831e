import type { Notice } from '../../services/notifications/types';
import type { AppThunk } from '../types';
import { nameNoticeKinds, updateReminders } from './reminders';
import { permissionAsked, selectSwitches } from './settings';

/** Shows a notification now, if its switch and the system allow. The app shows the same news itself. */
export const notify =
  (notice: Notice): AppThunk<Promise<void>> =>
  async (dispatch, getState, { notifications }) => {
    if (selectSwitches(getState())[notice.kind]) {
      await dispatch(nameNoticeKinds())
        .then(() => notifications.show(notice))
        .catch(console.warn);
    }
  };

export const allowNotifications =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { notifications }) => {
    dispatch(permissionAsked());
    await notifications.requestPermission().catch(console.warn);
    await dispatch(updateReminders());
  };

/** Asks for the permission once, at the moment its use is clear. */
export const askForNotifications =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (!getState().notificationSettings.asked) {
      await dispatch(allowNotifications());
    }
  };
