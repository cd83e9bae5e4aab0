import {
  DISC_TYPES, FLIGHT_KEYS, FLIGHT_STEP, PLASTIC_FAMILIES, parseDecimal,
} from '@bagwright/discs';
import { z } from 'zod';

import { CATALOG_RANGES } from './catalogRanges.js';
import { labelKey } from './csvTable.js';
import { possibleDates } from './dates.js';

// A bare "Driver" or "Approach" could be either of two types, so neither is here.
const TYPE_SYNONYMS = {
  putter: ['putt', 'putt & approach', 'putt and approach'],
  midrange: ['mid', 'midrange driver'],
  fairway: ['fairway driver', 'control driver'],
  distance: ['distance driver', 'max distance', 'max distance driver'],
};

const SPREADSHEET_ERROR = /^#(N\/A|[A-Z/0]+[!?])$/;
const WORDS_FOR_NOTHING = /^(#?n\/?a|none|null|unknown|tbd|[\p{Pd}?]+)$/iu;

const filled = z.string().min(1, { error: 'is empty', abort: true });
const maybeEmpty = z.string().overwrite((text) => text.replace(WORDS_FOR_NOTHING, ''));

// Spreadsheets curl apostrophes and lengthen hyphens as they are typed.
const name = (maxLength) => filled
  .overwrite((text) => text.replace(/[‘’]/g, "'").replace(/\p{Pd}/gu, '-'))
  .max(maxLength, `is longer than ${maxLength} characters`)
  .regex(/^[^\p{Cc}\uFFFD]*$/u, 'holds a damaged character; type it again')
  .refine((text) => !SPREADSHEET_ERROR.test(text), "is a spreadsheet's error, not a name");

function choice(values, synonyms = {}) {
  const byLabel = new Map(values.flatMap((value) => (
    [value, ...synonyms[value] ?? []].map((label) => [labelKey(label), value])
  )));
  return filled
    .transform((text) => byLabel.get(labelKey(text).replace(/s$/, '')))
    .pipe(z.string(`is not one of ${values.join(', ')}`));
}

const flightNumber = ({ min, max }) => filled.transform(parseDecimal).pipe(
  z.number('is not a number')
    .refine((value) => value >= min && value <= max, { error: `is not from ${min} to ${max}`, abort: true })
    .multipleOf(FLIGHT_STEP, `is not in steps of ${FLIGHT_STEP}`),
);

// "400" is a real plastic, but a lone digit is the tail of a flight number such as 1,5.
const plasticList = maybeEmpty
  .refine((text) => !/^\d$/.test(text), 'looks like part of a number; put quotes around a decimal comma')
  .refine((text) => !/[,;]/.test(text), 'must be joined by "|"')
  .transform((text) => text.split('|').map((plastic) => plastic.trim()).filter(Boolean))
  .pipe(z.array(name(30)));

const optionalDate = maybeEmpty.transform((text, context) => {
  if (!text) return null;
  const dates = possibleDates(text);
  if (dates.length === 0) context.addIssue('is not a full date; write it like 2024-03-25');
  if (dates.length > 1) context.addIssue(`is ambiguous; write ${dates.join(' or ')}`);
  return dates[0];
});

const format = (required, optional = {}) => ({
  required: Object.keys(required),
  optional: Object.keys(optional),
  schema: z.object({ ...required, ...optional }),
});

/** The columns of each file that the import reads, by the table that it fills. */
export const CATALOG_FORMAT = {
  molds: format({
    brand: name(40),
    name: name(40),
    type: choice(DISC_TYPES, TYPE_SYNONYMS),
    ...Object.fromEntries(FLIGHT_KEYS.map((key) => [key, flightNumber(CATALOG_RANGES[key])])),
  }, { plastics: plasticList, released_on: optionalDate }),
  plastics: format({ brand: name(40), name: name(30), family: choice(PLASTIC_FAMILIES) }),
};
