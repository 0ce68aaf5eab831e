import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { DeviceStar } from '@congress/core/stars/merge';
import { selectOpenId } from '../congresses/slice';
import { starTapped } from '../events';
import type { RootState } from '../types';

export interface StoredStar extends DeviceStar {
  id: string;
  congressId: string;
}

type Tap = ReturnType<typeof starTapped>['payload'];

interface StarsState {
  /** What is on disk. */
  records: Record<string, StoredStar>;
  /** Taps on their way to the disk, oldest first. They show at once. */
  taps: Tap[];
}

const slice = createSlice({
  name: 'stars',
  initialState: { records: {}, taps: [] } as StarsState,
  reducers: {
    starsStored(state, { payload }: PayloadAction<StoredStar[]>) {
      for (const star of payload) {
        if (JSON.stringify(state.records[star.id]) !== JSON.stringify(star)) {
          state.records[star.id] = star;
        }
      }
    },
    tapSettled(state) {
      state.taps.shift();
    },
  },
  extraReducers: builder =>
    builder.addCase(starTapped, (state, { payload }) => {
      state.taps.push(payload);
    }),
});

export const starsReducer = slice.reducer;
export const { starsStored, tapSettled } = slice.actions;

const isSameSet = (a: ReadonlySet<string>, b: ReadonlySet<string>) =>
  a.size === b.size && [...a].every(id => b.has(id));

/** The same Set for as long as the same entries are starred. */
export const selectStarredIdsOf: (
  state: RootState,
  congressId: string | null,
) => Set<string> = createSelector(
  (state: RootState) => state.stars,
  (_state: RootState, congressId: string | null) => congressId,
  ({ records, taps }, congressId) => {
    const ids = new Set<string>();
    for (const star of [...Object.values(records), ...taps]) {
      if (star.congressId === congressId) {
        ids[star.starred ? 'add' : 'delete'](star.id);
      }
    }
    return ids;
  },
  { memoizeOptions: { resultEqualityCheck: isSameSet } },
);

export const selectStarredIds = (state: RootState) =>
  selectStarredIdsOf(state, selectOpenId(state));
export const selectIsStarred = (state: RootState, id: string) =>
  selectStarredIds(state).has(id);
