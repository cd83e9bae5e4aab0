import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createCatalogDatabase } from '../../../../test/support/database.js';
import { importCatalog } from '../../services/catalog.import.service.js';
import { readCatalog } from '../../services/catalog.read.service.js';
import { MOLD_HEADER, SAMPLE_DIR, databaseWith, folderWith, sampleText } from '../support.js';

const HERON = 'Alder,Heron,distance,12,5,-1,3';

let database;
let first;
beforeAll(async () => {
  database = await createCatalogDatabase();
});
beforeEach(async () => {
  await database.sql('DELETE FROM molds; DELETE FROM plastics; DELETE FROM brands; DELETE FROM former_names');
  first = await importCatalog(database.pool, SAMPLE_DIR);
});
afterAll(() => database.drop());

const read = () => readCatalog(database.pool);
const moldNamed = async (name) => (await read()).catalog.molds.find((mold) => mold.name === name);
const importFiles = (files) => importCatalog(database.pool, folderWith(files));
const moldsFile = (...rows) => ({ 'molds.csv': [`${MOLD_HEADER},plastics,released_on`, ...rows].join('\n') });

async function refusalOf(files) {
  const before = await read();
  const { message } = await importFiles(files).then(() => ({ message: 'imported' }), (error) => error);
  expect(await read()).toEqual(before);
  return message;
}

test('a first import adds everything, under the ids that any database gives', async () => {
  expect(first.changed).toBe(true);
  expect(Object.values(first.counts).map(({ added }) => added)).toEqual([2, 6, 3]);
  expect(await moldNamed('Heron')).toEqual({
    id: 'ZGMN40ep',
    brandId: 'pVE9ZC',
    name: 'Heron',
    type: 'distance',
    speed: 12,
    glide: 5,
    turn: -1,
    fade: 3,
    plastics: ['Pro', 'Lite'],
    releasedOn: '2023-05-21',
    updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ$/),
  });
});

test.each([
  ['the same files', { 'molds.csv': sampleText('molds.csv'), 'plastics.csv': sampleText('plastics.csv') }],
  ['the same in capitals', { 'MOLDS.CSV': sampleText('molds.csv').toUpperCase() }],
  ['a file with fewer rows and no optional columns', { 'molds.csv': `${MOLD_HEADER}\n${HERON}` }],
  ['empty optional cells', moldsFile(`${HERON},,`)],
  ['words for nothing', moldsFile(`${HERON},N/A,-`)],
  ['fewer plastics', moldsFile(`${HERON},Lite,`)],
])('importing %s changes nothing, the version included', async (_, files) => {
  const before = await read();
  expect(await importFiles(files)).toMatchObject({
    changed: false,
    counts: { molds: { added: 0, updated: 0 } },
  });
  expect(await read()).toEqual(before);
});

test('a later import adds and updates in one publish', async () => {
  const publications = async () => (await database.sql('TABLE publications')).rowCount;
  const before = await publications();
  const { counts } = await importFiles({
    ...moldsFile('alder,heron,fairway,9,5,0,3,glow|PRO,2024-01-31', 'Alder,Wren,mid,4,4,0,3,,', 'Cedar,Heron,putter,2,3,0,1,,'),
    'plastics.csv': 'brand,name,family\nAlder,Glow,other\nAlder,Lite,grip',
  });

  expect(counts).toEqual({
    brands: { added: 1, updated: 0, unchanged: 1 },
    molds: { added: 1, updated: 1, unchanged: 1 },
    plastics: { added: 1, updated: 1, unchanged: 0 },
  });
  expect(await publications()).toBe(before + 1);
  const { molds } = (await read()).catalog;
  expect(molds).toHaveLength(7);
  expect(molds.find(({ id }) => id === 'ZGMN40ep')).toMatchObject({
    name: 'Heron', type: 'fairway', speed: 9, turn: 0, plastics: ['Pro', 'Lite', 'Glow'], releasedOn: '2024-01-31',
  });
});

test('a new brand takes its commonest spelling', async () => {
  await importFiles(moldsFile(...['CEDAR,A', 'Cedar,B', 'Cedar,C'].map((start) => `${start},putter,2,3,0,1`)));
  expect((await read()).catalog.brands.map(({ name }) => name)).toEqual(['Alder', 'Björk Discs', 'Cedar']);
});

