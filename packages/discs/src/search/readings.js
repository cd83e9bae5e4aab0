import { FIT, isGuess, isUnfinished, isWhole, wordsIn } from './lexicon.js';
import { isWithin, maskOf, overlaps, sizeOf, union, without } from './masks.js';
import { inNameOrder } from './table.js';

const MIN_LENGTH_OF_LONE_GUESS = 5;

function addWords(wordsByKey, key, mask) {
  wordsByKey.set(key, union(wordsByKey.get(key) ?? 0, mask));
}

const withTraitWords = (words, { traits }, mold) => (
  traits.reduce((all, { mask, fits }) => (fits(mold) ? union(all, mask) : all), words ?? 0)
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

function gradeOf(fit) {
  if (fit === FIT.whole) return 3;
  if (fit >= FIT.laterStart) return 2;
  return fit >= FIT.inside ? 1 : 0;
}

// A mold sold in many plastics is a popular one, so `de` means Destroyer before Defy. A finished
// word keeps its family in order: FD1, FD2, FD3.
const fameOf = (mold, fit) => (fit === FIT.firstWord ? 0 : mold.plastics.length);

const byMerit = (a, b) => a.strays - b.strays
  || b.grade - a.grade
  || (a.mask !== b.mask && sizeOf(b.mask) - sizeOf(a.mask))
  || (a.own !== b.own && sizeOf(b.own) - sizeOf(a.own))
  || b.fit - a.fit
  // Later words first, since a player's name comes before the disc's: `eagle mcmahon md3`.
  || b.mask - a.mask
  || b.fame - a.fame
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
  const spelledOut = plastics.filter((plastic) => !isGuess(plastic) && !isUnfinished(plastic));
  const aside = union(query.filler, wordsIn(query.traits.concat(spelledOut)));

  const readings = names
    .map(({ term: { subject: place, key: { length } }, mask, fit }) => {
      const mold = index.molds[place];
      const own = union(mask, withTraitWords(wordsByBrand.get(mold.brandId), query, mold));
      const strays = sizeOf(without(query.needed, union(own, aside)));
      const fame = fameOf(mold, fit);
      return { place, mask, own, strays, fit, grade: gradeOf(fit), fame, length };
    })
    .filter((reading) => isCredible(reading, query, aside))
    .sort(byMerit);

  // A weak fit displaces a name typed in full only by accounting for it, as in `halo wriath`.
  const typedName = readings.find(isWhole)?.mask ?? 0;
  return readings.filter(({ fit, own }) => fit >= FIT.laterStart || isWithin(typedName, own));
}

/** The best reading, others that account for the same words, and any other mold named in full. */
export function withoutPadding(readings, { filler }) {
  if (readings.length === 0) return [];
  const [best] = readings;
  const bestWords = union(best.mask, without(best.own, filler));
  return readings.filter((reading) => {
    const { mask, own, fit, strays } = reading;
    if (strays > best.strays || (isGuess(reading) && fit !== best.fit)) return false;
    return isWhole(reading)
      ? overlaps(mask, best.mask) || !isWithin(mask, best.own)
      : isWithin(bestWords, own);
  });
}

/** Places of the molds whose brand, plastics and traits account for every word, in name order. */
export function listDescribed(index, query, { brands, plastics }) {
  const { needed } = query;
  const traitWords = wordsIn(query.traits);
  if (!isWithin(needed, union(wordsIn(brands.concat(plastics)), traitWords))) return [];

  const wordsByPlace = new Map();
  const mark = (places, mask) => places?.forEach((place) => addWords(wordsByPlace, place, mask));
  brands.forEach(({ term, mask }) => mark(index.placesByBrand.get(term.subject), mask));
  plastics.forEach(({ term, mask }) => mark(term.subject.places, mask));

  const isTraitsAlone = traitWords !== 0 && isWithin(needed, traitWords);
  const candidates = [...(isTraitsAlone ? index.molds : wordsByPlace).keys()];
  return inNameOrder(candidates.filter((place) => (
    isWithin(needed, withTraitWords(wordsByPlace.get(place), query, index.molds[place]))
  )));
}
