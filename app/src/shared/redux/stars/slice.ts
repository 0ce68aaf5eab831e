import { createAction, createSelector, type Reducer } from '@reduxjs/toolkit';
import { byId } from '@congress/core/collections';
import { isSameRecord, type DeviceStar } from '@congress/core/stars/merge';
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

export const starsStored = createAction<StoredStar[]>('stars/stored');
export const tapSettled = createAction('stars/tapSettled');

// Not a createSlice, whose Immer would make a draft of every record at each tap and sync.
export const starsReducer: Reducer<StarsState> = (
  state = { records: {}, taps: [] },
  action,
) => {
  if (starTapped.match(action)) {
    return { ...state, taps: [...state.taps, action.payload] };
  }
  if (tapSettled.match(action)) {
    return { ...state, taps: state.taps.slice(1) };
  }
  const changed = starsStored.match(action)
    ? action.payload.filter(star => !isSameRecord(state.records[star.id], star))
    : [];
  return changed.length > 0
    ? {
        ...state,
        records: { ...state.records, ...Object.fromEntries(byId(changed)) },
      }
    : state;
};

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
