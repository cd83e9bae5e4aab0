import { STABILITY_CLASSES, stabilityClassOf } from '../flight.js';
import { wordsOf } from './text.js';

export const MAX_QUERY_LENGTH = 100;

// A set of a query's words is a mask, one bit for each word.
const MAX_WORDS = 30;

export const maskOf = (first, last = first) => 2 ** (last + 1) - 2 ** first;
export const overlaps = (mask, other) => (mask & other) !== 0;
export const isWithin = (mask, other) => (mask & ~other) === 0;

export function sizeOf(mask) {
  let size = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) size += 1;
  return size;
}

// What players write around a disc's name: colors, editions, condition and sales talk.
const FILLER = new Set(`
  red orange yellow green blue purple pink white black gray grey brown teal lime silver clear
  dark light bright hot dye dyed swirl swirly glow sparkle
  tour team series signature sig edition limited special first run proto prototype stock stamp
  stamped foil misprint factory second
  new used beat seasoned ink inked unthrown thrown flat domey gummy condition
  wts wtb wtt iso fs ft sale selling shipped obo lost found
  disc discs golf frisbee plastic weight g gr gram grams
  a an and the in of or on for with my no +
`.trim().split(/\s+/));
const FILLER_NUMBER = /^\d+(g|gr|gm|grams?|x|st|nd|rd|th)?\+?$/;
// Each holds a mold's name, and doesn't mean that mold.
const IDIOMS = new Set(['max weight', 'mint condition', 'near mint', 'world champion', 'world champ']);

const ofType = (...types) => (mold) => types.includes(mold.type);
const TRAITS = new Map([
  ...['putter', 'putt', 'approach'].map((word) => [word, ofType('putter')]),
  ...['midrange', 'mid'].map((word) => [word, ofType('midrange')]),
  ['fairway', ofType('fairway')],
  ['distance', ofType('distance')],
  ['driver', ofType('fairway', 'distance')],
  ...STABILITY_CLASSES.map((name) => [name, (mold) => stabilityClassOf(mold) === name]),
].flatMap(([word, fits]) => [[word, fits], [`${word}s`, fits]]));

export const queryWordsOf = (text) => wordsOf(text.slice(0, MAX_QUERY_LENGTH))
  .map((word) => (word === 'plus' ? '+' : word));

/** What can be told about a query's words without a catalog. */
export function parseQuery(typedWords) {
  const words = typedWords.slice(0, MAX_WORDS);
  const query = { words, all: maskOf(0, words.length - 1), filler: 0, idioms: 0, traits: [] };

  words.forEach((word, index) => {
    const next = words[index + 1];
    if (FILLER.has(word) || FILLER_NUMBER.test(word)) query.filler |= maskOf(index);
    if (TRAITS.has(word)) query.traits.push({ mask: maskOf(index), fits: TRAITS.get(word) });
    if (!next) return;

    const pair = maskOf(index, index + 1);
    if (IDIOMS.has(`${word} ${next}`)) {
      query.filler |= pair;
      query.idioms |= pair;
    } else if (TRAITS.has(word + next)) {
      query.traits.push({ mask: pair, fits: TRAITS.get(word + next) });
      query.idioms |= pair;
    }
  });
  return query;
}
