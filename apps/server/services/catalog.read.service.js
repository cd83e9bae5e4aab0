import { inTransaction } from '../lib/database.js';

const LOCK_NOT_AVAILABLE = '55P03';

export async function selectVersion(database) {
  const { rows } = await database.query('SELECT version FROM catalog_version');
  return rows[0].version;
}

export async function selectCatalog(client) {
  const molds = await client.query(`
    SELECT id, brand_id AS "brandId", name, type, speed, glide, turn, fade, plastics,
      to_char(released_on, 'YYYY-MM-DD') AS "releasedOn",
      to_char(updated_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS"Z"') AS "updatedAt"
    FROM molds ORDER BY brand_id, name_key(name)`);
  const brands = await client.query('SELECT id, name, active FROM brands ORDER BY name_key(name)');
  const plastics = await client.query(`
    SELECT id, brand_id AS "brandId", name, family FROM plastics ORDER BY brand_id, name_key(name)`);
  return { molds: molds.rows, brands: brands.rows, plastics: plastics.rows };
}

/** The version and its catalog, as of one moment. */
export async function readCatalog(pool) {
  try {
    return await inTransaction(pool, async (client) => {
      // TRUNCATE ignores isolation levels, hence the lock. Giving way before PostgreSQL's 1 s
      // deadlock check means that a maintainer's transaction is never the one cancelled.
      await client.query(`
        SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY;
        SET LOCAL lock_timeout = '250ms';
        LOCK brands, molds, plastics, publications IN ACCESS SHARE MODE`);
      return { version: await selectVersion(client), catalog: await selectCatalog(client) };
    });
  } catch (error) {
    if (error.code === LOCK_NOT_AVAILABLE) return readCatalog(pool);
    throw error;
  }
}
