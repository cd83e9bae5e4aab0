import { fileURLToPath } from 'node:url';

import { runner } from 'node-pg-migrate';

/** Applies the migrations that the database lacks, all or none, and returns their names. */
export async function migrate(pool) {
  const dbClient = await pool.connect();
  try {
    const applied = await runner({
      dbClient,
      dir: fileURLToPath(new URL('../../../migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      log: () => {},
    });
    return applied.map(({ name }) => name);
  } finally {
    dbClient.release();
  }
}
