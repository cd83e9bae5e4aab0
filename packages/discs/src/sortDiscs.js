import { stabilityOf } from './flight.js';
import { foldText } from './search/index.js';

const SORT_VALUES = {
  manual: (disc) => disc.sortIndex,
  speed: (disc) => disc.speed,
  name: (disc) => foldText(disc.name),
  brand: (disc) => foldText(disc.brand ?? ''),
  stability: stabilityOf,
  added: (disc) => disc.addedAt,
};

export const SORT_KEYS = Object.keys(SORT_VALUES);

const compare = (a, b) => Number(a > b) - Number(a < b);

/** A bag's discs in the chosen order. Ties keep the manual order in both directions. */
export function sortDiscs(discs, { key, descending }) {
  const direction = descending && key !== 'manual' ? -1 : 1;
  return discs
    .map((disc) => ({ disc, value: SORT_VALUES[key](disc) }))
    .sort((a, b) => direction * compare(a.value, b.value) || a.disc.sortIndex - b.disc.sortIndex)
    .map(({ disc }) => disc);
}
