import { addToGroup } from './collections.js';
import { isWithin, letterMaskOf, maskOf, overlaps, union, without } from './masks.js';

/** How well typed words fit a name, worst first. The examples are for `roc`. */
export const FIT = {
  slipInPart: 0,
  slip: 1, // Rot
  inside: 2, // VRoc3
  ending: 3, // Croc
  laterStart: 4, // Bottle Rocket
  laterWord: 5, // Classic Roc
  start: 6, // Rocket
  firstWord: 7, // Roc3
  whole: 8,
};

export const isWhole = ({ fit }) => fit === FIT.whole;
export const isGuess = ({ fit }) => fit <= FIT.slip;
export const isUnfinished = ({ fit }) => fit === FIT.start || fit === FIT.laterStart;
export const wordsIn = (mentions) => mentions.reduce((all, { mask }) => union(all, mask), 0);

// Anything shorter is only looked for where a word starts.
const PIECE_LENGTH = 3;

/** A name, spaces removed, with the offsets at which its words start and what it stands for. */
export function termOf(words, subject) {
  const key = words.join('');
  const starts = words.map((_, at) => (at === 0 ? 0 : words.slice(0, at).join('').length));
  return { key, starts, letters: letterMaskOf(key), subject };
}

/** Files terms under the first letters of each word and, with `inside`, under any three. */
export function fileByPiece(terms, { inside }) {
  const byPiece = new Map();
  for (const term of terms) {
    for (let at = 0; at < term.key.length; at += 1) {
      const piece = term.key.slice(at, at + PIECE_LENGTH);
      if (term.starts.includes(at)) {
        addToGroup(byPiece, piece[0], term);
        addToGroup(byPiece, piece.slice(0, 2), term);
        addToGroup(byPiece, piece, term);
      } else if (inside && piece.length === PIECE_LENGTH) {
        addToGroup(byPiece, piece, term);
      }
    }
  }
  return byPiece;
}

function fitAt({ key, starts }, from, to) {
  if (!starts.includes(from)) return to === key.length ? FIT.ending : FIT.inside;
  if (from === 0 && to === key.length) return FIT.whole;
  const startsSuffix = key[to] <= '9' && key[to - 1] > '9';
  const endsWord = to === key.length || starts.includes(to) || startsSuffix;
  if (from === 0) return endsWord ? FIT.firstWord : FIT.start;
  return endsWord ? FIT.laterWord : FIT.laterStart;
}

const termsHolding = (terms, text) => terms?.filter(({ key }) => key.includes(text)) ?? [];

function locate(term, text, mask) {
  const { key, starts } = term;
  const from = key.startsWith(text)
    ? 0
    : starts.find((start) => key.startsWith(text, start)) ?? key.lastIndexOf(text);
  const to = from + text.length;
  return { term, mask, from, to, fit: fitAt(term, from, to) };
}

/** Joins parts of one name that were typed apart or out of order, as in `ss esp buzzz`. */
function joinParts(parts) {
  if (parts.length === 1) return parts[0];
  const [longest, ...others] = parts.sort((a, b) => (b.to - b.from) - (a.to - a.from));
  if (longest.fit < FIT.laterStart) return longest;
  const joined = [longest];
  for (const part of others) {
    const isNew = joined.every(({ mask, from, to }) => (
      !overlaps(mask, part.mask) && (part.to <= from || part.from >= to)
    ));
    if (isNew && part.fit >= FIT.laterStart) joined.push(part);
  }
  const length = joined.reduce((sum, { from, to }) => sum + to - from, 0);
  return {
    term: longest.term,
    mask: wordsIn(joined),
    fit: length === longest.term.key.length ? FIT.whole : longest.fit,
  };
}

/** The terms that the query spells, wholly or in part: `{ term, mask, fit }` for each. */
export function findMentions({ byPiece, inside }, { words, filler }) {
  const lastWord = words.length - 1;
  const worstFit = inside ? FIT.inside : FIT.laterStart;
  const partsByTerm = new Map();

  words.forEach((_, first) => {
    let text = '';
    let terms;
    for (let last = first; last <= lastWord; last += 1) {
      const hadPiece = text.length >= PIECE_LENGTH;
      if (hadPiece && terms.length === 0) break;
      text += words[last];
      terms = termsHolding(hadPiece ? terms : byPiece.get(text.slice(0, PIECE_LENGTH)), text);

      // A lone letter starts a longer word only while it is still being typed.
      const mustBeWord = text.length === 1 && last < lastWord;
      for (const term of terms) {
        const part = locate(term, text, maskOf(first, last));
        const counts = part.fit >= worstFit && !(mustBeWord && isUnfinished(part));
        if (counts) addToGroup(partsByTerm, term, part);
      }
    }
  });

  const finishedFiller = without(filler, maskOf(lastWord));
  return [...partsByTerm.values()].map(joinParts)
    .filter(({ mask, fit }) => fit === FIT.whole || !isWithin(mask, finishedFiller));
}
