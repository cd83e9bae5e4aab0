import { expect, it } from 'vitest';

import { checkBagName, checkCustomDisc, checkEntryDetails, sortDiscs } from '../src/index.js';

it.each([
  ['175', 175], [' 175 ', 175], ['175g', 175], ['175 G', 175], ['175 grams', 175], ['100', 100], ['200', 200],
  ['', null], ['  ', null],
])('reads a weight of %j', (weightGrams, expected) => {
  expect(checkEntryDetails({ weightGrams }).value.weightGrams).toBe(expected);
});

it.each(['99', '201', '175.5', '1e2', '-175', 'g', '173-175', '175kg'])('refuses a weight of %j', (weightGrams) => {
  expect(checkEntryDetails({ weightGrams }).errors)
    .toEqual({ weightGrams: 'Weight must be a whole number from 100 to 200 g.' });
});

it('takes details up to their limits, counting characters as people do', () => {
  const details = { color: '🔴'.repeat(20), plastic: 'p'.repeat(30), notes: `a\n${'n'.repeat(498)}` };
  expect(checkEntryDetails(details).value).toEqual({ ...details, weightGrams: null });
  expect(checkEntryDetails({ color: 'c'.repeat(21), plastic: 'p'.repeat(31), notes: 'n'.repeat(501) }).errors).toEqual({
    color: 'Use 20 characters or fewer (now 21).',
    plastic: 'Use 30 characters or fewer (now 31).',
    notes: 'Use 500 characters or fewer (now 501).',
  });
});

it('gives every error of a custom disc at once', () => {
  const disc = { name: '   ', brand: 'b'.repeat(41), type: 'frisbee', speed: '16', glide: '', turn: '-3', fade: 'x' };
  expect(Object.keys(checkCustomDisc(disc).errors)).toEqual(['name', 'brand', 'type', 'speed', 'glide', 'fade']);
  expect(checkCustomDisc({ ...disc, name: 'n'.repeat(40) }).errors.name).toBeUndefined();
  expect(checkCustomDisc({ ...disc, name: 'n'.repeat(41) }).errors.name).toBe('Use 40 characters or fewer (now 41).');
});

it('compares bag names without their case or stray spaces', () => {
  const bags = [{ name: 'Café Bag' }];
  expect(checkBagName(' CAFE\u0301  bag ', bags).error).toBe('You already have a bag named “Café Bag”.');
  expect(checkBagName('\u200b ', bags).error).toBe('Enter a name.');
  expect(checkBagName('n'.repeat(31), bags).error).toBe('Use 30 characters or fewer (now 31).');
  expect(checkBagName(' Woods ', bags)).toEqual({ value: 'Woods' });
});

it.each([
  ['manual', 'zone Älva Buzzz', 'zone Älva Buzzz'],
  ['speed', 'zone Buzzz Älva', 'Älva Buzzz zone'],
  ['name', 'Älva Buzzz zone', 'zone Buzzz Älva'],
  ['brand', 'Älva zone Buzzz', 'zone Buzzz Älva'],
  ['stability', 'Älva Buzzz zone', 'zone Älva Buzzz'],
  ['added', 'Buzzz zone Älva', 'Älva zone Buzzz'],
])('sorts by %s both ways, with ties in manual order', (key, ascending, descending) => {
  const discs = [
    { sortIndex: 2, name: 'Buzzz', brand: 'Discraft', speed: 5, turn: -1, fade: 1, addedAt: '2027-01-01' },
    { sortIndex: 0, name: 'zone', brand: 'Discraft', speed: 4, turn: 0, fade: 3, addedAt: '2027-01-02' },
    { sortIndex: 1, name: 'Älva', brand: null, speed: 11, turn: -2, fade: 2, addedAt: '2027-01-03' },
  ];
  const order = (isDescending) => sortDiscs(discs, { key, descending: isDescending }).map((disc) => disc.name).join(' ');
  expect([order(false), order(true)]).toEqual([ascending, descending]);
});
