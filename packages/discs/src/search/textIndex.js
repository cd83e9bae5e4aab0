import { addToGroup, oncePerCatalog } from './collections.js';
import { fileByPiece, termOf } from './lexicon.js';
import { fileByEnds } from './slips.js';
import { tableOf } from './table.js';
import { wordsOf } from './text.js';

const TRADE_WORDS = new Set(['disc', 'discs', 'golf', 'supply', 'sports', 'athletics']);

const lexiconOf = (terms, { inside = false } = {}) => (
  { inside, byPiece: fileByPiece(terms, { inside }), byEnd: fileByEnds(terms) }
);

/** "Mint Discs" is also "Mint". */
function spellingsOf(words) {
  const short = words.slice(0, words.findLastIndex((word) => !TRADE_WORDS.has(word)) + 1);
  return short.length > 0 && short.length < words.length ? [words, short] : [words];
}

/** "Dynamic Discs" is "dd", and "Latitude 64" is "l64" or "lat64". */
function nicknamesOf(words) {
  if (words.length < 2) return [];
  if (/^\d+$/.test(words[1])) return [1, 3].map((length) => words[0].slice(0, length) + words[1]);
  return [words.map((word) => word[0]).join('')];
}

/** One entry for each plastic name, with the brands that make it and the molds sold in it. */
function plasticLinesOf(molds, plastics) {
  const lines = new Map();
  const lineOf = (name, brandId) => {
    if (!lines.has(name)) lines.set(name, { name, brandIds: new Set(), places: [] });
    const line = lines.get(name);
    line.brandIds.add(brandId);
    return line;
  };
  plastics.forEach(({ name, brandId }) => lineOf(name, brandId));
  molds.forEach((mold, place) => {
    mold.plastics.forEach((name) => lineOf(name, mold.brandId).places.push(place));
  });
  return [...lines.values()];
}

/** The catalog's names, ready to be looked up. */
export const textIndexOf = oncePerCatalog((catalog) => {
  const { molds, placesByBrand } = tableOf(catalog);

  const brandTerms = [];
  const nicknames = new Map();
  for (const { id, name } of catalog.brands) {
    const words = wordsOf(name);
    brandTerms.push(...spellingsOf(words).map((spelling) => termOf(spelling, id)));
    nicknamesOf(words).forEach((nickname) => addToGroup(nicknames, nickname, brandTerms.at(-1)));
  }

  const nameTerms = molds.map(({ name }, place) => termOf(wordsOf(name), place));
  const plasticTerms = plasticLinesOf(molds, catalog.plastics)
    .map((line) => termOf(wordsOf(line.name), line));
  const keys = nameTerms.concat(brandTerms, plasticTerms).map(({ key }) => key);

  return {
    molds,
    placesByBrand,
    nicknames,
    knownWords: new Set(keys),
    names: lexiconOf(nameTerms, { inside: true }),
    brands: lexiconOf(brandTerms),
    plastics: lexiconOf(plasticTerms),
  };
});
