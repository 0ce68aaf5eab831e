import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LoggedChange } from '@congress/core/changes/log';
import { selectCongress, selectCongresses } from '../congresses/slice';
import type { AppThunk, RootState } from '../types';
import { parseStored, userStorage, type UserStorage } from '../userStorage';

export interface StoredLog {
  /** The programme's version that the latest changes led to. */
  version: number;
  changes: LoggedChange[];
}

export const CHANGES = 'changes/';
/** An older format keeps the logs of all congresses under this key. */
const FORMER_KEY = 'persist:changes';

export const changeLog = createSlice({
  name: 'changes',
  initialState: {} as Record<string, LoggedChange[]>,
  reducers: {
    logStored(
      state,
      { payload }: PayloadAction<{ congressId: string; log: StoredLog }>,
    ) {
      state[payload.congressId] = payload.log.changes;
    },
  },
});
export const { logStored } = changeLog.actions;

const NONE: LoggedChange[] = [];

export const selectChangesOf = (state: RootState, congressId = '') =>
  state.changes[congressId] ?? NONE;

export const selectChanges = (state: RootState) =>
  selectChangesOf(state, selectCongress(state)?.id);

const moveFormerLogs =
  (disk: UserStorage): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { storage }) => {
    const former = parseStored<{ byCongress: string }>(
      await storage.getItem(FORMER_KEY),
    );
    if (former) {
      const logs = parseStored<Record<string, unknown>>(former.byCongress);
      for (const [congressId, changes] of Object.entries(logs ?? {})) {
        await disk.write(CHANGES + congressId, { version: 0, changes });
      }
      await storage.removeMany([FORMER_KEY]);
    }
  };

export const loadChanges =
  (): AppThunk<Promise<void>> => (dispatch, getState, services) => {
    const disk = userStorage(services);
    return services.lock(CHANGES, async () => {
      await dispatch(moveFormerLogs(disk));
      for (const { id: congressId } of selectCongresses(getState())) {
        const log = await disk.read<StoredLog>(CHANGES + congressId);
        if (log && disk.isCurrent()) {
          dispatch(logStored({ congressId, log }));
        }
      }
    });
  };

export const markChangesSeen =
  (congressId: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, services) => {
    const disk = userStorage(services);
    return services.lock(CHANGES, async () => {
      const stored = await disk.read<StoredLog>(CHANGES + congressId);
      if (stored && disk.isCurrent()) {
        const changes = stored.changes.map(each => ({ ...each, seen: true }));
        const log = { ...stored, changes };
        dispatch(logStored({ congressId, log }));
        await disk.write(CHANGES + congressId, log);
      }
    });
  };
