import { isAnyOf } from '@reduxjs/toolkit';
import type { Files } from '../../services/files/types';
import type { Notifications } from '../../services/notifications/types';
import { foregrounded, starTapped, storedDataLoaded } from '../events';
import { syncSucceeded } from '../sync/slice';
import type { Extension } from '../types';
import { changeLog, loadChanges } from './changeLog';
import { freeSpace, listFiles, storedFiles, storeFloorImages } from './files';
import { askForNotifications } from './notify';
import { followAgendas, updateReminders } from './reminders';
import { notificationSettings, reminderOutcome } from './settings';

export interface AlertsServices {
  notifications: Notifications;
  files: Files;
}

export const alertsReducers = {
  notificationSettings: notificationSettings.reducer,
  reminders: reminderOutcome.reducer,
  changes: changeLog.reducer,
  files: storedFiles.reducer,
};

/** The slices that redux-persist keeps. */
export const alertsPersisted: (keyof typeof alertsReducers)[] = [
  'notificationSettings',
];

export const alertsExtension: Extension = {
  // Android stops timers in the background, so `followAgendas` alone could leave a reminder stale.
  afterSync: updateReminders,
  listen(on) {
    followAgendas(on);
    on({
      matcher: isAnyOf(storedDataLoaded, foregrounded),
      async effect(_action, { dispatch }) {
        await Promise.allSettled([
          dispatch(loadChanges()),
          dispatch(updateReminders()),
          dispatch(listFiles()),
        ]);
      },
    });
    on({
      actionCreator: starTapped,
      async effect({ payload }, { dispatch }) {
        if (payload.starred) {
          await dispatch(askForNotifications());
        }
      },
    });
    on({
      actionCreator: syncSucceeded,
      effect: (_action, { dispatch }) => dispatch(storeFloorImages()),
    });
  },
  cleanUp:
    () =>
    (dispatch, _getState, { notifications }) =>
      Promise.all([
        // An update that is under way must end first, or it would schedule after the clearing.
        dispatch(updateReminders()).then(() => notifications.clear()),
        dispatch(freeSpace()),
      ]),
};
