import { wordsOf } from './text.js';

// Padding puts "#2 Driver" before "10 Meter".
const sortKeyOf = (name) => wordsOf(name).join(' ').replace(/\d+/g, (digits) => digits.padStart(6, '0'));

function compare(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

const sortWithTies = (items, breakTie) => items
  .map((item) => ({ item, key: sortKeyOf(item.name) }))
  .sort((a, b) => compare(a.key, b.key) || breakTie(a.item, b.item))
  .map(({ item }) => item);

const byId = (a, b) => compare(a.id, b.id);

export const sortByName = (items) => sortWithTies(items, byId);

/** Runs `derive` once for each catalog, and lets its result go when the catalog does. */
export function oncePerCatalog(derive) {
  const results = new WeakMap();
  return (catalog) => {
    if (!results.has(catalog.molds)) results.set(catalog.molds, derive(catalog));
    return results.get(catalog.molds);
  };
}

/** A comparator of molds by their brands' names. */
export const brandOrderOf = oncePerCatalog(({ brands }) => {
  const places = new Map(sortByName(brands).map((brand, place) => [brand.id, place]));
  const placeOf = (mold) => places.get(mold.brandId) ?? places.size;
  return (a, b) => placeOf(a) - placeOf(b);
});

/** By name, brand name and id, so the order in which rows arrived never shows. */
export const moldsByName = oncePerCatalog((catalog) => {
  const byBrand = brandOrderOf(catalog);
  return sortWithTies(catalog.molds, (a, b) => byBrand(a, b) || byId(a, b));
});
