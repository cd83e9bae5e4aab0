import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, test } from 'vitest';

import { PLASTIC_FAMILIES, buildGapReport } from '@bagwright/discs';

import { readCatalogFolder } from '../../apps/server/services/import.read.service.js';

const folder = path.resolve(import.meta.dirname, '../../apps/server/data');
const { rows, problems, notes } = await readCatalogFolder(folder);
const molds = rows.filter((row) => row.table === 'molds');
const plastics = rows.filter((row) => row.table === 'plastics');
const brands = new Set(molds.map((mold) => mold.brand));

test('the import reads every row, and no row is repeated', () => {
  expect([...problems, ...notes]).toEqual([]);
  const names = rows.map(({ table, brand, name }) => `${table}/${brand}/${name}`.toLowerCase());
  expect(new Set(names).size).toBe(rows.length);
});

test('it holds at least 400 molds from 25 brands, and its README gives the true counts', async () => {
  expect(molds.length).toBeGreaterThanOrEqual(400);
  expect(brands.size).toBeGreaterThanOrEqual(25);
  expect(await readFile(path.join(folder, 'README.md'), 'utf8'))
    .toContain(`${molds.length} molds from ${brands.size} brands, and ${plastics.length} plastics`);
});

test('every Gap Report cell has a mold to fill it', () => {
  const cells = buildGapReport(molds).rows.flatMap((row) => row.cells);
  expect(cells.map((cell) => cell.status)).toEqual(Array(15).fill('filled'));
});

test.each(PLASTIC_FAMILIES)('the %s family can be compared across brands', (family) => {
  const inFamily = plastics.filter((plastic) => plastic.family === family);
  expect(new Set(inFamily.map((plastic) => plastic.brand)).size).toBeGreaterThan(1);
});

test('every plastic belongs to a brand with molds, and molds list only their brand\'s plastics', () => {
  expect(plastics.filter((plastic) => !brands.has(plastic.brand))).toEqual([]);
  const known = new Set(plastics.map(({ brand, name }) => `${brand} ${name}`));
  const listed = molds.flatMap((mold) => (mold.plastics ?? []).map((name) => `${mold.brand} ${name}`));
  expect(listed.filter((plastic) => !known.has(plastic))).toEqual([]);
});
