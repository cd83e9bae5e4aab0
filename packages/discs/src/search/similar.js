import { FLIGHT_KEYS } from '../flight.js';
import { brandOrderOf, moldsByName } from './order.js';

const MAX_SIMILAR = 10;
const MAX_SPEED_DIFFERENCE = 1;

/** The closest of `molds`, which come in name order. Numbers that `target` lacks don't count. */
export function closestMolds(catalog, molds, target) {
  const keys = FLIGHT_KEYS.filter((key) => target[key] !== undefined);
  const byBrand = brandOrderOf(catalog);
  const candidates = keys.includes('speed')
    ? molds.filter((mold) => Math.abs(mold.speed - target.speed) <= MAX_SPEED_DIFFERENCE)
    : molds;
  const distances = candidates.map((mold) => (
    keys.reduce((sum, key) => sum + Math.abs(mold[key] - target[key]), 0)
  ));
  // A typed array sorts natively, which leaves few molds for the slower comparator.
  const farthest = new Float64Array(distances).sort()[MAX_SIMILAR - 1] ?? Infinity;

  return candidates
    .map((mold, index) => ({ mold, distance: distances[index] }))
    .filter(({ distance }) => distance <= farthest)
    .sort((a, b) => a.distance - b.distance || byBrand(a.mold, b.mold))
    .slice(0, MAX_SIMILAR)
    .map(({ mold }) => mold);
}

export const similarMolds = (catalog, flight, excludeId) => (
  closestMolds(catalog, moldsByName(catalog).filter((mold) => mold.id !== excludeId), flight)
);
