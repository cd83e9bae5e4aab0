import { wordsOf } from './text.js';

// Padding puts "#2 Driver" before "10 Meter", and the tilde puts both after Z, as in a phone book.
const sortKeyOf = (name) => wordsOf(name).join(' ')
  .replace(/\d+/g, (digits, at) => (at === 0 ? '~' : '') + digits.padStart(6, '0'));

function compare(a, b) {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** A new array in name order. Items of one name go by `rankOf`, and then by id. */
export const sortByName = (items, rankOf = () => 0) => items
  .map((item) => ({ item, key: sortKeyOf(item.name) }))
  .sort((a, b) => (
    compare(a.key, b.key) || rankOf(a.item) - rankOf(b.item) || compare(a.item.id, b.item.id)
  ))
  .map(({ item }) => item);
