import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoggedChange } from '@congress/core/changes/log';
import { selectCongress } from '../congresses/slice';
import type { RootState } from '../types';

export const changeLog = createSlice({
  name: 'changes',
  initialState: { byCongress: {} as Record<string, LoggedChange[]> },
  reducers: {
    changesLogged(
      state,
      { payload }: PayloadAction<{ congressId: string; log: LoggedChange[] }>,
    ) {
      state.byCongress[payload.congressId] = payload.log;
    },
    changesSeen(state, { payload: congressId }: PayloadAction<string>) {
      state.byCongress[congressId]?.forEach(change => {
        change.seen = true;
      });
    },
  },
});
export const { changesLogged, changesSeen } = changeLog.actions;

const NONE: LoggedChange[] = [];

export const selectChangesOf = (state: RootState, congressId = '') =>
  state.changes.byCongress[congressId] ?? NONE;

export const selectChanges = (state: RootState) =>
  selectChangesOf(state, selectCongress(state)?.id);
