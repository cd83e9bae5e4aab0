import { FLIGHT_RANGES } from '@bagwright/discs';
import { createSlice } from '@reduxjs/toolkit';

import { moldsIn } from '../catalog/catalogSelectors';

// `ranges` holds [min, max] for the sliders that were moved, and nothing for the others.
const NO_FILTERS = { brandIds: [], ranges: {}, type: null, stability: null, similar: false };

export function isFullRange(flightKey, [low, high]) {
  const { min, max } = FLIGHT_RANGES[flightKey];
  return low === min && high === max;
}

const slice = createSlice({
  name: 'search',
  initialState: {
    text: '',
    filters: NO_FILTERS,
    results: null,
    request: 0,
    status: 'loading',
    offline: false,
    serverVersion: 0,
    seen: {},
  },
  reducers: {
    textChanged(state, { payload }) { state.text = payload; },
    filtersChanged(state, { payload }) { Object.assign(state.filters, payload); },
    filtersCleared(state) { state.filters = NO_FILTERS; },
    brandToggled({ filters }, { payload: id }) {
      const others = filters.brandIds.filter((brandId) => brandId !== id);
      filters.brandIds = filters.brandIds.includes(id) ? others : [...others, id];
    },
    rangeChanged({ filters }, { payload: { key, range } }) {
      if (!range || isFullRange(key, range)) delete filters.ranges[key];
      else filters.ranges[key] = range;
      if (Object.keys(filters.ranges).length === 0) filters.similar = false;
    },
    gapChosen(state, { payload: { band, stability } }) {
      state.text = '';
      state.filters = { ...NO_FILTERS, ranges: { speed: [band.min, band.max] }, stability };
      // Neither the rows on screen nor a reply on its way would fill this gap.
      state.results = null;
      state.request += 1;
    },
    searchStarted(state) {
      state.request += 1;
      state.status = 'loading';
    },
    serverAnswered(state, { payload: { results, reply } }) {
      const found = Object.fromEntries(reply.molds.map(({ id }) => [id, moldsIn(reply)(id)]));
      Object.assign(state.seen, found);
      Object.assign(state, { results, status: 'done', offline: false, serverVersion: reply.version });
    },
    snapshotAnswered(state, { payload: { results, offline } }) {
      Object.assign(state, { results, status: 'done', offline });
    },
    nothingAnswered(state, { payload: { results } }) {
      Object.assign(state, { results, status: 'unavailable' });
    },
  },
});

export const {
  textChanged,
  filtersChanged,
  filtersCleared,
  brandToggled,
  rangeChanged,
  gapChosen,
  searchStarted,
  serverAnswered,
  snapshotAnswered,
  nothingAnswered,
} = slice.actions;
export default slice.reducer;
