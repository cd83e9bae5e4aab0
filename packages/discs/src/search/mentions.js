import { FIT, findMentions, isWhole, wordsIn } from './lexicon.js';
import { isWithin, maskOf, overlaps, union } from './masks.js';
import { guessMentions } from './slips.js';

/** The mold names, brands and plastics that a query spells. */
export function spelledMentions(index, query) {
  const brands = findMentions(index.brands, query);
  const wholeBrands = brands.filter(isWhole);
  query.words.forEach((word, at) => index.nicknames.get(word)?.forEach((term) => {
    brands.push({ term, mask: maskOf(at), fit: FIT.laterStart });
  }));

  // Mint is a mold, but not in `mint discs`, unless another brand is named too.
  const isOneBrand = wholeBrands.every(({ mask }) => overlaps(mask, wholeBrands[0].mask));
  const brandWords = isOneBrand ? wordsIn(wholeBrands) : 0;
  const isPartOfBrand = (mask) => mask !== brandWords && isWithin(mask, brandWords);
  const isMeant = ({ mask }) => !isWithin(mask, query.idioms) && !isPartOfBrand(mask);

  return {
    names: findMentions(index.names, query).filter(isMeant),
    brands,
    plastics: findMentions(index.plastics, query).filter(isMeant)
      .filter((plastic) => isWhole(plastic) || !isWithin(plastic.mask, query.filler)),
  };
}

/** Adds those that it may misspell. */
export function withGuesses(index, query, { names, brands, plastics }) {
  const known = union(
    query.filler,
    wordsIn(query.traits.concat(brands.filter(isWhole), plastics.filter(isWhole))),
  );
  // One mold's name may be a slip for another's (`innova wrath`), but not for anything else.
  const knownOrNamed = union(known, wordsIn(names.filter(isWhole)));
  return {
    names: names.concat(guessMentions(index.names, query, known)),
    brands: brands.concat(guessMentions(index.brands, query, knownOrNamed)),
    plastics: plastics.concat(guessMentions(index.plastics, query, knownOrNamed)),
  };
}
