import { distance } from 'fastest-levenshtein';

import { addToGroup } from './collections.js';
import { FIT } from './lexicon.js';
import { differenceBetween, isWithin, letterMaskOf, maskOf, sizeOf } from './masks.js';

const MIN_LENGTH = 3;
const MIN_LENGTH_OF_PART = 5;
const MIN_LENGTH_FOR_TWO_SLIPS = 8;
const MAX_WORDS_IN_NAME = 4;

const sortedLetters = (text) => [...text].sort().join('');

/** Edit distance, except that two letters changing places are one slip. */
function slipsBetween(text, key) {
  const edits = distance(text, key);
  const isSwap = edits === 2 && text.length === key.length
    && sortedLetters(text) === sortedLetters(key);
  return isSwap ? 1 : edits;
}

// One slip can't change both ends of a word, so a term is filed under each, with its length.
const firstEnd = (text, length) => text.charCodeAt(0) * 256 + length;
const lastEnd = (text, length) => -(text.charCodeAt(text.length - 1) * 256 + length);

export function fileByEnds(terms) {
  const byEnd = new Map();
  for (const term of terms) {
    addToGroup(byEnd, firstEnd(term.key, term.key.length), term);
    addToGroup(byEnd, lastEnd(term.key, term.key.length), term);
  }
  return byEnd;
}

function termsNear({ byEnd }, text, maxSlips) {
  const typedLetters = letterMaskOf(text);
  const candidates = new Set();
  // A slip changes two of the letters used at most, which rules out most names cheaply.
  const consider = (term) => {
    if (differenceBetween(typedLetters, term.letters) <= 2 * maxSlips) candidates.add(term);
  };
  for (let length = text.length - maxSlips; length <= text.length + maxSlips; length += 1) {
    byEnd.get(firstEnd(text, length))?.forEach(consider);
    byEnd.get(lastEnd(text, length))?.forEach(consider);
  }
  return [...candidates]
    .filter(({ key }) => key.length >= MIN_LENGTH && slipsBetween(text, key) <= maxSlips);
}

const termsStartingNear = ({ byPiece }, text) => (byPiece.get(text.slice(0, 3)) ?? [])
  .filter(({ key }) => key.length > text.length && key[0] === text[0] && [0, 1, -1]
    .some((extra) => slipsBetween(text, key.slice(0, text.length + extra)) === 1));

function guessesFor(lexicon, text, mask) {
  const mentionsOf = (terms, fit) => terms.map((term) => ({ term, mask, fit }));
  const near = termsNear(lexicon, text, 1);
  if (near.length > 0 || sizeOf(mask) > 1) return mentionsOf(near, FIT.slip);
  return mentionsOf([
    ...(text.length >= MIN_LENGTH_FOR_TWO_SLIPS ? termsNear(lexicon, text, 2) : []),
    ...(text.length >= MIN_LENGTH_OF_PART ? termsStartingNear(lexicon, text) : []),
  ], FIT.slipInPart);
}

/** The terms that the query may misspell. The words in `spelledRight` are taken as typed. */
export function guessMentions(lexicon, { words }, spelledRight) {
  const guesses = [];
  words.forEach((_, first) => {
    let text = '';
    words.slice(first, first + MAX_WORDS_IN_NAME).forEach((word, offset) => {
      text += word;
      const mask = maskOf(first, first + offset);
      if (text.length < MIN_LENGTH || isWithin(mask, spelledRight)) return;
      guesses.push(...guessesFor(lexicon, text, mask));
    });
  });
  return guesses;
}
