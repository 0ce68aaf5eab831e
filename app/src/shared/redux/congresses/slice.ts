import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { MyCongress } from '@congress/core/contract/congresses';
import type { AppThunk, RootState } from '../types';

const slice = createSlice({
  name: 'congresses',
  initialState: { list: [] as MyCongress[], openId: null as string | null },
  reducers: {
    congressesReceived(state, { payload }: PayloadAction<MyCongress[]>) {
      if (JSON.stringify(state.list) !== JSON.stringify(payload)) {
        state.list = payload;
      }
    },
    congressOpened(state, { payload }: PayloadAction<string>) {
      state.openId = payload;
    },
  },
});

export const congressesReducer = slice.reducer;
export const { congressOpened } = slice.actions;

export const selectCongresses = (state: RootState): MyCongress[] =>
  state.congresses.list;
export const selectOpenId = (state: RootState): string | null =>
  state.congresses.openId;
export const selectCongressById = (state: RootState, id: string | null) =>
  selectCongresses(state).find(congress => congress.id === id) ?? null;
export const selectCongress = (state: RootState) =>
  selectCongressById(state, selectOpenId(state));

/** Without a ticket, or with a revoked one, a congress is closed. What is stored of it stays. */
export function selectIsAdmitted(state: RootState, id: string | null) {
  const congress = selectCongressById(state, id);
  return congress !== null && congress.ticket.status !== 'revoked';
}

export const refreshCongresses =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api }) => {
    const { congresses } = await api.call('listCongresses');
    dispatch(slice.actions.congressesReceived(congresses));
  };
