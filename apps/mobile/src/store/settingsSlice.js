import { createSlice } from '@reduxjs/toolkit';

import { APP_VERSION } from '../config/environment';
import { selectStorageStatus } from './persistence/storageStatusSlice';

export const DEFAULT_SETTINGS = { usageStatsEnabled: true, catalogCheckedAt: null };

const slice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    usageStatsToggled(state, { payload }) { state.usageStatsEnabled = payload; },
    catalogChecked(state, { payload }) { state.catalogCheckedAt = payload; },
  },
});

export const { usageStatsToggled, catalogChecked } = slice.actions;
export default slice.reducer;

export const selectSettings = (state) => state.saved.settings;

export const reportUsage = (event) => (dispatch, getState, { catalog }) => {
  const state = getState();
  // Until the stored setting is read, the default could override a player who opted out.
  if (!selectStorageStatus(state).opened || !selectSettings(state).usageStatsEnabled) return;
  const at = new Date().toISOString();
  catalog.sendEvent({ event, appVersion: APP_VERSION, at }).catch(() => {});
};
