import { FLIGHT_KEYS, formatNumber } from './flight.js';

const capitalize = (word) => word[0].toUpperCase() + word.slice(1);

/** "premium_durable" → "Premium durable" */
export const labelOf = (value) => capitalize(value.replaceAll('_', ' '));

const withCommas = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

export const countOf = (count, noun) => `${withCommas(count)} ${noun}${count === 1 ? '' : 's'}`;

export const fullNameOf = ({ brand, name }) => (brand ? `${brand} ${name}` : name);

export const describeFlight = (flight) => (
  FLIGHT_KEYS.map((key) => `${key} ${formatNumber(flight[key])}`).join(', ')
);
