import { FLIGHT_KEYS } from '../flight.js';
import { tableOf } from './table.js';

const MAX_SIMILAR = 10;
const MAX_SPEED_DIFFERENCE = 1;

/** The closest of `places`, which come in name order. Numbers that `target` lacks don't count. */
export function closestPlaces({ columns }, places, target) {
  const keys = FLIGHT_KEYS.filter((key) => target[key] !== undefined);
  const { speed, brandRank } = columns;
  const candidates = keys.includes('speed')
    ? places.filter((place) => Math.abs(speed[place] - target.speed) <= MAX_SPEED_DIFFERENCE)
    : places;

  const distances = new Float32Array(candidates.length);
  for (const key of keys) {
    const [column, aim] = [columns[key], target[key]];
    candidates.forEach((place, at) => {
      distances[at] += Math.abs(column[place] - aim);
    });
  }

  const byCloseness = (a, b) => (
    distances[a] - distances[b] || brandRank[candidates[a]] - brandRank[candidates[b]]
  );
  // Only the best so far are kept in order, which spares sorting every candidate.
  const closest = [];
  candidates.forEach((_, at) => {
    if (closest.length === MAX_SIMILAR && byCloseness(at, closest[MAX_SIMILAR - 1]) >= 0) return;
    closest.push(at);
    closest.sort(byCloseness).splice(MAX_SIMILAR);
  });
  return closest.map((at) => candidates[at]);
}

export function similarMolds(catalog, flight, excludeId) {
  const table = tableOf(catalog);
  const others = table.places.filter((place) => table.molds[place].id !== excludeId);
  return closestPlaces(table, others, flight).map((place) => table.molds[place]);
}
