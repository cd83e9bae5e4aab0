import { FIT } from './lexicon.js';
import { isGuess, isWhole, spelledMentions, withGuesses } from './mentions.js';
import { isWithin, parseQuery, queryWordsOf } from './query.js';
import { listDescribed, readNames, withoutPadding } from './readings.js';
import { textIndexOf } from './textIndex.js';

const placesOf = (readings) => readings.map(({ place }) => place);

/** Merges the molds that a query names with those that it only describes (`innova putter`). */
function answerOf(index, query, mentions, readings) {
  const named = withoutPadding(readings);
  const [best] = named;
  const namesBrand = mentions.brands.some(isWhole);
  const isSettled = best?.strays === 0 && isWhole(best) && !namesBrand;
  const described = isSettled ? [] : listDescribed(index, query, mentions);
  if (described.length === 0) return { best, places: placesOf(named), strays: best?.strays ?? Infinity };

  const complete = named.filter((reading) => reading.strays === 0);
  const fitToLead = namesBrand ? FIT.whole : FIT.ending;
  const leading = complete.filter(({ fit }) => fit >= fitToLead);
  return { places: placesOf(leading).concat(described, placesOf(complete)), strays: 0 };
}

function answerWords(index, words) {
  const query = parseQuery(words);
  const spelled = spelledMentions(index, query);
  const literal = answerOf(index, query, spelled, readNames(index, query, spelled));
  if (literal.strays === 0) return literal;

  // A guess displaces a name typed in full only by accounting for it: `halo wriath`.
  const typedName = literal.best && isWhole(literal.best) ? literal.best.mask : 0;
  const mentions = withGuesses(index, query, spelled);
  const readings = readNames(index, query, mentions)
    .filter((reading) => !isGuess(reading) || isWithin(typedName, reading.own));
  const guessed = answerOf(index, query, mentions, readings);
  return guessed.strays < literal.strays ? guessed : literal;
}

/** The molds that `text` asks for, best first. */
export function matchMolds(catalog, text) {
  const index = textIndexOf(catalog);
  const { places } = answerWords(index, queryWordsOf(text));
  return [...new Set(places)].map((place) => index.molds[place]);
}
