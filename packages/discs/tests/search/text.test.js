import { expect, test } from 'vitest';

import { foldText, sortByName } from '../../src/index.js';
import { namesOf } from './fixture.js';

test.each([
  ['Løft Discs', 'loftdiscs'],
  ['Jīn Wū', 'jinwu'],
  ['Sta\u030Al', 'stal'],
  ['Captain’s Raptor™', 'captainsraptor'],
  ['EV–7', 'ev7'],
  ['Ro\u200Bc+', 'roc+'],
  [' %! ', ''],
])('%j folds to %j', (text, key) => {
  expect(foldText(text)).toBe(key);
});

test('names sort without regard to case or accents, and numbers by value', () => {
  const sorted = ['Älva', 'Anax', 'unLace', 'Zone', 'Zone OS', 'Zoned', '#2 Driver', '10 Meter'];
  const items = Object.freeze(sorted.map((name) => ({ name })).reverse());
  expect(namesOf(sortByName(items))).toEqual(sorted);
});
