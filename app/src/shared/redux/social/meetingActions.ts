import type { Meeting, MeetingRequest } from '@congress/core/contract/meetings';
import {
  isLaterStatus,
  slotOf,
  type MeetingAction,
} from '@congress/core/social/meetings';
import { translatorFor } from '../../../language/i18n';
import { formatFor } from '../../utils/format';
import { selectLanguage } from '../account/slices';
import { askForNotifications, notify } from '../alerts/notify';
import { selectProgrammeOf } from '../programme/slice';
import type { AppThunk } from '../types';
import { calendarEventSet, meetingsReceived, selectMeetings } from './meetings';

/** Makes the device calendar match the accepted meetings. What fails waits for the next sync. */
const syncCalendar =
  (congressId: string): AppThunk<Promise<void>> =>
  (dispatch, getState, { calendar, coalesce, serverClock }) =>
    coalesce(`calendar/${congressId}`, async () => {
      const t = translatorFor(selectLanguage(getState()));
      for (const meeting of selectMeetings(getState(), congressId)) {
        const meetingId = meeting.id;
        const known = getState().meetings.calendarEventIds[meetingId];
        const accepted = meeting.status === 'accepted';
        if (accepted && !known && meeting.endsAt > serverClock.now()) {
          const title = t('meetings.with', { name: meeting.person?.name });
          const eventId = await calendar
            .add({ ...meeting, title })
            .catch(() => null);
          dispatch(calendarEventSet({ meetingId, eventId }));
        } else if (known && !accepted) {
          await calendar.remove(known).then(
            () => dispatch(calendarEventSet({ meetingId, eventId: null })),
            () => {},
          );
        }
      }
    });

const notifyOf =
  (meeting: Meeting): AppThunk<Promise<void>> =>
  (dispatch, getState) => {
    const { id, congressId, status, person } = meeting;
    const language = selectLanguage(getState());
    const t = translatorFor(language);
    const zone = selectProgrammeOf(getState(), congressId)?.zone;
    const when =
      zone && formatFor(language).dayAndTime(slotOf(meeting).startsAt, zone);
    return dispatch(
      notify({
        id: `meeting-change/${id}`,
        kind: 'meetings',
        title: t(`meetings.news.${status}`),
        body: [person?.name ?? t('people.deleted'), when]
          .filter(Boolean)
          .join(' · '),
        target: { congressId, route: 'Meetings', params: { id } },
      }),
    );
  };

/** Stores what the server says, by any path, and tells the user once of what the other side did. */
export const receiveMeetings =
  (
    congressId: string,
    meetings: Meeting[],
    { quietly = false } = {},
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { serverClock }) => {
    const known = getState().meetings.byCongress[congressId] ?? {};
    dispatch(meetingsReceived({ congressId, meetings }));
    for (const meeting of quietly ? [] : meetings) {
      const before = known[meeting.id]?.status;
      const isNews = !before || isLaterStatus(meeting.status, before);
      if (
        isNews &&
        !meeting.changedByMe &&
        slotOf(meeting).endsAt > serverClock.now()
      ) {
        await dispatch(notifyOf(meeting));
      }
    }
    await dispatch(syncCalendar(congressId));
  };

export const syncMeetings =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const quietly = !getState().meetings.byCongress[congressId];
    const { meetings } = await api.call('listMeetings', {
      query: { congressId },
    });
    await dispatch(receiveMeetings(congressId, meetings, { quietly }));
  };

/** Asks for what a meeting needs. A refusal leaves the meeting in the app only. */
const askForAccess =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { calendar }) => {
    await calendar.askForAccess().catch(() => {});
    await dispatch(syncCalendar(congressId));
    void dispatch(askForNotifications());
  };

export const requestMeeting =
  (body: MeetingRequest): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    const meeting = await api.call('requestMeeting', { body });
    await dispatch(receiveMeetings(body.congressId, [meeting]));
    await dispatch(askForAccess(body.congressId));
  };

export const actOnMeeting =
  (
    meetingId: string,
    action: MeetingAction,
    overlap?: 'confirmed',
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    const params = { meetingId };
    const meeting = await (action === 'accept'
      ? api.call('acceptMeeting', { params, query: { overlap } })
      : api.call(`${action}Meeting`, { params }));
    await dispatch(receiveMeetings(meeting.congressId, [meeting]));
    if (action === 'accept') {
      await dispatch(askForAccess(meeting.congressId));
    }
  };
