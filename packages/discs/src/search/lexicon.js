import { isWithin, maskOf, overlaps } from './query.js';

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

// Anything shorter is only looked for where a word starts.
const PIECE_LENGTH = 3;

export function addToGroup(groups, key, item) {
  const group = groups.get(key);
  if (!group) groups.set(key, [item]);
  else if (group[group.length - 1] !== item) group.push(item);
}

/** A name, spaces removed, with the offsets at which its words start and what it stands for. */
export function termOf(words, subject) {
  const term = { key: '', starts: [], subject };
  for (const word of words) {
    term.starts.push(term.key.length);
    term.key += word;
  }
  return term;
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
    mask: joined.reduce((mask, part) => mask | part.mask, 0),
    fit: length === longest.term.key.length ? FIT.whole : longest.fit,
  };
}

/** The terms that the query spells, wholly or in part: `{ term, mask, fit }` for each. */
export function findMentions({ byPiece, inside }, { words, filler }) {
  const lastWord = words.length - 1;
  const partsByTerm = new Map();

  words.forEach((word, first) => {
    let terms = byPiece.get(word.slice(0, PIECE_LENGTH)) ?? [];
    for (let last = first; last <= lastWord && terms.length > 0; last += 1) {
      const text = words.slice(first, last + 1).join('');
      const mask = maskOf(first, last);
      const worstFit = inside && last === first ? FIT.inside : FIT.laterStart;
      // A lone letter starts a longer word only while it is still being typed.
      const mustBeWord = text.length === 1 && last < lastWord;

      terms = terms.filter((term) => term.key.includes(text));
      terms.forEach((term) => {
        const part = locate(term, text, mask);
        const isUnfinished = part.fit === FIT.start || part.fit === FIT.laterStart;
        if (part.fit < worstFit || (mustBeWord && isUnfinished)) return;
        addToGroup(partsByTerm, term, part);
      });
    }
  });

  const finishedFiller = filler & ~maskOf(lastWord);
  return [...partsByTerm.values()].map(joinParts)
    .filter(({ mask, fit }) => fit === FIT.whole || !isWithin(mask, finishedFiller));
}
