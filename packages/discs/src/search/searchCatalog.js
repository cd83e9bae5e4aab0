import { FLIGHT_KEYS, FLIGHT_RANGES } from '../flight.js';
import { matchText } from './match.js';
import { closestPlaces } from './similar.js';
import { inNameOrder, tableOf } from './table.js';
import { textIndexOf } from './textIndex.js';

export const SEARCH_MODES = ['name', 'brand', 'similar'];
export const PAGE_SIZE = 50;

const BOUNDS = FLIGHT_KEYS.map((key) => ({ key, minName: `${key}Min`, maxName: `${key}Max` }));

const rangesOf = (criteria) => BOUNDS
  .filter(({ minName, maxName }) => Number.isFinite(criteria[minName] ?? criteria[maxName]))
  .map(({ key, minName, maxName }) => ({ key, min: criteria[minName], max: criteria[maxName] }));

const midpointsOf = (ranges) => Object.fromEntries(ranges.map(({ key, min, max }) => (
  [key, ((min ?? FLIGHT_RANGES[key].min) + (max ?? FLIGHT_RANGES[key].max)) / 2]
)));

/** The places that the text and the chosen brands leave, in the order of the mode. */
function candidatesOf(catalog, { q, brandIds, mode }) {
  const { molds, places, placesByBrand } = tableOf(catalog);
  const chosen = new Set(brandIds);
  if (q?.trim()) {
    const matches = matchText(catalog, q)
      .filter((place) => chosen.size === 0 || chosen.has(molds[place].brandId));
    return (mode ?? 'name') === 'name' ? matches : inNameOrder(matches);
  }
  if (chosen.size === 0) return places;
  return inNameOrder([...chosen].flatMap((brandId) => placesByBrand.get(brandId) ?? []));
}

function findPlaces(catalog, criteria) {
  const table = tableOf(catalog);
  let places = candidatesOf(catalog, criteria);
  for (const key of ['type', 'stability']) {
    const [column, wanted] = [table.columns[key], criteria[key]];
    if (wanted) places = places.filter((place) => column[place] === wanted);
  }

  const ranges = rangesOf(criteria);
  if (criteria.mode === 'similar') return closestPlaces(table, places, midpointsOf(ranges));
  for (const { key, min, max } of ranges) {
    const [column, low, high] = [table.columns[key], min ?? -Infinity, max ?? Infinity];
    places = places.filter((place) => column[place] >= low && column[place] <= high);
  }
  return places;
}

/** One page of the molds that meet `criteria`, which are the parameters of `GET /search`. */
export function searchCatalog(catalog, criteria = {}) {
  const table = tableOf(catalog);
  const found = findPlaces(catalog, criteria);
  const offset = criteria.offset ?? 0;
  const molds = found.slice(offset, offset + (criteria.limit ?? PAGE_SIZE))
    .map((place) => table.molds[place]);
  const brands = new Set(molds.map(({ brandId }) => table.brandsById.get(brandId)));
  return { total: found.length, molds, brands: [...brands].filter(Boolean) };
}

/** Builds the text index now, so that the first typed query doesn't wait for it. */
export function prepareSearch(catalog) {
  textIndexOf(catalog);
}
