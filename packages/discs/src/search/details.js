import { checkEntryDetails } from '../bagRules.js';
import { isGuess, isUnfinished, isWhole, wordsIn } from './lexicon.js';
import { isWithin, maskOf, sizeOf, union, without } from './masks.js';
import { spelledMentions, withGuesses } from './mentions.js';
import { parseQuery } from './query.js';
import { wordsOf } from './text.js';
import { textIndexOf } from './textIndex.js';

const MIN_LENGTH_OF_GUESS = 5;

// A number with whatever makes it a price, a decimal or a count ("$150", "174.6", "120/500").
const NUMBER = /([$€£#]?\d+(?:[.,]\d\d?(?!\d)|\/\d+)?)(\s*(?:g|gr|gm|grams?)\b)?/gi;

const byCoverage = (a, b) => Number(isGuess(a)) - Number(isGuess(b))
  || sizeOf(b.mask) - sizeOf(a.mask)
  || Number(isWhole(b)) - Number(isWhole(a));

const bestWordsOf = (mentions) => wordsIn([...mentions].sort(byCoverage).slice(0, 1));

/** `stan` is no slip for Star, and `eagle x` is not in XT. */
function isLongEnough(plastic, { words }) {
  if (isGuess(plastic)) return plastic.term.key.length >= MIN_LENGTH_OF_GUESS;
  const isOneLetter = words.some((word, at) => word.length === 1 && plastic.mask === maskOf(at));
  return !(isOneLetter && isUnfinished(plastic));
}

/** `halo` could be Halo Star or Halo Champion, so it is "Halo". */
function sharedWordsOf([name = '', ...others]) {
  const isShared = (word) => others.every((other) => other.split(' ').includes(word));
  return name.split(' ').filter(isShared).join(' ');
}

function plasticOf(index, text, mold) {
  const query = parseQuery(text, index.knownWords);
  const { names, brands, plastics } = withGuesses(index, query, spelledMentions(index, query));
  const taken = union(bestWordsOf(names), bestWordsOf(brands));
  // `luna putter` is not in Putter Line.
  const vague = [taken, query.filler, wordsIn(query.traits)].reduce(union);

  const nameOf = ({ term }) => term.subject.name;
  const isSoldIn = (plastic) => Number(mold.plastics.includes(nameOf(plastic)));
  const byLikelihood = (a, b) => byCoverage(a, b)
    || a.untyped - b.untyped
    // The KC Aviar shares a word with its plastic: `kc pro aviar` is in KC Pro, not in Pro.
    || b.term.starts.length - a.term.starts.length
    || isSoldIn(b) - isSoldIn(a);
  const named = plastics
    .filter((plastic) => !isWithin(plastic.mask, isWhole(plastic) ? taken : vague))
    .filter((plastic) => isLongEnough(plastic, query))
    .map((plastic) => ({
      ...plastic,
      mask: without(plastic.mask, taken),
      untyped: plastic.term.starts.length - sizeOf(plastic.mask),
    }))
    .sort(byLikelihood);
  const likeliest = named.filter((plastic) => byLikelihood(named[0], plastic) === 0);
  return sharedWordsOf(likeliest.map(nameOf)) || null;
}

function weightOf(text, takenWords) {
  const weights = [...text.normalize('NFKC').matchAll(NUMBER)]
    .filter(([, number, unit]) => unit || !takenWords.includes(number))
    .map(([, number, unit]) => ({ unit, ...checkEntryDetails({ weightGrams: number }).value }))
    .filter(({ weightGrams }) => weightGrams);
  return (weights.findLast(({ unit }) => unit) ?? weights.at(-1))?.weightGrams ?? null;
}

/** The plastic and weight that a query names for `mold`, which need not be in the catalog. */
export function detailsFromQuery(catalog, q, mold) {
  const text = q ?? '';
  const brands = catalog.brands.filter(({ id }) => id === mold.brandId);
  const plastics = catalog.plastics.filter(({ brandId }) => brandId === mold.brandId);
  const plastic = plasticOf(textIndexOf({ molds: [mold], brands, plastics }), text, mold);
  const takenWords = wordsOf([mold.name, brands[0]?.name, plastic].join(' '));
  return { plastic, weightGrams: weightOf(text, takenWords) };
}
