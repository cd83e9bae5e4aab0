import { foldText, sortByName } from '@bagwright/discs';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

export const selectSnapshot = (state) => state.catalog.snapshot;
export const selectRefresh = (state) => state.catalog.refresh;

const byId = (items) => new Map(items.map((item) => [item.id, item]));

/** For a snapshot or a search reply: id → the mold with its brand's name, always one object. */
export const moldsIn = weakMapMemoize((source) => {
  const [molds, brands] = [source?.molds ?? [], source?.brands ?? []].map(byId);
  const withBrand = weakMapMemoize((mold) => (
    { ...mold, brand: brands.get(mold.brandId).name, version: source.version }
  ));
  return (id) => (molds.has(id) ? withBrand(molds.get(id)) : undefined);
});

/** Finds a mold in the snapshot or in search replies, whichever is newer. */
export const selectMoldLookup = createSelector(
  [selectSnapshot, (state) => state.search.seen],
  (snapshot, seen) => (id) => {
    const stored = moldsIn(snapshot)(id);
    return !stored || seen[id]?.version > stored.version ? seen[id] : stored;
  },
);

export const selectMold = (state, id) => selectMoldLookup(state)(id);

export const selectActiveBrands = createSelector(
  [selectSnapshot],
  (snapshot) => sortByName((snapshot?.brands ?? []).filter((brand) => brand.active)),
);

export const selectBrandNames = createSelector(
  [selectSnapshot],
  (snapshot) => sortByName(snapshot?.brands ?? []).map((brand) => brand.name),
);

const namesOf = (plastics, brandId) => (
  sortByName(plastics.filter((plastic) => plastic.brandId === brandId)).map(({ name }) => name)
);

export const selectBrandPlastics = createSelector(
  [selectSnapshot, (state, brandId) => brandId],
  (snapshot, brandId) => namesOf(snapshot?.plastics ?? [], brandId),
);

/** The mold's plastics, or the brand's if it lists none. A custom disc has only a brand's name. */
export function selectPlasticSuggestions(state, moldId, brandName) {
  const plastics = selectMold(state, moldId)?.plastics;
  if (plastics?.length > 0) return plastics;
  const wanted = foldText(brandName ?? '');
  const brand = selectSnapshot(state)?.brands.find(({ name }) => foldText(name) === wanted);
  return selectBrandPlastics(state, brand?.id);
}

export const selectFamilyByBrand = createSelector(
  [selectSnapshot, selectActiveBrands, (state, family) => family],
  (snapshot, brands, family) => {
    const inFamily = (snapshot?.plastics ?? []).filter((plastic) => plastic.family === family);
    return brands
      .map((brand) => ({ ...brand, plastics: namesOf(inFamily, brand.id) }))
      .filter((brand) => brand.plastics.length > 0);
  },
);
