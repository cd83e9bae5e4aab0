import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { escapeIdentifier } from 'pg';

import { withDefaultUser, withPool } from '../apps/server/lib/database.js';
import { OperatorError } from '../apps/server/lib/errors.js';
import { migrate } from '../apps/server/lib/migrations.js';
import { resolveTypedPath } from '../apps/server/lib/paths.js';
import { databaseSettings, readSettings } from '../apps/server/lib/settings.js';
import { importCatalog } from '../apps/server/services/catalog.import.service.js';
import { readCatalog } from '../apps/server/services/catalog.read.service.js';

const LOCAL_DATABASE_URL = 'postgres://127.0.0.1:5432/bagwright_dev';
const NO_SUCH_DATABASE = '3D000';

export const STARTER_CATALOG_DIR = fileURLToPath(new URL('../apps/server/data', import.meta.url));
const FULL_CATALOG_DIR = fileURLToPath(new URL('../../shared/catalog', import.meta.url));

/** CATALOG_DIR if set, else the full catalog if it lies beside the checkout, else the starter. */
export function chooseCatalogDir() {
  if (process.env.CATALOG_DIR) return resolveTypedPath(process.env.CATALOG_DIR);
  return existsSync(FULL_CATALOG_DIR) ? FULL_CATALOG_DIR : STARTER_CATALOG_DIR;
}

/** The development database's address or, given a name, that of another on the same server. */
export function localDatabaseUrl(name) {
  const { DATABASE_URL = LOCAL_DATABASE_URL } = readSettings(databaseSettings.partial());
  const url = new URL(DATABASE_URL);
  if (name) url.pathname = `/${name}`;
  return withDefaultUser(url);
}

/** Runs a statement about a database from outside it. */
export const administer = (sql) => withPool(localDatabaseUrl('postgres'), (pool) => pool.query(sql));

export async function createDatabase(name) {
  try {
    await administer(`CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`);
  } catch (cause) {
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(
      `Can't create the database ${name} (${cause.message}); name a user who can in DATABASE_URL.`,
      { cause },
    );
  }
}

async function fill(pool) {
  await migrate(pool);
  const { catalog } = await readCatalog(pool);
  if (catalog.molds.length > 0 && !process.env.CATALOG_DIR) return { catalog };
  const importedFrom = chooseCatalogDir();
  await importCatalog(pool, importedFrom);
  return { ...await readCatalog(pool), importedFrom };
}

/** Creates, migrates and fills the development database, as far as each is needed. */
export async function prepareDevDatabase() {
  const databaseUrl = localDatabaseUrl();
  const filled = await withPool(databaseUrl, fill).catch(async (error) => {
    if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
    await createDatabase(decodeURI(new URL(databaseUrl).pathname.slice(1)));
    return withPool(databaseUrl, fill);
  });
  return { databaseUrl, ...filled };
}
