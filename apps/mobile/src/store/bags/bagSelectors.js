import { flightOf, newEntryRefusal, sortDiscs } from '@bagwright/discs';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

const selectEntries = (state) => state.saved.inventory.entries;
export const selectBags = (state) => state.saved.inventory.bags;
export const selectBag = (state, id) => selectBags(state).find((bag) => bag.id === id);
export const selectEntryCount = (state) => selectEntries(state).length;
export const selectEntryRefusal = (state) => newEntryRefusal(selectEntryCount(state));

export const selectPreferredBag = (state, id) => (
  selectBag(state, id) ?? selectBag(state, state.saved.inventory.lastBagId) ?? selectBags(state)[0]
);

// Memoised by entry, so that a change to one entry draws one row again.
const discOf = weakMapMemoize((entry, customDisc) => {
  const { cachedName, cachedBrand, cachedType, cachedFlight, customDiscId, ...rest } = entry;
  const source = customDisc
    ?? { name: cachedName, brand: cachedBrand, type: cachedType, ...cachedFlight };
  const { name, brand, type } = source;
  return { ...rest, name, brand, type, ...flightOf(source), isCustom: Boolean(customDiscId) };
});

/** Every entry (catalog, discontinued or custom) in the one shape that rows, sorts and gaps use. */
export const selectDiscs = createSelector(
  [selectEntries, (state) => state.saved.inventory.customDiscs],
  (entries, customDiscs) => entries.map((entry) => (
    discOf(entry, customDiscs.find((disc) => disc.id === entry.customDiscId))
  )),
);

export const selectDisc = (state, id) => selectDiscs(state).find((disc) => disc.id === id);

export const selectBagDiscs = createSelector([selectDiscs, selectBag], (discs, bag) => (
  bag ? sortDiscs(discs.filter((disc) => disc.bagId === bag.id), bag.sort) : []
));
