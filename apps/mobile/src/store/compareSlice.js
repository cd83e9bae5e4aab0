import { createSelector, createSlice } from '@reduxjs/toolkit';

import { selectMoldLookup } from './catalog/catalogSelectors';
import { noticeShown } from './noticeSlice';

export const MAX_COMPARED = 4;

const slice = createSlice({
  name: 'compare',
  initialState: { discIds: [] },
  reducers: {
    trayChanged(state, { payload }) { state.discIds = payload; },
  },
});

export const { trayChanged } = slice.actions;
export default slice.reducer;

// A refresh can remove a mold while it is in the tray.
export const selectComparedMolds = createSelector(
  [(state) => state.compare.discIds, selectMoldLookup],
  (ids, findMold) => ids.map(findMold).filter(Boolean),
);

export const toggleCompared = (moldId) => (dispatch, getState) => {
  const ids = selectComparedMolds(getState()).map((mold) => mold.id);
  if (ids.includes(moldId)) dispatch(trayChanged(ids.filter((id) => id !== moldId)));
  else if (ids.length < MAX_COMPARED) dispatch(trayChanged([...ids, moldId]));
  else dispatch(noticeShown(`Compare holds ${MAX_COMPARED} discs. Remove one to add another.`));
};
