import { describe, expect, test } from 'vitest';

import { searchCatalog, similarMolds } from '../../src/index.js';
import { catalog, moldNamed, moldOf, namesFound, namesOf } from './fixture.js';

describe('similar discs', () => {
  test('are the closest ten without the disc itself, ties by brand and then by name', () => {
    const zone = moldNamed('Zone');
    expect(namesOf(similarMolds(catalog, zone, zone.id))).toEqual([
      'Harp',
      'Luna', 'Roc', 'Roc+',
      'Envy', 'Supreme Fugitive', 'Croc', 'Roc3', 'Axe',
      'Classic Roc',
    ]);
  });

  test('stay within one speed, however few that leaves', () => {
    const flight = { speed: 14, glide: 5, turn: -1, fade: 3 };
    expect(namesOf(similarMolds(catalog, flight))).toEqual(['Halo']);
    expect(similarMolds(catalog, { ...flight, speed: 14.5 })).toEqual([]);
  });

  test("tie by the brand's name, not its id, and last by the mold's id", () => {
    const twin = (id, brandId) => ({ ...moldOf(brandId, ['Twin', 'putter', '2 3 0 1']), id });
    const twins = {
      molds: [twin('m1', 'b1'), twin('m3', 'b2'), twin('m2', 'b2')],
      brands: [{ id: 'b1', name: 'Zenith' }, { id: 'b2', name: 'älv' }],
      plastics: [],
    };
    expect(similarMolds(twins, twins.molds[0]).map(({ id }) => id)).toEqual(['m2', 'm3', 'm1']);
  });
});

describe('similar to criteria', () => {
  const similarTo = (criteria) => namesFound({ mode: 'similar', ...criteria });

  test('ranks by the midpoints of moved sliders, and does not filter by them', () => {
    expect(similarTo({ speedMin: 1, speedMax: 2, fadeMin: 2, fadeMax: 4 }))
      .toEqual(['Champ', 'Judge', 'Hydrogen', 'Rune']);
  });

  test('takes a missing bound as the end stop', () => {
    expect(similarTo({ speedMin: 11 })).toEqual(['Halo', 'Redwood', 'Trespass', 'Destroyer']);
  });

  test('allows any speed while that slider is unmoved, and stops at ten', () => {
    const page = searchCatalog(catalog, { mode: 'similar', fadeMin: 5, limit: 3 });
    expect(namesOf(page.molds)).toEqual(['Baobab', 'Zone OS', 'Max']);
    expect(page.total).toBe(10);
  });

  test('still obeys the other filters', () => {
    expect(similarTo({ fadeMax: 0, brandIds: ['Discraft'], type: 'fairway' }))
      .toEqual(['Raptor', "Captain's Raptor"]);
    expect(similarTo({ fadeMax: 4, q: 'roc' })).toEqual(['Classic Roc', 'Roc', 'Roc+', 'Roc3', 'Croc']);
  });
});
