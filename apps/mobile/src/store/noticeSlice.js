import { createSlice } from '@reduxjs/toolkit';

import { writeFailed } from './persistence/storageStatusSlice';

const dismiss = (state) => { state.message = null; };

const slice = createSlice({
  name: 'notice',
  initialState: { message: null, serial: 0 },
  reducers: {
    noticeShown: (state, { payload }) => ({ message: payload, serial: state.serial + 1 }),
    noticeDismissed: dismiss,
  },
  // "Added to Tournament" must not stand beside "not saved".
  extraReducers: (builder) => builder.addCase(writeFailed, dismiss),
});

export const { noticeShown, noticeDismissed } = slice.actions;
export default slice.reducer;

export const selectNotice = (state) => state.notice;
