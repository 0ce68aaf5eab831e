import { isAnyOf } from '@reduxjs/toolkit';
import type { Files } from '../../services/files/types';
import type { Notifications } from '../../services/notifications/types';
import {
  foregrounded,
  programmeUpdated,
  starTapped,
  storedDataLoaded,
} from '../events';
import { syncSucceeded } from '../sync/slice';
import type { Extension } from '../types';
import { changeLog } from './changeLog';
import { freeSpace, listFiles, storedFiles, storeFloorImages } from './files';
import { noteChanges } from './noteChanges';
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
  'changes',
];

export const alertsExtension: Extension = {
  syncSteps: [updateReminders],
  listen(on) {
    followAgendas(on);
    on({
      matcher: isAnyOf(storedDataLoaded, foregrounded),
      async effect(_action, { dispatch }) {
        await Promise.all([dispatch(updateReminders()), dispatch(listFiles())]);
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
      actionCreator: programmeUpdated,
      async effect({ payload: { congressId, before, after } }, { dispatch }) {
        if (before) {
          await dispatch(noteChanges(congressId, before, after));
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
