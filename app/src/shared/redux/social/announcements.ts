import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Announcement } from '@congress/core/contract/announcements';
import { inReadingOrder } from '@congress/core/social/announcements';
import { notify } from '../alerts/notify';
import type { AppThunk, RootState } from '../types';

interface AnnouncementsState {
  byCongress: Record<string, Record<string, Announcement>>;
  read: Record<string, true>;
}
const initialState: AnnouncementsState = { byCongress: {}, read: {} };

interface Update {
  congressId: string;
  announcements?: Announcement[];
  removedIds?: string[];
}

const slice = createSlice({
  name: 'announcements',
  initialState,
  reducers: {
    announcementsUpdated(state, { payload }: PayloadAction<Update>) {
      const stored = (state.byCongress[payload.congressId] ??= {});
      payload.announcements?.forEach(each => (stored[each.id] = each));
      payload.removedIds?.forEach(id => delete stored[id]);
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

/** Stores announcements, and shows a notification for each new one that asks for it. */
export const receiveAnnouncements =
  (
    congressId: string,
    announcements: Announcement[],
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const known = getState().announcements.byCongress[congressId] ?? {};
    dispatch(announcementsUpdated({ congressId, announcements }));
    for (const { id, push, title, body } of announcements) {
      if (push && !known[id]) {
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
    const before = getState().announcements.byCongress[congressId];
    const { announcements } = await api.call('listAnnouncements', {
      params: { congressId },
    });
    if (!before) {
      dispatch(announcementsUpdated({ congressId, announcements }));
      return;
    }
    // One that arrived while we waited isn't in `before`, and so stays.
    const listed = new Set(announcements.map(each => each.id));
    const removedIds = Object.keys(before).filter(id => !listed.has(id));
    dispatch(announcementsUpdated({ congressId, removedIds }));
    await dispatch(receiveAnnouncements(congressId, announcements));
  };
