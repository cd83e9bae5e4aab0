import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'catalog',
  initialState: { snapshot: null, refresh: 'idle' },
  reducers: {
    refreshChanged(state, { payload }) { state.refresh = payload; },
    snapshotDownloaded(state, { payload }) { state.snapshot = payload.snapshot; },
  },
});

export const { refreshChanged, snapshotDownloaded } = slice.actions;
export default slice.reducer;
