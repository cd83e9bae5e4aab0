import fc from 'fast-check';
import { expect, test } from 'vitest';

import { MAX_QUERY_LENGTH, SEARCH_MODES, detailsFromQuery, searchCatalog } from '../../src/index.js';
import { catalog } from './fixture.js';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 300 });

const mold = fc.constantFrom(...catalog.molds);
const plasticNames = [...catalog.molds.flatMap(({ plastics }) => plastics), 'Nexus'];
const word = fc.constantFrom(
  ...catalog.molds.flatMap(({ name, brandId, type }) => [name, brandId, type]),
  ...plasticNames,
);
const wordStart = fc.tuple(word, fc.integer({ min: 1, max: 10 }))
  .map(([text, length]) => text.slice(0, length));
const anyText = fc.oneof(
  fc.array(wordStart, { maxLength: 2 }).map((words) => words.join(' ')),
  fc.array(wordStart, { maxLength: 50, size: 'max' }).map((words) => words.join(' ')),
  fc.string({ unit: 'binary', maxLength: MAX_QUERY_LENGTH, size: 'max' }),
);
const criteria = fc.record({
  q: anyText,
  mode: fc.constantFrom(...SEARCH_MODES),
  fadeMax: fc.integer({ min: 0, max: 6 }),
}, { requiredKeys: [] });
const inAnyOrder = (items) => fc.shuffledSubarray([...items], { minLength: items.length });

test('every mold comes first for its own name', () => {
  const firsts = catalog.molds.map(({ name }) => searchCatalog(catalog, { q: name }).molds[0]);
  expect(firsts).toEqual(catalog.molds);
});

test('a mold comes first with its brand, plastic, color and weight in any order', () => {
  const described = mold.chain((wanted) => fc.tuple(
    fc.constant(wanted),
    inAnyOrder([wanted.name, wanted.brandId, wanted.plastics.at(-1) ?? '', 'blue', '172g']),
  ));
  holds(described, ([wanted, words]) => {
    const q = words.join(' ');
    expect(searchCatalog(catalog, { q }).molds[0]).toBe(wanted);
    expect(detailsFromQuery(catalog, q, wanted))
      .toEqual({ plastic: wanted.plastics.at(-1) ?? null, weightGrams: 172 });
  });
});

test('pages join up into the whole list, with no mold twice', () => {
  holds(criteria, fc.integer({ min: 1, max: 9 }), (given, limit) => {
    const { total, molds } = searchCatalog(catalog, given);
    const pages = Array.from({ length: Math.ceil(total / limit) }, (_, page) => (
      searchCatalog(catalog, { ...given, limit, offset: page * limit }).molds
    ));
    expect(pages.flat()).toEqual(molds);
    expect(new Set(molds).size).toBe(total);
  });
});

test("the order of the catalog's rows never shows", () => {
  holds(criteria, inAnyOrder(catalog.molds), inAnyOrder(catalog.brands), (given, molds, brands) => {
    const shuffled = { ...catalog, molds, brands };
    expect(searchCatalog(shuffled, given)).toEqual(searchCatalog(catalog, given));
  });
});

test("a plastic that is filled in is always in the catalog's spelling", () => {
  holds(anyText, mold, (q, chosen) => {
    expect([null, 'Halo', ...plasticNames]).toContain(detailsFromQuery(catalog, q, chosen).plastic);
  });
});
