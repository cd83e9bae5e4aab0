import { describe, expect, test } from 'vitest';

import { searchCatalog } from '../../src/index.js';
import { moldOf, namesFound, namesOf } from './fixture.js';

const ROCS = ['Roc', 'Roc+', 'Roc3', 'Classic Roc', 'Croc'];
const ZONES = ['Zone', 'Zone OS'];
const BUZZZES = ['Buzzz', 'Buzzz SS'];

const RESULTS_BY_KIND = {
  'exact and short names first': [
    ['roc', ROCS],
    ['roc+', ['Roc+']],
    ['roc plus', ['Roc+', 'Roc']],
    ['ROC3', ['Roc3']],
    ['fd', ['FD', 'FD3']],
    ['halo', ['Halo']],
  ],
  'brand and mold': [
    ['innova roc', ROCS],
    ['zone discraft', ZONES],
    ['ss discraft buzzz', ['Buzzz SS']],
    ['westside discs harp', ['Harp']],
    ['lat64 r', ['River']],
    ['dd tr', ['Trespass']],
    ['innova viking', ['Viking']],
    ['innova discs viking', ['Viking']],
    ['discraft destroyer', ['Destroyer']],
  ],
  'spaces and punctuation': [
    ['pa3', ['PA-3']],
    ['  pa   3 ', ['PA-3']],
    ['tee bird', ['TeeBird']],
    ['leopard 3', ['Leopard3', 'Leopard']],
    ['captains raptor', ["Captain's Raptor"]],
    ['captain’s raptor', ["Captain's Raptor"]],
    ['buzzz-ss', ['Buzzz SS']],
    ['innovawraith', ['Wraith']],
    ['🥏 Luna™ 🔥', ['Luna']],
  ],
  accents: [
    ['stal', ['Stål']],
    ['STÅL', ['Stål']],
    ['loft', ['Hydrogen', 'Xenon']],
    ['ｅｎｖｙ', ['Envy']],
  ],
  'a plastic with the mold': [
    ['star destroyer', ['Destroyer']],
    ['buzzz esp', BUZZZES],
    ['champ firebird', ['Firebird']],
    ['halo wraith', ['Wraith']],
    ['wraith halo', ['Wraith']],
    ['opto halo', ['Halo']],
    ['z zone', ZONES],
    ['buzzz big z ss', ['Buzzz SS']],
  ],
  'other words around it': [
    ['171g red sidewinder', ['Sidewinder']],
    ['2022 tour series zone', [...ZONES, 'Ozone']],
    ['envy putter', ['Envy']],
    ['harp midrange', ['Harp']],
    ['Paul McBeth ESP Luna 173-174g', ['Luna']],
    ['WTB Ken Climo 12x Star Wraith 9/10 $25 shipped', ['Wraith']],
    ['roc3 max weight', ['Roc3']],
    ['eagle mcmahon md3', ['MD3', 'Eagle']],
  ],
  'one slip': [
    ['destoryer', ['Destroyer']],
    ['thunderbrd', ['Thunderbird']],
    ['buzz', BUZZZES],
    ['judgge', ['Judge']],
    ['invy', ['Envy']],
    ['captians raptor', ["Captain's Raptor"]],
    ['halo wriath', ['Wraith']],
    ['red sidewindr', ['Sidewinder']],
    ['innova wrath', ['Wraith']],
    ['kastaplats', ['Stål']],
    ['vikng', ['Viking', 'Axe', 'Rune']],
    ['destory', ['Destroyer']],
    ['sydewindr', ['Sidewinder']],
  ],
  'part of a name': [
    ['bird', ['Firebird', 'TeeBird', 'Thunderbird']],
    ['de', ['Destroyer', 'Defy']],
    ['star de', ['Destroyer']],
    ['innova d', ['Destroyer']],
    ['classic j', ['Classic Roc', 'Judge']],
    ['zone o', ['Zone OS']],
    ['paul mcbeth lun', ['Luna']],
    ['red', ['Redwood']],
  ],
  'no mold named': [
    ['axiom', ['Defy', 'Envy', 'Wrath']],
    ['viking', ['Viking', 'Axe', 'Rune']],
    ['viking discs', ['Axe', 'Rune']],
    ['agl', ['Baobab', 'Redwood', 'Eagle']],
    ['esp', ['Buzzz', 'Zone', 'Trespass']],
    ['innova champion', ['Destroyer', 'Firebird', 'Roc3', 'Wraith']],
    ['discraft putters', ['Luna', 'Zone', 'Zone OS']],
    ['understable mid-range', ['Buzzz SS']],
  ],
  'guesses never outrank or pad real matches': [
    ['destroyer', ['Destroyer']],
    ['disctroyer', ['Stork']],
    ['wrath', ['Wrath']],
    ['star wrath', ['Wrath']],
    ['paul halo', ['Halo']],
    ['tor halo', ['Halo']],
    ['paul mcbeth', []],
    ['innova qqqq', []],
    ['qqqq', []],
    ['%', []],
    ['.*', []],
    ['175g', []],
    ['constructor __proto__', []],
  ],
};

describe.each(Object.entries(RESULTS_BY_KIND))('%s', (kind, results) => {
  test.each(results)('%j finds %j', (q, names) => {
    expect(namesFound({ q })).toEqual(names);
  });
});

test.each([
  ['DGA', ['Midgard', 'midrange', '5 5 0 1']],
  ['EV-7', ['Magic', 'putter', '2 3 -1 0', 'Evolution']],
  ['Storm Disc Golf', ['Axe', 'midrange', '4 3 0 1', 'Storm']],
])('%j lists that brand and not %j', (brand, lookAlike) => {
  const molds = [moldOf(brand, ['Own', 'putter', '2 3 0 1']), moldOf('Other', lookAlike)];
  const brands = [brand, 'Other'].map((name) => ({ id: name, name }));
  expect(namesOf(searchCatalog({ molds, brands, plastics: [] }, { q: brand }).molds)).toEqual(['Own']);
});
