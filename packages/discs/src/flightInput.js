import {
  FLIGHT_KEYS, FLIGHT_RANGES, FLIGHT_STEP, formatNumber, formatRange, speedBandOf,
} from './flight.js';

export const STARTING_FLIGHT = { speed: 5, glide: 4, turn: 0, fade: 1 };

const EXAMPLES = { speed: '9 or 6.5', glide: '5 or 3.5', turn: '−1 or 0.5', fade: '2 or 1.5' };

// NFKC makes full-width digits and signs plain; keyboards and web pages offer many dashes.
const plainSigns = (text) => text.replace(/\s*½/g, '.5').normalize('NFKC')
  .replace(/\p{Cf}/gu, '')
  .replace(/[\p{Pd}−]/gu, '-')
  .trim();

/** A decimal as people type it ("6,5", "−3", "-.5", "9."), or null for anything else. */
export function parseDecimal(text) {
  const match = /^([+-]?)\s*(\d+[.,]?\d*|[.,]\d+)$/.exec(plainSigns(text));
  if (!match) return null;
  // Adding 0 turns −0 into 0.
  return Number(match[1] + match[2].replace(',', '.')) + 0;
}

const stepBelow = (value) => Math.floor(value / FLIGHT_STEP) * FLIGHT_STEP;
const stepAbove = (value) => Math.ceil(value / FLIGHT_STEP) * FLIGHT_STEP;

function isValid(key, value) {
  const { min, max } = FLIGHT_RANGES[key];
  return value >= min && value <= max && stepBelow(value) === value;
}

function refusalOf(key, value) {
  const { label, min, max } = FLIGHT_RANGES[key];
  if (value >= min && value <= max) {
    const [below, above] = [stepBelow(value), stepAbove(value)].map(formatNumber);
    return `Use steps of ${FLIGHT_STEP}, like ${below} or ${above}.`;
  }
  const range = `${label} must be from ${formatRange(key)}.`;
  return isValid(key, -value) ? `${range} Did you mean ${formatNumber(-value)}?` : range;
}

/** One flight number, typed or already a number: `{ value }` or `{ error }`. */
export function checkFlightNumber(key, input) {
  const text = String(input ?? '').trim();
  if (!text) return { error: `Enter a ${key}.` };
  const value = parseDecimal(text);
  if (value === null) return { error: `Enter a number, like ${EXAMPLES[key]}.` };
  return isValid(key, value) ? { value } : { error: refusalOf(key, value) };
}

const clamp = (key, value) => (
  Math.min(FLIGHT_RANGES[key].max, Math.max(FLIGHT_RANGES[key].min, value))
);

/** The type that suits a typed speed, valid or not. */
export const typeForSpeed = (text) => (
  speedBandOf({ speed: clamp('speed', parseDecimal(text) ?? STARTING_FLIGHT.speed) }).type
);

/** Where a − (direction −1) or + (1) button leads. An invalid value goes to the nearest valid. */
export function stepFlightNumber(key, text, direction) {
  const value = parseDecimal(text);
  if (value === null) return STARTING_FLIGHT[key];
  const next = direction > 0 ? stepBelow(value) + FLIGHT_STEP : stepAbove(value) - FLIGHT_STEP;
  return clamp(key, next);
}

function splitLabelled(text) {
  const found = FLIGHT_KEYS.map((key) => (
    new RegExp(`\\b${key[0]}(?:${key.slice(1)})?\\s*[:=]?\\s*([+-]?\\d*[.,]?\\d+)(?!\\w|[.,]\\d)`, 'i').exec(text)?.[1]
  ));
  return found.every(Boolean) ? found : [];
}

// Commas come last, so that "6,5/5/-1/1" keeps its decimal comma.
const SEPARATORS = [/[/|\\;·•]/, /,?\s+/, /,/];

/** The four texts of a pasted flight ("12/5/-1/3", "Speed 12, Glide 5, …"), or null. */
export function splitFlight(pasted) {
  const text = plainSigns(pasted).replace(/^[([|\s]+|[)\]|\s]+$/g, '');
  const parts = [...SEPARATORS.map((separator) => text.split(separator)), splitLabelled(text)]
    .find((list) => list.length === 4 && list.every((part) => parseDecimal(part) !== null));
  if (!parts) return null;
  return Object.fromEntries(
    FLIGHT_KEYS.map((key, index) => [key, formatNumber(parseDecimal(parts[index]))]),
  );
}
