import { STABILITY_CLASSES, stabilityClassOf } from '../flight.js';
import { MASK_SIZE, maskOf, union, without } from './masks.js';
import { wordsOf } from './text.js';

export const MAX_QUERY_LENGTH = 100;

// What players write around a disc's name: colors, editions, condition and sales talk.
const FILLER = new Set(`
  red orange yellow green blue purple pink white black gray grey brown teal lime silver clear
  dark light bright hot dye dyed sparkle
  tour team series signature sig edition limited special first run proto prototype stock stamp
  stamped foil misprint factory second
  new used beat seasoned ink inked unthrown thrown flat domey gummy condition
  wts wtb wtt iso fs ft sale selling shipped obo lost found
  disc discs golf frisbee plastic speed weight g gr gram grams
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

/** `starwraith` and `wraith175g` are two words each. */
function unglue(word, knownWords) {
  const isKnown = (part) => knownWords.has(part) || part === '+' || FILLER_NUMBER.test(part);
  if (isKnown(word) || FILLER.has(word)) return word;
  for (let at = word.length - 1; at > 1; at -= 1) {
    const head = word.slice(0, at);
    if (knownWords.has(head) && isKnown(word.slice(at))) return [head, word.slice(at)];
  }
  return word;
}

/** A query's words, and masks of those among them that are no part of the catalog. */
export function parseQuery(text, knownWords) {
  const words = wordsOf(text.slice(0, MAX_QUERY_LENGTH))
    .flatMap((word) => (word === 'plus' ? '+' : unglue(word, knownWords)))
    .slice(0, MASK_SIZE);
  const traits = [];
  let filler = 0;
  let idioms = 0;

  words.forEach((word, at) => {
    if (FILLER.has(word) || FILLER_NUMBER.test(word)) filler = union(filler, maskOf(at));
    if (TRAITS.has(word)) traits.push({ mask: maskOf(at), fits: TRAITS.get(word) });
    if (at === 0) return;

    const pair = maskOf(at - 1, at);
    const fits = TRAITS.get(words[at - 1] + word);
    if (fits) traits.push({ mask: pair, fits });
    else if (IDIOMS.has(`${words[at - 1]} ${word}`)) filler = union(filler, pair);
    else return;
    idioms = union(idioms, pair);
  });
  return { words, traits, filler, idioms, needed: without(maskOf(0, words.length - 1), filler) };
}
