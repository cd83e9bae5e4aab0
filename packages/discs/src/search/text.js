// Letters that Unicode doesn't take apart into a plain letter and an accent.
const PLAIN_LETTERS = { ø: 'o', æ: 'ae', œ: 'oe', ß: 'ss', đ: 'd', ð: 'd', ł: 'l', þ: 'th', ı: 'i' };

/** Lower-case words without accents or punctuation. A plus stays: Roc+ is not Roc. */
export function wordsOf(text) {
  // Most names are one plain word, and Unicode rules are slow on a phone.
  if (/^[a-z0-9]+$/i.test(text)) return [text.toLowerCase()];
  return text.replace(/\p{So}/gu, ' ').replace(/['’‘`´ʼ]/g, '').normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/[^ -~]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{N}]+\+?|\+/gu) ?? [];
}

export const foldText = (text) => wordsOf(text).join('');
