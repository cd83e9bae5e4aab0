import { FLIGHT_KEYS, FLIGHT_RANGES, stabilityClassOf } from '../flight.js';
import { matchMolds } from './match.js';
import { moldsByName, oncePerCatalog } from './order.js';
import { closestMolds } from './similar.js';
import { textIndexOf } from './textIndex.js';

export const SEARCH_MODES = ['name', 'brand', 'similar'];
export const PAGE_SIZE = 50;

const BOUNDS = FLIGHT_KEYS.map((key) => ({ key, minName: `${key}Min`, maxName: `${key}Max` }));

const brandsById = oncePerCatalog(({ brands }) => (
  new Map(brands.map((brand) => [brand.id, brand]))
));

const rangesOf = (criteria) => BOUNDS
  .filter(({ minName, maxName }) => Number.isFinite(criteria[minName] ?? criteria[maxName]))
  .map(({ key, minName, maxName }) => ({ key, min: criteria[minName], max: criteria[maxName] }));

const midpointsOf = (ranges) => Object.fromEntries(ranges.map(({ key, min, max }) => (
  [key, ((min ?? FLIGHT_RANGES[key].min) + (max ?? FLIGHT_RANGES[key].max)) / 2]
)));

const withinRange = (molds, { key, min, max }) => (
  molds.filter((mold) => mold[key] >= (min ?? -Infinity) && mold[key] <= (max ?? Infinity))
);

function matchingText(catalog, { q, mode }) {
  if (!q?.trim()) return moldsByName(catalog);
  const matches = matchMolds(catalog, q);
  if (!mode || mode === 'name') return matches;
  const matched = new Set(matches);
  return moldsByName(catalog).filter((mold) => matched.has(mold));
}

function findMolds(catalog, criteria) {
  const { brandIds, type, stability, mode } = criteria;
  let molds = matchingText(catalog, criteria);
  if (brandIds?.length > 0) {
    const chosen = new Set(brandIds);
    molds = molds.filter((mold) => chosen.has(mold.brandId));
  }
  if (type) molds = molds.filter((mold) => mold.type === type);
  if (stability) molds = molds.filter((mold) => stabilityClassOf(mold) === stability);

  const ranges = rangesOf(criteria);
  return mode === 'similar'
    ? closestMolds(catalog, molds, midpointsOf(ranges))
    : ranges.reduce(withinRange, molds);
}

/** One page of the molds that meet `criteria`, which are the parameters of `GET /search`. */
export function searchCatalog(catalog, criteria = {}) {
  const found = findMolds(catalog, criteria);
  const offset = criteria.offset ?? 0;
  const molds = found.slice(offset, offset + (criteria.limit ?? PAGE_SIZE));
  const known = brandsById(catalog);
  const brands = [...new Set(molds.map((mold) => known.get(mold.brandId)))].filter(Boolean);
  return { total: found.length, molds, brands };
}

/** Builds the text index now, so that the first typed query doesn't wait for it. */
export function prepareSearch(catalog) {
  textIndexOf(catalog);
}
