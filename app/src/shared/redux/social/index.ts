import type { ServerEvent } from '@congress/core/contract/events';
import type { Calendar } from '../../services/calendar/types';
import type { LocalPushChannel } from '../../services/push/types';
import { selectLanguage, selectProfile } from '../account/slices';
import { socketEventReceived, userCleared } from '../events';
import type { AppThunk, Extension } from '../types';
import {
  announcementsReducer,
  announcementsUpdated,
  receiveAnnouncements,
  syncAnnouncements,
} from './announcements';
import {
  deliverMessage,
  MESSAGE_KIND,
  receiveMessage,
  syncChats,
} from './chatActions';
import { chatOnScreenReducer } from './chatOnScreen';
import { chatsReducer, messagesRead } from './chats';
import { contactsVersionReducer } from './contactsVersion';
import { receiveMeetings, syncMeetings } from './meetingActions';
import { meetingsReducer } from './meetings';

export interface SocialServices {
  calendar: Calendar;
  push: LocalPushChannel;
}

export const socialReducers = {
  meetings: meetingsReducer,
  chats: chatsReducer,
  contactsVersion: contactsVersionReducer,
  chatOnScreen: chatOnScreenReducer,
  announcements: announcementsReducer,
};

/** The slices that redux-persist keeps. */
export const socialPersisted: (keyof typeof socialReducers)[] = [
  'meetings',
  'chats',
  'announcements',
];

const registerDevice =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { api, push }) =>
    api.call('registerDevice', {
      body: {
        installationId: await push.register(),
        platform: push.platform,
        language: selectLanguage(getState()),
      },
    });

const receive =
  (event: ServerEvent): AppThunk<Promise<unknown>> =>
  async (dispatch, getState) => {
    switch (event.type) {
      case 'message.new':
        return dispatch(receiveMessage(event));
      case 'message.read':
        return dispatch(
          messagesRead({
            ...event,
            byMe: event.readerId === selectProfile(getState())?.id,
          }),
        );
      case 'meeting.changed':
        return dispatch(receiveMeetings(event.congressId, [event.meeting]));
      case 'announcement.new':
      case 'announcement.changed':
        return dispatch(
          receiveAnnouncements(
            {
              congressId: event.congressId,
              announcements: [event.announcement],
            },
            { justPublished: event.type === 'announcement.new' },
          ),
        );
      case 'announcement.removed':
        return dispatch(
          announcementsUpdated({
            congressId: event.congressId,
            removedIds: [event.id],
          }),
        );
      case 'contacts.changed':
        return Promise.all(
          Object.keys(getState().chats.syncedCongresses).flatMap(id => [
            dispatch(syncChats(id)),
            dispatch(syncMeetings(id)),
          ]),
        );
    }
  };

export const socialExtension: Extension = {
  syncSteps: [syncMeetings, syncAnnouncements, syncChats],
  senders: { [MESSAGE_KIND]: deliverMessage },
  listen(on) {
    let subscribed = false;
    let registeredAs = '';
    on({
      actionCreator: socketEventReceived,
      async effect(
        { payload },
        { dispatch, getState, extra: { push, session } },
      ) {
        if (!subscribed) {
          subscribed = true;
          // What fails here, the next sync makes up for.
          push.onMessage(event => dispatch(receive(event)).catch(() => {}));
        }
        push.deliver(payload);
        const registration = `${session.userId()}/${selectLanguage(getState())}`;
        if (payload.type === 'ready' && registration !== registeredAs) {
          await dispatch(registerDevice()).then(
            () => (registeredAs = registration),
            () => {},
          );
        }
      },
    });
    on({
      actionCreator: userCleared,
      async effect(_action, { getOriginalState, extra: { calendar } }) {
        const ids = Object.values(getOriginalState().meetings.calendarEventIds);
        await Promise.allSettled(ids.map(id => calendar.remove(id)));
      },
    });
  },
};
