import { DISC_TYPES, FLIGHT_KEYS, stabilityClassOf } from '../flight.js';
import { addToGroup, oncePerCatalog } from './collections.js';
import { sortByName } from './order.js';

/**
 * The molds by name, brand name and id, so the order in which they arrived never shows. A search
 * handles a mold by its place in this order, and scans `columns`, which is quicker than objects.
 */
export const tableOf = oncePerCatalog((catalog) => {
  const brandRanks = new Map(sortByName(catalog.brands).map(({ id }, rank) => [id, rank]));
  const brandRankOf = (mold) => brandRanks.get(mold.brandId) ?? brandRanks.size;
  const molds = sortByName(catalog.molds, brandRankOf);

  const placesByBrand = new Map();
  molds.forEach((mold, place) => addToGroup(placesByBrand, mold.brandId, place));

  return {
    molds,
    places: molds.map((_, place) => place),
    placesByBrand,
    brandsById: new Map(catalog.brands.map((brand) => [brand.id, brand])),
    columns: {
      ...Object.fromEntries(FLIGHT_KEYS.map((key) => [key, molds.map((mold) => mold[key])])),
      // The four shared strings compare faster than each mold's own copy.
      type: molds.map(({ type }) => DISC_TYPES[DISC_TYPES.indexOf(type)]),
      stability: molds.map(stabilityClassOf),
      brandRank: molds.map(brandRankOf),
    },
  };
});

export const inNameOrder = (places) => Array.from(new Uint32Array(places).sort());
