import { FLIGHT_RANGES } from '@bagwright/discs';
import { createSelector } from '@reduxjs/toolkit';

import { selectSnapshot } from '../catalog/catalogSelectors';

export const selectSearchText = (state) => state.search.text;
export const selectFilters = (state) => state.search.filters;
export const selectResults = (state) => state.search.results;
export const selectSearchStatus = (state) => state.search.status;
export const selectOffline = (state) => state.search.offline;

export const selectChosenBrands = createSelector(
  [selectSnapshot, (state) => selectFilters(state).brandIds],
  // A brand that a refresh removed still filters, so it keeps a chip.
  (snapshot, ids) => ids.map((id) => (
    snapshot.brands.find((brand) => brand.id === id) ?? { id, name: 'Removed brand' }
  )),
);

// A slider at its end stop sets no bound, so that a catalog glide of 0 is still found.
const boundsOf = ([key, [min, max]]) => ({
  ...(min > FLIGHT_RANGES[key].min && { [`${key}Min`]: min }),
  ...(max < FLIGHT_RANGES[key].max && { [`${key}Max`]: max }),
});

function modeOf(q, { similar, brandIds }) {
  if (similar) return 'similar';
  return !q && brandIds.length > 0 ? 'brand' : 'name';
}

/** The parameters of a search, for the server and the snapshot alike. Unset filters are absent. */
export const selectCriteria = createSelector([selectSearchText, selectFilters], (text, filters) => {
  const { brandIds, ranges, type, stability } = filters;
  const q = text.trim();
  return Object.assign(
    { q, mode: modeOf(q, filters) },
    brandIds.length > 0 && { brandIds },
    type && { type },
    stability && { stability },
    ...Object.entries(ranges).map(boundsOf),
  );
});

export const hasFilters = (criteria) => (
  Object.keys(criteria).some((name) => name !== 'q' && name !== 'mode')
);
