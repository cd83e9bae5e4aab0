import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

const slice = createSlice({
  name: 'storageStatus',
  initialState: { opened: false, readProblem: null, unsaved: false },
  reducers: {
    readProblemChanged(state, { payload }) { state.readProblem = payload; },
    writeFailed(state) { state.unsaved = true; },
    writeSucceeded(state) { state.unsaved = false; },
  },
  extraReducers: (builder) => builder.addCase(REHYDRATE, (state, { key }) => {
    if (key === 'bags') state.opened = true;
  }),
});

export const { readProblemChanged, writeFailed, writeSucceeded } = slice.actions;
export default slice.reducer;

export const selectStorageStatus = (state) => state.storageStatus;

export const retryRead = () => (dispatch, getState, { bagStorage }) => {
  dispatch(readProblemChanged(null));
  return bagStorage.readBags();
};
export const retryWrite = () => (dispatch, getState, { bagStorage }) => bagStorage.enqueueWrite();
export const resetBags = () => (dispatch, getState, { bagStorage }) => (
  bagStorage.backUpAndResetBags()
);
