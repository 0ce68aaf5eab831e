import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { Refused, Unreachable } from '../../../network/errors';
import { NoSpace } from '../../services/files/types';
import { selectServerUrl } from '../account/slices';
import { selectIsAdmitted } from '../congresses/slice';
import { storageFailed } from '../sync/slice';
import type { AppThunk, RootState } from '../types';

/** A file on the server. Its content never changes under one id. */
export interface FileSource {
  id: string;
  path: string;
}

export const congressFile = (congressId: string, id: string): FileSource => ({
  id,
  path: `/congresses/${congressId}/files/${id}`,
});

type Sizes = Record<string, number>;

export const storedFiles = createSlice({
  name: 'files',
  initialState: {} as Sizes,
  reducers: {
    filesListed: (_state, { payload }: PayloadAction<Sizes>) => payload,
    fileFound(state, { payload }: PayloadAction<{ id: string; size: number }>) {
      state[payload.id] = payload.size;
    },
  },
});

export const selectStoredFiles = (state: RootState): Sizes => state.files;

const selectFloorImages = (state: RootState) =>
  Object.entries(state.programme)
    .filter(([congressId]) => selectIsAdmitted(state, congressId))
    .flatMap(([congressId, { programme }]) =>
      programme.venue.levels.map(level =>
        congressFile(congressId, level.fileId),
      ),
    );

/** Floor images belong to the offline programme, so they can't be freed. */
function selectFreeable(state: RootState) {
  const kept = new Set(selectFloorImages(state).map(image => image.id));
  return Object.entries(state.files).filter(([id]) => !kept.has(id));
}

export const selectFreeableBytes = (state: RootState) =>
  selectFreeable(state).reduce((sum, [, size]) => sum + size, 0);

export const listFiles =
  (): AppThunk<Promise<void>> =>
  (dispatch, _getState, { files, coalesce }) =>
    coalesce('listFiles', async () => {
      dispatch(storedFiles.actions.filesListed(await files.list()));
    });

const download =
  ({ id, path }: FileSource): AppThunk<Promise<void>> =>
  async (_dispatch, getState, { files, session }) => {
    const userId = session.userId();
    const attempt = (token: string) =>
      files
        .download(id, {
          url: selectServerUrl(getState()) + path,
          headers: { Authorization: `Bearer ${token}` },
        })
        .catch((error: unknown) => {
          throw error instanceof NoSpace ? error : new Unreachable();
        });
    const token = await session.accessToken();
    let status = await attempt(token);
    if (status === 401) {
      status = await attempt(await session.accessToken(token));
    }
    if (status >= 500) {
      throw new Unreachable();
    }
    if (status !== 200) {
      throw new Refused(status === 404 ? 'not_found' : 'forbidden', status);
    }
    if (session.userId() !== userId) {
      await files.remove(id);
      throw new Unreachable('The user changed.');
    }
  };

/** Downloads a file unless it is stored. Rejects with `Unreachable`, `Refused` or `NoSpace`. */
export const storeFile =
  (source: FileSource): AppThunk<Promise<void>> =>
  (dispatch, _getState, { files, coalesce }) =>
    coalesce(`file/${source.id}`, async () => {
      const { id } = source;
      // The device is asked, not our list: another tab may have freed the file.
      if ((await files.size(id)) === null) {
        await dispatch(download(source));
      }
      const size = await files.size(id);
      if (size !== null) {
        dispatch(storedFiles.actions.fileFound({ id, size }));
      }
    });

export const fileUri =
  (source: FileSource): AppThunk<Promise<string>> =>
  async (dispatch, _getState, { files }) => {
    await dispatch(storeFile(source));
    return files.uri(source.id);
  };

/** What fails is tried again after the next sync. */
export const storeFloorImages =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    for (const image of selectFloorImages(getState())) {
      await dispatch(storeFile(image)).catch(
        error => error instanceof NoSpace && dispatch(storageFailed()),
      );
    }
  };

/** Removes every file but the floor images, of which there are none once the user is cleared. */
export const freeSpace =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { files }) => {
    await dispatch(listFiles());
    await Promise.all(
      selectFreeable(getState()).map(([id]) => files.remove(id)),
    ).finally(() => dispatch(listFiles()));
  };
