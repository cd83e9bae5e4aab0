import { FIT, isWhole, wordsIn } from './lexicon.js';
import { isWithin, overlaps } from './masks.js';
import { spelledMentions, withGuesses } from './mentions.js';
import { parseQuery } from './query.js';
import { listDescribed, readNames, withoutPadding } from './readings.js';
import { textIndexOf } from './textIndex.js';

const placesOf = (readings) => readings.map(({ place }) => place);

// `esp` sits in the middle of Trespass by chance.
const isClear = ({ fit }) => fit !== FIT.inside;

// Once a name fits, `innova d` is on its way to Destroyer and doesn't ask for DX plastic.
const withoutFaint = ({ brands, plastics }) => ({
  brands: brands.filter(({ fit }) => fit >= FIT.start || fit === FIT.slip),
  plastics: plastics.filter(isWhole),
});

/** Merges the molds that a query names with those that it only describes (`innova putter`). */
function answerOf(index, query, mentions) {
  const named = withoutPadding(readNames(index, query, mentions), query);
  const [best] = named;
  const namedOnly = { places: placesOf(named), strays: best?.strays ?? Infinity };

  const brandWords = wordsIn(mentions.brands.filter(isWhole));
  const isBrandToo = ({ mask }) => overlaps(mask, brandWords);
  const isComplete = ({ own }) => isWithin(query.needed, own);
  if (best && isWhole(best) && isComplete(best) && !isBrandToo(best)) return namedOnly;

  const complete = named.filter(isComplete);
  const description = complete.some(isClear) ? withoutFaint(mentions) : mentions;
  const described = listDescribed(index, query, description);
  if (described.length === 0) return namedOnly;

  const leading = named.filter((reading) => (isWhole(reading)
    ? reading.strays === 0
    : isComplete(reading) && isClear(reading) && !isBrandToo(reading)));
  const trailing = complete.filter((reading) => isClear(reading) || !isBrandToo(reading));
  return { places: placesOf(leading).concat(described, placesOf(trailing)), strays: 0 };
}

function bestAnswerOf(index, query) {
  const spelled = spelledMentions(index, query);
  const literal = answerOf(index, query, spelled);
  if (literal.strays === 0) return literal;

  const guessed = answerOf(index, query, withGuesses(index, query, spelled));
  return guessed.strays < literal.strays ? guessed : literal;
}

/** The places of the molds that `text` asks for, best first. */
export function matchText(catalog, text) {
  const index = textIndexOf(catalog);
  const { places } = bestAnswerOf(index, parseQuery(text, index.knownWords));
  return [...new Set(places)];
}
