import os from 'node:os';

import { Pool } from 'pg';

import { OperatorError } from './errors.js';

const UNDEFINED_TABLE = '42P01';

/** Names the account's user, as psql would. pg looks only at $USER, which containers omit. */
export function withDefaultUser(databaseUrl) {
  const url = new URL(databaseUrl);
  if (!url.username && !url.searchParams.has('user')) {
    url.searchParams.set('user', process.env.PGUSER || os.userInfo().username);
  }
  return url.href;
}

/** A pool that has connected once, or an error that says why it couldn't. */
export async function openPool(databaseUrl, options) {
  const pool = new Pool({
    connectionString: withDefaultUser(databaseUrl),
    connectionTimeoutMillis: 5000,
    ...options,
  });
  // Unheard, these events end the process. A query on a lost connection fails by itself.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  try {
    await pool.query('SELECT 1');
    return pool;
  } catch (cause) {
    await pool.end();
    const { host, pathname } = new URL(databaseUrl);
    throw new OperatorError(
      `Can't reach PostgreSQL at ${host}${pathname} (${cause.message || cause.code}); start it, or set DATABASE_URL to its address.`,
      { cause },
    );
  }
}

export async function withPool(databaseUrl, work) {
  const pool = await openPool(databaseUrl);
  try {
    return await work(pool);
  } finally {
    await pool.end();
  }
}

export async function inTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also when it can no longer take a ROLLBACK.
    client.release(true);
    if (error.code !== UNDEFINED_TABLE) throw error;
    throw new OperatorError('The database lacks the catalog\'s tables; run "npm run db:migrate" first.', { cause: error });
  }
}
