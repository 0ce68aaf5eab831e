import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Meeting } from '@congress/core/contract/meetings';
import { isLaterStatus, slotOf } from '@congress/core/social/meetings';
import type { RootState } from '../types';
import { unlessEqual } from './storedSize';

interface MeetingsState {
  byCongress: Record<string, Record<string, Meeting>>;
  /** The device calendar's event for a meeting, by the meeting's id. */
  calendarEventIds: Record<string, string>;
}
const initialState: MeetingsState = { byCongress: {}, calendarEventIds: {} };

const slice = createSlice({
  name: 'meetings',
  initialState,
  reducers: {
    meetingsReceived(
      state,
      { payload }: PayloadAction<{ congressId: string; meetings: Meeting[] }>,
    ) {
      const stored = (state.byCongress[payload.congressId] ??= {});
      for (const meeting of payload.meetings) {
        const known = stored[meeting.id];
        if (!known || !isLaterStatus(known.status, meeting.status)) {
          stored[meeting.id] = unlessEqual(known, meeting);
        }
      }
    },
    calendarEventSet(
      { calendarEventIds },
      { payload }: PayloadAction<{ meetingId: string; eventId: string | null }>,
    ) {
      if (payload.eventId) {
        calendarEventIds[payload.meetingId] = payload.eventId;
      } else {
        delete calendarEventIds[payload.meetingId];
      }
    },
  },
});
export const meetingsReducer = slice.reducer;
export const { meetingsReceived, calendarEventSet } = slice.actions;

/** In time order, each with its start and end as instants. */
export const selectMeetings = createSelector(
  (state: RootState, congressId: string) =>
    state.meetings.byCongress[congressId],
  (meetings = {}) =>
    Object.values(meetings)
      .map(meeting => ({ ...meeting, ...slotOf(meeting) }))
      .sort((a, b) => a.startsAt - b.startsAt),
);
export type TimedMeeting = ReturnType<typeof selectMeetings>[number];

export const selectAgendaMeetings = createSelector(selectMeetings, meetings =>
  meetings
    .filter(meeting => meeting.status === 'accepted')
    .map(({ id, startsAt, endsAt, person, location }) => ({
      id,
      startsAt,
      endsAt,
      personName: person?.name ?? '',
      location,
    })),
);
