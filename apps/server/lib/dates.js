import { z } from 'zod';

const MONTHS = [
  'january', 'february', 'march', 'april', 'may', 'june',
  'july', 'august', 'september', 'october', 'november', 'december',
];
const TIME_OF_DAY = /[t ]\d{1,2}:\d\d(:\d\d(\.\d+)?)? ?([ap]m|z|utc|[+-]\d\d(:?\d\d)?)?$/;
const isoDate = z.iso.date().regex(/^(19|20)/);

function toIso([year, month, day]) {
  const named = month.length >= 3 && MONTHS.findIndex((name) => name.startsWith(month)) + 1;
  const parts = [named || month, day.replace(/(st|nd|rd|th)$/, '')];
  return [year, ...parts.map((part) => String(part).padStart(2, '0'))].join('-');
}

/** Every day from 1900 to 2099 that a text can mean, as YYYY-MM-DD: two for "03/04/2024". */
export function possibleDates(text) {
  const parts = text.toLowerCase().replace(TIME_OF_DAY, '').split(/[\s,./\p{Pd}]+/u).filter(Boolean);
  if (parts.length !== 3) return [];
  const [first, second, third] = parts;
  const readings = [[first, second, third], [third, first, second], [third, second, first]];
  return [...new Set(readings.map(toIso))].filter((date) => isoDate.safeParse(date).success);
}
