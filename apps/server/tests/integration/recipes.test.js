import { readFileSync } from 'node:fs';

import { expect, test } from 'vitest';

import { readCatalog } from '../../services/catalog.read.service.js';
import { databaseWith, fromRoot } from '../support.js';

const recipes = readFileSync(fromRoot('docs/catalog.md'), 'utf8').split(/^#+ /m)
  .map((section) => ({ title: section.split('\n')[0], statements: /```sql\n(.*?)```/s.exec(section)?.[1] }))
  .filter(({ statements }) => statements);

const OUTCOMES = {
  'Add a brand with its first mold': {
    brands: [{ name: 'Example Discs', active: true }],
    molds: [{ name: 'Pathfinder', speed: 7, releasedOn: '2027-03-01' }],
  },
  'Add a plastic and list it on a mold': { plastics: [{ name: 'Tough' }], molds: [{ plastics: ['Tough'] }] },
  'Correct flight numbers': { molds: [{ turn: -1.5, fade: 2 }] },
  'Rename a mold': { molds: [{ name: 'Wayfinder' }] },
  'Rename a plastic': { plastics: [{ name: 'Rugged' }], molds: [{ plastics: ['Rugged'] }] },
  'Take a plastic off a mold': { molds: [{ plastics: [] }] },
  'Mark a brand inactive': { brands: [{ active: false }], molds: [{ name: 'Wayfinder' }] },
  'Remove a mold': { molds: [] },
};

test('each SQL recipe in docs/catalog.md does what its heading says, and publishes', async () => {
  expect(recipes.map(({ title }) => title)).toEqual([...Object.keys(OUTCOMES), 'See the published version']);
  const { pool, sql } = await databaseWith();

  let published = 0;
  for (const { title, statements } of recipes.slice(0, -1)) {
    await sql(statements);
    const { version, catalog } = await readCatalog(pool);
    expect(catalog, title).toMatchObject(OUTCOMES[title]);
    expect(version, title).toBeGreaterThan(published);
    published = version;
  }
  expect((await sql(recipes.at(-1).statements)).rows).toEqual([{ version: published }]);
});
