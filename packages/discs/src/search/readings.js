import { FIT } from './lexicon.js';
import { isGuess, isWhole, wordsIn } from './mentions.js';
import { isWithin, maskOf, overlaps, sizeOf } from './query.js';

const MIN_LENGTH_OF_LONE_GUESS = 5;

function addWords(wordsByKey, key, mask) {
  wordsByKey.set(key, (wordsByKey.get(key) ?? 0) | mask);
}

const traitWordsOf = ({ traits }, mold) => (
  traits.length === 0 ? 0 : wordsIn(traits.filter(({ fits }) => fits(mold)))
);

/** Among words that mean nothing to the catalog, a weak fit is more likely chance than intent. */
function isCredible(reading, query, aside) {
  const { fit, mask, own, strays, length } = reading;
  if (strays === 0 || isWhole(reading)) return true;
  if (fit === FIT.slip) return own !== mask || length >= MIN_LENGTH_OF_LONE_GUESS;
  if (isWithin(mask, aside)) return false;
  if (fit === FIT.start) return overlaps(mask, maskOf(query.words.length - 1));
  return fit >= FIT.laterWord;
}

const byMerit = (a, b) => a.strays - b.strays
  || b.fit - a.fit
  || (a.own !== b.own && sizeOf(b.own) - sizeOf(a.own))
  // More words of the name, then later ones: a player's name comes before the disc's.
  || (a.mask !== b.mask && (sizeOf(b.mask) - sizeOf(a.mask) || b.mask - a.mask))
  || a.length - b.length
  || a.place - b.place;

/**
 * Reads the query once for each mold that it names, best first. `mask` holds the words of the
 * name; `own` adds the mold's brand, plastics and type; `strays` counts the words left over.
 */
export function readNames(index, query, { names, brands, plastics }) {
  const wordsByBrand = new Map();
  brands.forEach(({ term, mask }) => addWords(wordsByBrand, term.subject, mask));
  plastics.forEach(({ term, mask }) => {
    term.subject.brandIds.forEach((brandId) => addWords(wordsByBrand, brandId, mask));
  });
  // Catalogs miss plastics and players disagree on types, so a wrong one isn't held against a mold.
  const aside = query.filler | wordsIn(query.traits)
    | wordsIn(plastics.filter(({ fit }) => fit >= FIT.laterWord && fit !== FIT.start));

  return names
    .map(({ term, mask, fit }) => {
      const place = term.subject;
      const mold = index.molds[place];
      const own = mask | (wordsByBrand.get(mold.brandId) ?? 0) | traitWordsOf(query, mold);
      const strays = sizeOf(query.all & ~(own | aside));
      return { place, mask, fit, own, strays, length: term.key.length };
    })
    .filter((reading) => isCredible(reading, query, aside))
    .sort(byMerit);
}

/** The best reading, others of the same words, and any further mold named in full. */
export function withoutPadding(readings) {
  const [best] = readings;
  return readings.filter((reading) => {
    if (reading.strays > best.strays) return false;
    if (isGuess(reading)) return reading.fit === best.fit;
    return overlaps(reading.mask, best.mask)
      || (isWhole(reading) && !isWithin(reading.mask, best.own));
  });
}

/** Places of the molds whose brand, plastics and traits account for every word, in name order. */
export function listDescribed(index, query, { brands, plastics }) {
  const needed = query.all & ~query.filler;
  const traitWords = wordsIn(query.traits);
  if (!isWithin(needed, wordsIn(brands) | wordsIn(plastics) | traitWords)) return [];

  const wordsByPlace = new Map();
  const mark = (places, mask) => places?.forEach((place) => addWords(wordsByPlace, place, mask));
  brands.forEach(({ term, mask }) => mark(index.placesByBrand.get(term.subject), mask));
  plastics.forEach(({ term, mask }) => mark(term.subject.places, mask));

  const isTraitsAlone = traitWords !== 0 && isWithin(needed, traitWords);
  return [...(isTraitsAlone ? index.molds : wordsByPlace).keys()]
    .filter((place) => (
      isWithin(needed, (wordsByPlace.get(place) ?? 0) | traitWordsOf(query, index.molds[place]))
    ))
    .sort((a, b) => a - b);
}
