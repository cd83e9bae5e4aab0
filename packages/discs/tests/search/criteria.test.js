import { describe, expect, test } from 'vitest';

import { prepareSearch, searchCatalog } from '../../src/index.js';
import { catalog, moldNamed, moldOf, namesFound, namesOf } from './fixture.js';

describe('filters', () => {
  test.each([
    [{ brandIds: ['Westside', 'Viking Discs'] }, ['Axe', 'Harp', 'Rune']],
    [{ brandIds: ['No such brand'] }, []],
    [{ speedMin: 7, speedMax: 9, fadeMax: 1 }, ['FD', 'Leopard3', 'Maul', 'Ozone', 'River', 'Sidewinder']],
    [{ fadeMax: 0 }, ['Hydrogen', 'Rune']],
    [{ turnMin: -0.5, turnMax: -0.5 }, ['Halo', 'Trespass', 'Wrath']],
    [{ glideMax: 1 }, ['Baobab']],
    [{ type: 'putter', brandIds: ['Innova'] }, ['Classic Roc']],
    [{ stability: 'neutral', speedMin: 6.5, speedMax: 9 }, ['FD', 'River', 'Stork', 'Viking', 'Wrath']],
    [{ q: 'roc', speedMin: 4, speedMax: 4 }, ['Roc', 'Roc+', 'Croc']],
  ])('%j finds %j', (criteria, names) => {
    expect(namesFound(criteria)).toEqual(names);
  });

  test('empty values filter nothing', () => {
    const criteria = { q: '  ', brandIds: [], type: null, stability: null, speedMin: null };
    expect(searchCatalog(catalog, criteria).total).toBe(48);
  });

  test('a hidden match is not replaced by a look-alike', () => {
    expect(namesFound({ q: 'wraith', brandIds: ['Axiom'] })).toEqual([]);
  });
});

test('brand mode orders by name, even with text', () => {
  expect(namesFound({ mode: 'brand', brandIds: ['Innova'], q: 'roc' }))
    .toEqual(['Classic Roc', 'Croc', 'Roc', 'Roc+', 'Roc3']);
});

describe('a page', () => {
  test("holds the catalog's own molds, their brands once each, and the total", () => {
    const page = searchCatalog(catalog, { offset: 1, limit: 3 });
    expect(page.total).toBe(48);
    expect(namesOf(page.molds)).toEqual(['Baobab', 'Buzzz', 'Buzzz SS']);
    expect(page.molds[0]).toBe(moldNamed('Baobab'));
    expect(namesOf(page.brands)).toEqual(['Above Ground Level', 'Discraft']);
  });

  test('past the end is empty and keeps the total', () => {
    expect(searchCatalog(catalog, { q: 'roc', offset: 5 })).toEqual({ total: 5, molds: [], brands: [] });
  });

  test('holds 50 molds unless told otherwise', () => {
    const molds = Array.from({ length: 60 }, (_, n) => moldOf('Innova', [`X${n}`, 'putter', '2 3 0 1']));
    const page = searchCatalog({ ...catalog, molds });
    expect([page.total, page.molds.length, page.molds.at(-1).name]).toEqual([60, 50, 'X49']);
  });
});

describe('the text index', () => {
  test('is built once, and not for a search without text', () => {
    let builds = 0;
    const watched = {
      molds: [...catalog.molds],
      brands: catalog.brands,
      get plastics() {
        builds += 1;
        return catalog.plastics;
      },
    };
    searchCatalog(watched, { q: '', type: 'putter' });
    expect(builds).toBe(0);
    prepareSearch(watched);
    expect(builds).toBe(1);
    searchCatalog(watched, { q: 'roc' });
    expect(builds).toBe(1);
  });

  test('follows a new catalog, and leaves the old one as it was', () => {
    const molds = [...catalog.molds, moldOf('Axiom', ['青龙', 'putter', '2 4 0 1'])];
    expect(namesOf(searchCatalog({ ...catalog, molds }, { q: '青龙' }).molds)).toEqual(['青龙']);
    expect(namesFound({ q: '青龙' })).toEqual([]);
  });

  test('of an empty catalog finds nothing', () => {
    expect(searchCatalog({ molds: [], brands: [], plastics: [] }, { q: 'roc putter' }))
      .toEqual({ total: 0, molds: [], brands: [] });
  });

  test('takes a name that has no letters', () => {
    const molds = [moldOf('Axiom', ['???', 'putter', '2 4 0 1', '!'])];
    expect(namesOf(searchCatalog({ ...catalog, molds }, { q: 'axiom' }).molds)).toEqual(['???']);
  });
});
