import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isFinalRefusal } from '../../network/errors';
import type { AppThunk, RootState } from './types';
import { userStorage, type UserStorage } from './userStorage';

export interface OutboxEntry {
  /** Makes a replay harmless, so the server must get it too. */
  id: string;
  kind: string;
  payload: unknown;
  position: number;
  /** The refusal's code. A failed entry has left the queue, and stays only to be shown. */
  failure?: string;
}

const OUTBOX = 'outbox/';

const slice = createSlice({
  name: 'outbox',
  initialState: [] as OutboxEntry[],
  reducers: {
    outboxRead: (state, { payload }: PayloadAction<OutboxEntry[]>) =>
      JSON.stringify(state) === JSON.stringify(payload) ? state : payload,
  },
});

export const outboxReducer = slice.reducer;
export const selectOutbox = (state: RootState): OutboxEntry[] => state.outbox;

/** Changes the queue on disk, which tabs share, then shows and answers it. */
const editOutbox =
  (
    edit?: (disk: UserStorage) => Promise<void>,
  ): AppThunk<Promise<OutboxEntry[]>> =>
  (dispatch, _getState, services) => {
    const disk = userStorage(services);
    return services.lock(OUTBOX, async () => {
      await edit?.(disk);
      const entries = await disk.readAll<OutboxEntry>(OUTBOX);
      if (!disk.isCurrent()) {
        return [];
      }
      entries.sort((a, b) => a.position - b.position);
      dispatch(slice.actions.outboxRead(entries));
      return entries;
    });
  };

export const loadOutbox = () => editOutbox();

export const discardEntry = (id: string) =>
  editOutbox(disk => disk.remove([OUTBOX + id]));

/** Sends the queue in order, and stops at the first entry that gets no answer. */
export const sendOutbox =
  (): AppThunk<Promise<void>> => (dispatch, _getState, services) =>
    services.coalesce('sendOutbox', async () => {
      const { isCurrent } = userStorage(services);
      for (const entry of await dispatch(loadOutbox())) {
        const send = services.extensions
          .map(({ senders }) => senders?.[entry.kind])
          .find(Boolean);
        if (!send || entry.failure || !isCurrent()) {
          continue;
        }
        try {
          await dispatch(send(entry));
          await dispatch(discardEntry(entry.id));
        } catch (error) {
          if (!isFinalRefusal(error) || !isCurrent()) {
            throw error;
          }
          const failed = { ...entry, failure: error.code };
          await dispatch(
            editOutbox(disk => disk.write(OUTBOX + entry.id, failed)),
          );
        }
      }
    });

/** Resolves once the entry is on disk, and rejects if it can't be saved. A failed entry's id queues it again. */
export const enqueue =
  ({
    id,
    kind,
    payload,
  }: Pick<OutboxEntry, 'id' | 'kind' | 'payload'>): AppThunk<Promise<void>> =>
  async dispatch => {
    await dispatch(
      editOutbox(async disk => {
        const queued = await disk.readAll<OutboxEntry>(OUTBOX);
        const position = Math.max(0, ...queued.map(each => each.position)) + 1;
        await disk.write(OUTBOX + id, { id, kind, payload, position });
      }),
    );
    // The next sync tries again.
    dispatch(sendOutbox()).catch(() => {});
  };
