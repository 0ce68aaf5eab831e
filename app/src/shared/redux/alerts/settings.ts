import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  NoticeKind,
  NotificationStatus,
} from '../../services/notifications/types';
import { storedDataLoaded } from '../events';
import type { RootState } from '../types';

export const notificationSettings = createSlice({
  name: 'notificationSettings',
  initialState: {
    switches: {
      sessions: true,
      meetings: true,
      chat: true,
      announcements: true,
    },
    /** Android says "denied" before the user was ever asked, so this is our own record. */
    asked: false,
  },
  reducers: {
    switched(state, action: PayloadAction<{ kind: NoticeKind; on: boolean }>) {
      state.switches[action.payload.kind] = action.payload.on;
    },
    permissionAsked(state) {
      state.asked = true;
    },
  },
});
export const { switched, permissionAsked } = notificationSettings.actions;

interface ReminderOutcome {
  status: NotificationStatus | null;
  failed: boolean;
}

export const reminderOutcome = createSlice({
  name: 'reminders',
  initialState: {
    /** Until every stored congress is in memory, the wanted set would lack some. */
    canUpdate: false,
    status: null as NotificationStatus | null,
    failed: false,
  },
  reducers: {
    remindersUpdated(state, { payload }: PayloadAction<ReminderOutcome>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(storedDataLoaded, state => {
      state.canUpdate = true;
    }),
});
export const { remindersUpdated } = reminderOutcome.actions;

export const selectSwitches = (state: RootState) =>
  state.notificationSettings.switches;

/** What the app may truthfully say of reminders; null until the system has answered. */
export function selectReminderState(state: RootState) {
  const { status, failed } = state.reminders;
  const { switches, asked } = state.notificationSettings;
  if (failed || !status) {
    return failed ? 'failed' : null;
  }
  if (status.permission === 'granted') {
    const whenOn = status.sessionsBlocked ? 'denied' : status.timing;
    return switches.sessions ? whenOn : 'off';
  }
  // A browser's "denied" is the user's own answer.
  return status.permission === 'denied' &&
    !asked &&
    status.timing !== 'whileOpen'
    ? 'unasked'
    : status.permission;
}
