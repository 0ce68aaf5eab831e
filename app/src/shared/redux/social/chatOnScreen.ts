import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The person whose conversation the user is looking at, and whose messages need no notification. */
const slice = createSlice({
  name: 'chatOnScreen',
  initialState: null as string | null,
  reducers: {
    chatShown: (_state, { payload }: PayloadAction<string>) => payload,
    /** The next conversation may be shown before this one is left. */
    chatLeft: (state, { payload }: PayloadAction<string>) =>
      state === payload ? null : state,
  },
});
export const chatOnScreenReducer = slice.reducer;
export const { chatShown, chatLeft } = slice.actions;
