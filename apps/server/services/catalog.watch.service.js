import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { prepareSearch } from '@bagwright/discs';

import { readCatalog, selectVersion } from './catalog.read.service.js';

const CHECK_INTERVAL_MS = 500;

const gzip = promisify(zlib.gzip);

async function readSnapshotJson(pool) {
  const { version, catalog } = await readCatalog(pool);
  return Buffer.from(JSON.stringify({ version, ...catalog }));
}

/** Does once for a version all the work that its requests can share. */
async function loadEdition(pool, logger) {
  const json = await readSnapshotJson(pool);
  // Parsed from the very bytes that phones download, molds are also quicker to scan than pg's rows.
  const { version, ...catalog } = JSON.parse(json);
  prepareSearch(catalog);
  const etag = `W/"${createHash('sha256').update(json).digest('base64url')}"`;
  const snapshot = { json, gzipped: await gzip(json), etag };
  logger.info({ version, molds: catalog.molds.length, brands: catalog.brands.length }, 'catalog loaded');
  return { version, catalog, snapshot };
}

/** Holds the published catalog in memory, and keeps the last one while the database is away. */
export async function watchCatalog(pool, logger) {
  let edition = await loadEdition(pool, logger);
  let stale = false;
  let checking = false;

  const timer = setInterval(async () => {
    if (checking) return;
    checking = true;
    try {
      if (await selectVersion(pool) !== edition.version) edition = await loadEdition(pool, logger);
      if (stale) logger.info('catalog readable again');
      stale = false;
    } catch (error) {
      if (!stale) logger.warn({ cause: error.message || error.code }, 'catalog unreadable');
      stale = true;
    }
    checking = false;
  }, CHECK_INTERVAL_MS);

  return { current: () => edition, isStale: () => stale, stop: () => clearInterval(timer) };
}
