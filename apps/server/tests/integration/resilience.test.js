import { once } from 'node:events';
import http from 'node:http';

import request from 'supertest';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { administer } from '../../../../dev/database.js';
import { startCatalogServer } from '../../../../test/support/server.js';
import { SAMPLE_DIR, eventually } from '../support.js';

let server;
beforeEach(async () => {
  server = await startCatalogServer({ catalogDir: SAMPLE_DIR, env: { RATE_LIMIT_PER_MINUTE: '1000000' } });
});
afterEach(() => server.stop());

async function get(path) {
  const reply = await fetch(server.url + path);
  expect(reply.status).toBe(200);
  return reply.json();
}

/** The replies that four clients got by asking for `path` without pause while `work` ran. */
async function repliesDuring(path, work) {
  const replies = [];
  let done = false;
  async function keepAsking() {
    while (!done) replies.push(await get(path));
  }
  const working = work().finally(() => {
    done = true;
  });
  await Promise.all([working, ...Array.from({ length: 4 }, keepAsking)]);
  return replies;
}

test('search keeps answering while the database is cut off, then sees the next publish', async () => {
  const name = new URL(server.databaseUrl).pathname.slice(1);
  const replies = await repliesDuring('/search?q=heron', async () => {
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await administer(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    await eventually(async () => expect((await get('/health')).status).toBe('stale'));
    expect((await get('/catalog/snapshot')).molds).toHaveLength(6);

    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    await server.sql("UPDATE molds SET speed = 13 WHERE name = 'Heron'");
    await eventually(async () => expect((await get('/search?q=heron')).molds[0].speed).toBe(13));
  });

  expect(new Set(replies.map(({ total }) => total))).toEqual(new Set([1]));
  expect((await get('/health')).status).toBe('ok');
  expect(server.logs.filter((line) => line.includes('catalog unreadable'))).toHaveLength(1);
});

test('a connection cut in the middle of reading a new version is survived', async () => {
  const holdMolds = server.sql('BEGIN; LOCK molds; SELECT pg_sleep(25)').catch(() => {});
  const others = 'FROM pg_stat_activity WHERE datname = current_database()';
  const cutOnce = (state) => eventually(async () => {
    expect((await server.sql(`SELECT pg_terminate_backend(pid) ${others} AND ${state}`)).rowCount).toBe(1);
  });
  await eventually(async () => expect((await server.sql(`SELECT ${others} AND wait_event = 'PgSleep'`)).rowCount).toBe(1));
  await server.sql("INSERT INTO brands (name) VALUES ('Cedar')");

  await cutOnce("wait_event_type = 'Lock'");
  await cutOnce("wait_event = 'PgSleep'");
  await holdMolds;

  await eventually(async () => {
    const { brands } = await get('/catalog/snapshot');
    expect(brands.map(({ name }) => name)).toEqual(['Alder', 'Björk Discs', 'Cedar']);
  });
});

test('publishing during downloads never gives a mixed snapshot', async () => {
  const snapshots = await repliesDuring('/catalog/snapshot', async () => {
    const served = new Set();
    for (let round = 1; served.size < 5; round += 1) {
      await server.sql(`
        WITH brand AS (INSERT INTO brands (name) VALUES ($1) RETURNING id),
          plastic AS (INSERT INTO plastics (brand_id, name, family) SELECT id, $1, 'base' FROM brand)
        INSERT INTO molds (brand_id, name, type, speed, glide, turn, fade)
        SELECT id, $1, 'putter', 2, 3, 0, 1 FROM brand`, [`Round ${round}`]);
      served.add((await get('/catalog/version')).version);
    }
  });

  // Each publish after the import adds one row to each table, so a version fixes all three counts.
  const { rows: versions } = await server.sql(`
    SELECT (row_number() OVER (ORDER BY published_at)
      + floor(extract(epoch FROM published_at - '2026-01-01Z')))::integer AS version
    FROM publications ORDER BY published_at`);
  for (const { version, molds, brands, plastics } of snapshots) {
    const rounds = versions.findIndex((each) => each.version === version);
    expect([molds, brands, plastics].map(({ length }) => length - rounds)).toEqual([6, 2, 3]);
  }
  expect(new Set(snapshots.map(({ version }) => version)).size).toBeGreaterThan(2);
});

test('SIGTERM finishes an open request, refuses new ones and exits cleanly', async () => {
  await get('/health');
  const open = http.request(`${server.url}/events`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(open, 'continue');

  process.kill(server.pid, 'SIGTERM');
  await eventually(() => expect(request(server.url).get('/health')).rejects.toThrow('ECONNREFUSED'));

  open.end(JSON.stringify({ event: 'buy_tap', appVersion: '1.0.0', at: '2027-01-31T18:30:00Z' }));
  const [reply] = await once(open, 'response');
  expect(reply.statusCode).toBe(204);
  expect(await server.exited).toBe(0);
  expect(server.logs.at(-1)).toContain('buy_tap');
});
