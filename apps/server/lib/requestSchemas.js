import {
  DISC_TYPES, FLIGHT_KEYS, MAX_QUERY_LENGTH, PAGE_SIZE, SEARCH_MODES, STABILITY_CLASSES,
  parseDecimal,
} from '@bagwright/discs';
import { z } from 'zod';

import { CATALOG_RANGES } from './catalogRanges.js';

const MAX_PAGE_SIZE = 200;
const MAX_OFFSET = 1_000_000;
const USAGE_EVENTS = ['search', 'add_to_bag', 'buy_tap', 'gap_view'];

const oneOf = (values) => z.enum(values, `must be one of ${values.join(', ')}`);

// Express turns a repeated parameter into an array.
const parameter = z.string('must be given only once');

const decimalParameter = ({ min, max }) => parameter.transform(parseDecimal)
  .pipe(z.number(`must be a number from ${min} to ${max}`).min(min).max(max));

const wholeParameter = (min, max) => parameter
  .transform((text) => (/^\d+$/.test(text) ? Number(text) : null))
  .pipe(z.number(`must be a whole number from ${min} to ${max}`).min(min).max(max));

function refuseCrossedRanges({ value, issues }) {
  const key = FLIGHT_KEYS.find((each) => value[`${each}Min`] > value[`${each}Max`]);
  if (key) issues.push({ code: 'custom', path: [`${key}Min`], message: `must not be above ${key}Max` });
}

export const searchQuerySchema = z.strictObject({
  q: parameter
    .max(MAX_QUERY_LENGTH, `must be at most ${MAX_QUERY_LENGTH} characters`)
    .regex(/^[^\0\uFFFD]*$/, 'must be percent-encoded UTF-8 text')
    .optional(),
  brandIds: parameter
    .transform((text) => text.split(',').map((id) => id.trim()).filter(Boolean))
    .pipe(z.array(z.string().regex(/^[\w-]{1,32}$/, 'must be brand ids joined by commas')))
    .optional(),
  ...Object.fromEntries(FLIGHT_KEYS.flatMap((key) => ['Min', 'Max'].map((end) => (
    [key + end, decimalParameter(CATALOG_RANGES[key]).optional()]
  )))),
  type: parameter.pipe(oneOf(DISC_TYPES)).optional(),
  stability: parameter.pipe(oneOf(STABILITY_CLASSES)).optional(),
  mode: parameter.pipe(oneOf(SEARCH_MODES)).optional(),
  limit: wholeParameter(1, MAX_PAGE_SIZE).default(PAGE_SIZE),
  offset: wholeParameter(0, MAX_OFFSET).default(0),
}).check(refuseCrossedRanges);

// Every field has a narrow form, so that no free text can reach the log through one.
export const usageEventSchema = z.strictObject({
  event: oneOf(USAGE_EVENTS),
  appVersion: z.string('must be a version, like 1.0.0').regex(/^\d{1,4}(\.\d{1,4}){1,2}(-[a-z]{1,10}(\.\d{1,4})?)?$/),
  at: z.iso.datetime({ offset: true, error: 'must be a time, like 2027-01-31T18:30:00Z' }).max(35),
}, 'must be a JSON object with event, appVersion and at');