test('text stays text', async () => {
  const name = "x'); DROP TABLE molds; -- \\$1";
  await importFiles(moldsFile(`__proto__,${name},putter,2,3,0,1,{a}|NULL`));
  expect(await moldNamed(name)).toMatchObject({ plastics: ['{a}', 'NULL'] });
});

test('two imports at once add each row once', async () => {
  const files = moldsFile('Cedar,Lark,putter,2,3,0,1');
  const results = await Promise.all([importFiles(files), importFiles(files)]);
  expect(results.map(({ counts }) => counts.molds.added).sort()).toEqual([0, 1]);
});

test('a failure while writing leaves nothing behind', async () => {
  const { pool, sql } = await databaseWith();
  await sql('ALTER TABLE molds ADD CONSTRAINT no_drivers CHECK (speed < 10)');
  await expect(importCatalog(pool, SAMPLE_DIR)).rejects.toThrow('no_drivers');
  expect(await readCatalog(pool))
    .toEqual({ version: 0, catalog: { molds: [], brands: [], plastics: [] } });
});

describe('nothing is imported', () => {
  test('with bad rows, which are all listed', async () => {
    const message = await refusalOf({
      ...moldsFile('Cedar,Lark,putter,2,3,0,1', 'Cedar,,putter,16,3,0,1', 'cedar,LARK,putter,2,3,0,2'),
      'plastics.csv': 'brand,name,family\n\nCedar,Soft,',
    });
    expect(message.split('\n')).toEqual([
      'molds.csv line 3: name is empty',
      'molds.csv line 3: speed "16" is not from 1 to 15',
      'molds.csv line 4: cedar "LARK" is already on line 2',
      'plastics.csv line 3: family is empty',
      'Found 4 problems; nothing was imported.',
    ]);
  });

  const rename = (table, from, to) => `UPDATE ${table} SET name = '${to}' WHERE name = '${from}';`;
  test.each([
    ['a renamed mold', rename('molds', 'Heron', 'Egret'), HERON, '"Heron" has since been renamed to "Egret"'],
    [
      'a mold renamed twice', rename('molds', 'Wren', 'Tit') + rename('molds', 'Tit', 'Finch'),
      'Alder,Tit,midrange,4,4,0,3', '"Tit" has since been renamed to "Finch"',
    ],
    ['a renamed brand', rename('brands', 'Alder', 'Aspen'), HERON, '"Alder" has since been renamed to "Aspen"'],
    ['a renamed plastic', rename('plastics', 'Pro', 'Tour'), `${HERON},Pro`, '"Pro" has since been renamed to "Tour"'],
    [
      'a moved mold', "UPDATE molds SET brand_id = (SELECT id FROM brands WHERE name <> 'Alder')",
      HERON, '"Heron" has since been moved to Björk Discs',
    ],
  ])('when the file names %s', async (_, edit, row, cause) => {
    await database.sql(edit);
    expect(await refusalOf(moldsFile(row))).toContain(`molds.csv line 2: ${cause}`);
  });

  test.each([
    [['Björk Discs,PX3'], '"PX3" looks like "PX-3" in the database'],
    [['Björk Discs,Alg'], '"Alg" looks like "Älg"'],
    [['Bjork,Lark'], '"Bjork" looks like "Björk Discs"'],
    [['Alder Disc Golf,Heron'], '"Alder Disc Golf" looks like "Alder"'],
    [['Cedar,Lark', 'Cedar.,Swift'], 'line 3: "Cedar." looks like "Cedar" in molds.csv line 2'],
  ])('when %j would list something twice', async (starts, cause) => {
    expect(await refusalOf(moldsFile(...starts.map((start) => `${start},putter,2,3,0,1`)))).toContain(cause);
  });

  test('from an oversized file, or a folder without the files', async () => {
    expect(await refusalOf({ 'molds.csv': Buffer.alloc(10_000_001) })).toContain('molds.csv: the file is larger than 10 MB');
    expect(await refusalOf({ 'discs.csv': '' })).toContain('holds neither molds.csv nor plastics.csv');
  });
});

test('a doubted name is accepted once it has been added in SQL', async () => {
  await database.sql(`
    UPDATE molds SET name = 'He-Ron' WHERE name = 'Heron';
    INSERT INTO molds (brand_id, name, type, speed, glide, turn, fade) VALUES ('pVE9ZC', 'Heron', 'putter', 2, 3, 0, 1)`);
  const { counts } = await importFiles(moldsFile(HERON));
  expect(counts.molds).toEqual({ added: 0, updated: 1, unchanged: 0 });
});
