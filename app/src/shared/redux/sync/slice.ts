import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isWaiting } from '@congress/core/stars/merge';
import { selectOpenId } from '../congresses/slice';
import type { RootState } from '../types';
import { StorageFailed } from '../userStorage';

export interface SyncState {
  running: boolean;
  /** In parts, while a programme downloads. */
  progress: { done: number; downloaded: number; total: number } | null;
  failure: 'unreachable' | 'storage' | null;
  offline: boolean;
  lastSyncAt: number | null;
}

const initialState: SyncState = {
  running: false,
  progress: null,
  failure: null,
  offline: false,
  lastSyncAt: null,
};

const slice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.running = true;
    },
    downloadProgressed(state, action: PayloadAction<SyncState['progress']>) {
      state.progress = action.payload;
    },
    syncSucceeded(state, { payload }: PayloadAction<number>) {
      state.failure = null;
      state.lastSyncAt = payload;
    },
    syncEnded(state) {
      state.running = false;
      state.progress = null;
    },
    failed(state, { payload }: PayloadAction<SyncState['failure']>) {
      state.failure = payload;
    },
    lastSyncRead(state, { payload }: PayloadAction<number>) {
      state.lastSyncAt = payload;
    },
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.offline = !payload;
    },
  },
});

export const syncReducer = slice.reducer;
export const {
  syncStarted,
  downloadProgressed,
  syncSucceeded,
  syncEnded,
  lastSyncRead,
  reachabilityChanged,
} = slice.actions;

export const storageFailed = () => slice.actions.failed('storage');
export const noteFailure = (error: unknown) =>
  slice.actions.failed(
    error instanceof StorageFailed ? 'storage' : 'unreachable',
  );

export const selectSync = (state: RootState): SyncState => state.sync;
export const selectOffline = (state: RootState): boolean => state.sync.offline;

export const selectWaitingCount = ({ stars, outbox }: RootState): number =>
  Object.values(stars.records).filter(isWaiting).length +
  outbox.filter(entry => !entry.failure).length;

export const selectRefusedStarCount = (state: RootState): number =>
  Object.values(state.stars.records).filter(
    star =>
      star.status === 'refused' && star.congressId === selectOpenId(state),
  ).length;
