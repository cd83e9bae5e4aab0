/* eslint-disable no-bitwise -- small sets kept as bits, so that ranking allocates nothing */

export const MASK_SIZE = 30;

/** The set of the positions from `first` to `last`. */
export const maskOf = (first, last = first) => (2 << last) - (1 << first);

export const union = (mask, other) => mask | other;
export const without = (mask, other) => mask & ~other;
export const overlaps = (mask, other) => (mask & other) !== 0;
export const isWithin = (mask, other) => (mask & ~other) === 0;

export function sizeOf(mask) {
  let size = 0;
  for (let rest = mask; rest !== 0; rest &= rest - 1) size += 1;
  return size;
}

export const differenceBetween = (mask, other) => sizeOf(mask ^ other);

/** The set of the letters that a text uses; some letters share a position. */
export function letterMaskOf(text) {
  let mask = 0;
  for (let at = 0; at < text.length; at += 1) mask |= 1 << (text.charCodeAt(at) % MASK_SIZE);
  return mask;
}
