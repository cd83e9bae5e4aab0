import { WEIGHT_RANGE } from '../bagRules.js';
import { FIT } from './lexicon.js';
import { isGuess, isWhole, spelledMentions, withGuesses, wordsIn } from './mentions.js';
import { isWithin, parseQuery, queryWordsOf, sizeOf } from './query.js';
import { wordsOf } from './text.js';
import { textIndexOf } from './textIndex.js';

const MIN_LENGTH_OF_GUESS = 5;

// A number with whatever makes it a price, a decimal or a count ("$150", "174.6", "120/500").
const NUMBER = /([$€£#]?\d+(?:[.,]\d\d?(?!\d)|\/\d+)?)(\s*(?:g|gr|gm|grams?)\b)?/gi;

const byCoverage = (a, b) => Number(isGuess(a)) - Number(isGuess(b))
  || sizeOf(b.mask) - sizeOf(a.mask)
  || Number(isWhole(b)) - Number(isWhole(a));

const bestWordsOf = (mentions) => wordsIn([...mentions].sort(byCoverage).slice(0, 1));

function plasticOf(index, text, mold) {
  const query = parseQuery(queryWordsOf(text));
  const { names, brands, plastics } = withGuesses(index, query, spelledMentions(index, query));
  const taken = bestWordsOf(names) | bestWordsOf(brands);
  const vague = taken | query.filler | wordsIn(query.traits);

  const isSoldIn = ({ term }) => Number(mold.plastics.includes(term.subject.name));
  const byLikelihood = (a, b) => byCoverage(a, b)
    || a.term.starts.length - b.term.starts.length
    || isSoldIn(b) - isSoldIn(a);
  const [best, ...others] = plastics
    .filter((plastic) => !isWithin(plastic.mask, isWhole(plastic) ? taken : vague))
    .filter(({ fit, term }) => fit > FIT.slip || term.key.length >= MIN_LENGTH_OF_GUESS)
    .sort(byLikelihood);

  const isUnclear = others.some((other) => (
    other.term.key !== best.term.key && byLikelihood(best, other) === 0
  ));
  return best && !isUnclear ? best.term.subject.name : null;
}

function weightOf(text, takenWords) {
  const weights = [...text.normalize('NFKC').matchAll(NUMBER)]
    .filter(([, number]) => number >= WEIGHT_RANGE.min && number <= WEIGHT_RANGE.max)
    .filter(([, number, unit]) => unit || !takenWords.includes(number));
  const grams = Number((weights.find(([, , unit]) => unit) ?? weights[0])?.[1]);
  return Number.isInteger(grams) ? grams : null;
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
