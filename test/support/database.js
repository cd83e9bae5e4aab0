import { randomBytes } from 'node:crypto';

import { openPool } from '../../apps/server/lib/database.js';
import { migrate } from '../../apps/server/lib/migrations.js';
import { importCatalog } from '../../apps/server/services/catalog.import.service.js';
import { administer, createDatabase, localDatabaseUrl } from '../../dev/database.js';

/** A new database with no tables, on the development database's server. */
export async function createEmptyDatabase() {
  const name = `bagwright_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  const databaseUrl = localDatabaseUrl(name);
  const pool = await openPool(databaseUrl);
  return {
    name,
    databaseUrl,
    pool,
    sql: (text, values) => pool.query(text, values),
    async drop() {
      await pool.end();
      await administer(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

/** A new, migrated database, holding the catalog in `catalogDir` if one is given. */
export async function createCatalogDatabase(catalogDir) {
  const database = await createEmptyDatabase();
  try {
    await migrate(database.pool);
    if (catalogDir) await importCatalog(database.pool, catalogDir);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}
