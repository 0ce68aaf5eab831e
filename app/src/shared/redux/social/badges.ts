import { createSelector } from '@reduxjs/toolkit';
import { selectCongress } from '../congresses/slice';
import type { RootState } from '../types';
import { selectAnnouncements } from './announcements';
import { selectChats } from './chats';
import { selectMeetings } from './meetings';

export const selectOpenCongressId = (state: RootState) =>
  selectCongress(state)?.id ?? '';

/** Unread messages, invitations still worth an answer and unread announcements in the open congress. */
export const selectBadges = createSelector(
  (state: RootState) => selectChats(state, selectOpenCongressId(state)),
  (state: RootState) => selectMeetings(state, selectOpenCongressId(state)),
  (state: RootState) => selectAnnouncements(state, selectOpenCongressId(state)),
  (state: RootState) => state.sync.lastSyncAt ?? 0,
  (chats, meetings, announcements, lastSyncAt) => ({
    chats: chats.reduce((sum, chat) => sum + chat.unread, 0),
    meetings: meetings.filter(
      each =>
        each.incoming && each.status === 'pending' && each.endsAt > lastSyncAt,
    ).length,
    info: announcements.filter(each => each.unread).length,
  }),
);
