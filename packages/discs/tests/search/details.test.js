import { expect, test } from 'vitest';

import { detailsFromQuery } from '../../src/index.js';
import { catalog, moldNamed, moldOf } from './fixture.js';

test.each([
  ['star wraith 175g', 'Wraith', 'Star', 175],
  ['champ firebird', 'Firebird', 'Champion', null],
  ['champoin firebird', 'Firebird', 'Champion', null],
  ['168 grams wraith halo star', 'Wraith', 'Halo Star', 168],
  ['halo destroyer', 'Destroyer', 'Halo Star', null],
  ['halo wraith', 'Wraith', 'Halo', null],
  ['nexus roc 180', 'Roc', 'Nexus', 180],
  ['big z buzzz 177+', 'Buzzz', 'Big Z', 177],
  ['ti buzzz', 'Buzzz', 'Titanium', null],
  ['z zone', 'Zone', 'Z', null],
  ['sline fd3', 'FD3', 'S-Line', null],
  ['starwraith', 'Wraith', 'Star', null],
  ['wraith175g', 'Wraith', null, 175],
  ['Paul McBeth ESP Zone 173-174g', 'Zone', 'ESP', 174],
  ['pa3 300 soft 174', 'PA-3', '300 Soft', 174],
  ['pa3 400g', 'PA-3', '400G', null],
  ['pa3 200', 'PA-3', '200', null],
  ['pa3 200g', 'PA-3', null, 200],
  ['star starfire', 'Starfire', 'Star', null],
  ['roc 100g', 'Roc', null, 100],
])('%j fills in the %s with %j and %j', (q, name, plastic, weightGrams) => {
  expect(detailsFromQuery(catalog, q, moldNamed(name))).toEqual({ plastic, weightGrams });
});

test.each([
  [undefined, 'Wraith'],
  ['', 'Wraith'],
  ['innova wraith', 'Wraith'],
  ['star', 'Starfire'],
  ['supreme fugitive', 'Supreme Fugitive'],
  ['star zone', 'Zone'],
  ['2022 tour series harp', 'Harp'],
  ['luna putter', 'Luna'],
  ['world champion destroyer', 'Destroyer'],
  ['stan destroyer', 'Destroyer'],
  ['eagle x', 'Eagle'],
  ['roc 99g', 'Roc'],
  ['roc 201g', 'Roc'],
  ['roc 174.6g', 'Roc'],
  ['roc $150', 'Roc'],
  ['roc 120/500', 'Roc'],
])('%j fills in nothing for the %s', (q, name) => {
  const details = detailsFromQuery(catalog, q, moldNamed(name));
  expect(details).toEqual({ plastic: null, weightGrams: null });
});

test('a mold newer than the catalog brings its own plastics', () => {
  const mold = moldOf('New brand', ['Comet', 'midrange', '5 5 -1 1', 'Stardust']);
  expect(detailsFromQuery(catalog, 'stardust comet 177', mold))
    .toEqual({ plastic: 'Stardust', weightGrams: 177 });
});

test.each([
  ['champion fl', 'FL', 'Champion'],
  ['kc pro aviar', 'KC Aviar', 'KC Pro'],
  ['kc aviar', 'KC Aviar', null],
])('%j, for the %s whose name is in a plastic, fills in %j', (q, name, plastic) => {
  const mold = moldOf('Innova', [name, 'putter', '2 3 0 2', 'Champion', 'Metal Flake Champion', 'Pro', 'KC Pro']);
  expect(detailsFromQuery(catalog, q, mold).plastic).toBe(plastic);
});
