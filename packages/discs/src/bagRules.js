import { DISC_TYPES, FLIGHT_KEYS } from './flight.js';
import { checkFlightNumber, parseDecimal } from './flightInput.js';

export const MAX_BAGS = 5;
export const MAX_ENTRIES = 100;
export const WEIGHT_RANGE = { min: 100, max: 200 };

export const newBagRefusal = (bagCount) => (
  bagCount >= MAX_BAGS ? `You have ${MAX_BAGS} bags. Delete one to make another.` : null
);

export const newEntryRefusal = (entryCount) => (
  entryCount >= MAX_ENTRIES
    ? `Bag limit reached (${MAX_ENTRIES} discs). Remove a disc to add another.`
    : null
);

function checkText(input, maxLength) {
  const text = (input ?? '').normalize('NFC').trim();
  const { length } = [...text];
  if (length > maxLength) return { error: `Use ${maxLength} characters or fewer (now ${length}).` };
  return { value: /[^\s\p{Cf}]/u.test(text) ? text : null };
}

const checkLine = (input, maxLength) => checkText(input?.replace(/\s+/g, ' '), maxLength);

function checkName(input, maxLength) {
  const checked = checkLine(input, maxLength);
  return checked.value === null ? { error: 'Enter a name.' } : checked;
}

function checkWeight(input) {
  const { min, max } = WEIGHT_RANGE;
  const text = String(input ?? '').trim();
  if (!text) return { value: null };
  const value = parseDecimal(text.replace(/(g|gr|gm|grams?)\.?$/i, ''));
  return Number.isInteger(value) && value >= min && value <= max
    ? { value }
    : { error: `Weight must be a whole number from ${min} to ${max} g.` };
}

/** Joins checks by field into `{ value }` when all pass, and `{ errors }` by field otherwise. */
function checkFields(checks) {
  const fields = Object.entries(checks);
  const failed = fields.filter(([, check]) => check.error);
  return failed.length > 0
    ? { errors: Object.fromEntries(failed.map(([field, check]) => [field, check.error])) }
    : { value: Object.fromEntries(fields.map(([field, check]) => [field, check.value])) };
}

/** `{ value }` or `{ error }`. Leave a bag being renamed out of `otherBags`. */
export function checkBagName(input, otherBags) {
  const checked = checkName(input, 30);
  const twin = otherBags.find((bag) => bag.name.toLowerCase() === checked.value?.toLowerCase());
  return twin ? { error: `You already have a bag named “${twin.name}”.` } : checked;
}

export const checkEntryDetails = (input) => checkFields({
  color: checkLine(input.color, 20),
  weightGrams: checkWeight(input.weightGrams),
  plastic: checkLine(input.plastic, 30),
  notes: checkText(input.notes, 500),
});

export const checkCustomDisc = (input) => checkFields({
  name: checkName(input.name, 40),
  brand: checkLine(input.brand, 40),
  type: DISC_TYPES.includes(input.type) ? { value: input.type } : { error: 'Choose a type.' },
  ...Object.fromEntries(FLIGHT_KEYS.map((key) => [key, checkFlightNumber(key, input[key])])),
});
