import {
  createSelector,
  createSlice,
  current,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Announcement } from '@congress/core/contract/announcements';
import { inReadingOrder } from '@congress/core/social/announcements';
import { notify } from '../alerts/notify';
import type { AppThunk, RootState } from '../types';
import { STORED_CHARACTERS, storedSize, unlessEqual } from './storedSize';

interface AnnouncementsState {
  byCongress: Record<string, Record<string, Announcement>>;
  read: Record<string, true>;
  syncedCongresses: Record<string, true>;
  /** By congress: when the newest of those that found no room was published. */
  droppedUpTo: Record<string, string>;
}
const initialState: AnnouncementsState = {
  byCongress: {},
  read: {},
  syncedCongresses: {},
  droppedUpTo: {},
};

interface Update {
  congressId: string;
  announcements?: Announcement[];
  removedIds?: string[];
  /** They come from the server's whole list. */
  isListing?: boolean;
}

/** Pinned and recent ones stay. The Info center fetches the others when asked. */
function beyondStorage(all: Announcement[]) {
  let room = STORED_CHARACTERS;
  return inReadingOrder(all).filter(each => (room -= storedSize(each)) < 0);
}

const slice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    announcementsUpdated(state, { payload }: PayloadAction<Update>) {
      const { congressId, announcements = [], removedIds = [] } = payload;
      const { byCongress, read, droppedUpTo } = state;
      const stored = (byCongress[congressId] ??= {});
      for (const id of removedIds) {
        delete stored[id];
        delete read[id];
      }
      if (payload.isListing) {
        state.syncedCongresses[congressId] = true;
        delete droppedUpTo[congressId];
      }
      const known = current(state).byCongress;
      for (const each of announcements) {
        stored[each.id] = unlessEqual(known[congressId]?.[each.id], each);
      }
      const all = Object.values(current(state).byCongress).flatMap(each =>
        Object.values(each),
      );
      for (const each of beyondStorage(all)) {
        delete byCongress[each.congressId]?.[each.id];
        if (each.publishedAt > (droppedUpTo[each.congressId] ?? '')) {
          droppedUpTo[each.congressId] = each.publishedAt;
        }
      }
    },
    announcementRead(state, { payload: id }: PayloadAction<string>) {
      state.read[id] = true;
    },
  },
});
export const announcementsReducer = slice.reducer;
export const { announcementRead, announcementsUpdated } = slice.actions;

export const selectAnnouncements = createSelector(
  (state: RootState, congressId: string) =>
    state.announcements.byCongress[congressId],
  (state: RootState) => state.announcements.read,
  (stored = {}, read) =>
    inReadingOrder(Object.values(stored)).map(each => ({
      ...each,
      unread: !read[each.id],
    })),
);
export type ShownAnnouncement = ReturnType<typeof selectAnnouncements>[number];

export const selectDroppedUpTo = (state: RootState, congressId: string) =>
  state.announcements.droppedUpTo[congressId] ?? '';

/** Stores announcements, and shows a notification for each new one that asks for it. */
export const receiveAnnouncements =
  (update: Update, { justPublished = false } = {}): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { congressId, announcements = [] } = update;
    const before = getState().announcements;
    dispatch(announcementsUpdated(update));
    // Before the first sync, everything is unknown and nothing is news.
    if (!justPublished && !before.syncedCongresses[congressId]) {
      return;
    }
    for (const { id, push, title, body, publishedAt } of announcements) {
      if (
        push &&
        !before.byCongress[congressId]?.[id] &&
        publishedAt > (before.droppedUpTo[congressId] ?? '')
      ) {
        await dispatch(
          notify({
            id: `announcement/${id}`,
            kind: 'announcements',
            title,
            body,
            target: { congressId, route: 'InfoCenter', params: { id } },
          }),
        );
      }
    }
  };

export const syncAnnouncements =
  (congressId: string): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const stored = () => getState().announcements.byCongress[congressId] ?? {};
    const before = stored();
    const { announcements } = await api.call('listAnnouncements', {
      params: { congressId },
    });
    // What the socket brought, changed or removed while we waited is newer than the list.
    const isUntouched = (id: string) => stored()[id] === before[id];
    const listed = new Set(announcements.map(each => each.id));
    await dispatch(
      receiveAnnouncements({
        congressId,
        announcements: announcements.filter(each => isUntouched(each.id)),
        removedIds: Object.keys(before).filter(id => !listed.has(id)),
        isListing: true,
      }),
    );
  };
