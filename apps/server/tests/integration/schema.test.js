import { DISC_TYPES, PLASTIC_FAMILIES } from '@bagwright/discs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createCatalogDatabase } from '../../../../test/support/database.js';
import { CATALOG_RANGES } from '../../lib/catalogRanges.js';
import { readCatalog, selectVersion } from '../../services/catalog.read.service.js';
import { SAMPLE_DIR, databaseWith, eventually } from '../support.js';

let database;
beforeAll(async () => {
  database = await createCatalogDatabase(SAMPLE_DIR);
});
afterAll(() => database.drop());

const version = () => selectVersion(database.pool);
const setOnHeron = (change) => database.sql(`UPDATE molds SET ${change} WHERE name = 'Heron'`);

async function begin(pool = database.pool) {
  const client = await pool.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN');
  return client;
}

describe('constraints', () => {
  test.each(Object.entries(CATALOG_RANGES))("hold %s to the app's range and half steps", async (key, { min, max }) => {
    for (const value of [min, min + 0.5, max]) await setOnHeron(`${key} = ${value}`);
    for (const value of [min - 0.5, max + 0.5, min + 0.25, "'NaN'"]) {
      await expect(setOnHeron(`${key} = ${value}`)).rejects.toThrow('violates check constraint');
    }
  });

  test("take the app's types and families, and no others", async () => {
    const setFamily = (family) => database.sql('UPDATE plastics SET family = $1', [family]);
    for (const type of DISC_TYPES) await setOnHeron(`type = '${type}'`);
    for (const family of PLASTIC_FAMILIES) await setFamily(family);
    await expect(setOnHeron("type = 'driver'")).rejects.toThrow('molds_type_check');
    await expect(setFamily('shiny')).rejects.toThrow('plastics_family_check');
  });

  test.each([
    ["name = ''", 'name_is_trimmed'],
    ["name = '\u00A0'", 'name_is_trimmed'],
    ["name = 'Wren '", 'name_is_trimmed'],
    ["name = 'WREN'", 'mold_name_is_unique_in_brand'],
    ["name = 'Keeper’s Owl'", 'mold_name_is_unique_in_brand'],
    ["plastics = '{Pro,pro}'", 'plastics_are_distinct'],
    ["plastics = '{Pro,NULL}'", 'plastics_are_distinct'],
    ["plastics = '{{Pro},{Lite}}'", 'plastics_are_distinct'],
    ["released_on = 'infinity'", 'released_on'],
    ["brand_id = 'none'", 'foreign key'],
    ["id = 'other'", 'An id cannot change'],
  ])('refuse %s', (change, cause) => expect(setOnHeron(change)).rejects.toThrow(cause));

  test('refuse a brand repeated in other case, and deleting one that has molds', async () => {
    await expect(database.sql("INSERT INTO brands (name) VALUES ('BJÖRK DISCS')")).rejects.toThrow('brand_name_is_unique');
    await expect(database.sql("DELETE FROM brands WHERE name = 'Alder'")).rejects.toThrow('foreign key');
  });
});

test('a rename keeps its id, and the old name can then go to a new row', async () => {
  const idOf = async (statement) => (await database.sql(`${statement} RETURNING id`)).rows[0].id;
  const id = await idOf("INSERT INTO brands (name) VALUES ('Cedar')");
  expect(await idOf("UPDATE brands SET name = 'Red Cedar' WHERE name = 'Cedar'")).toBe(id);
  expect(await idOf("INSERT INTO brands (name) VALUES ('Cedar')")).not.toBe(id);
});

describe('publishing', () => {
  test.each([
    "INSERT INTO brands (name) VALUES ('Elm')",
    "UPDATE molds SET fade = 2 WHERE name = 'Wren'",
    "DELETE FROM plastics WHERE name = '400'",
    'TRUNCATE plastics',
  ])('%s raises the version', async (statement) => {
    const before = await version();
    await database.sql(statement);
    expect(await version()).toBeGreaterThan(before);
  });

  test.each([
    'UPDATE molds SET speed = speed',
    'DELETE FROM molds WHERE false',
    'BEGIN; DELETE FROM molds; ROLLBACK',
  ])('%s changes nothing', async (statement) => {
    const before = await readCatalog(database.pool);
    await database.sql(statement);
    expect(await readCatalog(database.pool)).toEqual(before);
  });

  test('an edit sets updated_at on that mold alone', async () => {
    await database.sql("UPDATE molds SET glide = CASE name WHEN 'PX-3' THEN 1 ELSE glide END");
    const { rows } = await database.sql('SELECT name FROM molds WHERE updated_at = (SELECT max(updated_at) FROM molds)');
    expect(rows).toEqual([{ name: 'PX-3' }]);
  });

  test('two editors never wait for each other, and each commit counts in either order', async () => {
    const [early, late] = [await begin(), await begin()];
    await early.query("INSERT INTO brands (name) VALUES ('Early')");
    await late.query("INSERT INTO brands (name) VALUES ('Late')");
    for (const editor of [late, early]) {
      const before = await version();
      await editor.query('COMMIT');
      expect(await version()).toBeGreaterThan(before);
    }
  });

  test('a database rebuilt an hour later is newer than the much edited one', async () => {
    await database.sql("UPDATE publications SET published_at = published_at - interval '1 hour'");
    const rebuilt = await databaseWith(SAMPLE_DIR);
    expect(await selectVersion(rebuilt.pool)).toBeGreaterThan(await version());
  });

  test('a read during a truncate and reload waits for it, and never makes it fail', async () => {
    const { pool, sql } = await databaseWith(SAMPLE_DIR);
    const editor = await begin(pool);
    await editor.query('CREATE TEMP TABLE m AS TABLE molds; CREATE TEMP TABLE b AS TABLE brands; TRUNCATE molds');
    const reading = readCatalog(pool);
    await eventually(async () => {
      const waiting = await sql("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'");
      expect(waiting.rowCount).toBe(1);
    });

    await editor.query('TRUNCATE brands CASCADE; INSERT INTO brands TABLE b; INSERT INTO molds TABLE m; COMMIT');
    const read = await reading;
    expect(read.catalog.molds).toHaveLength(6);
    expect(read.version).toBe(await selectVersion(pool));
  });
});
