import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { httpSettings } from '../../apps/server/lib/settings.js';
import { STARTER_CATALOG_DIR } from '../../dev/database.js';
import { createCatalogDatabase } from './database.js';

const SERVER_ENTRY = fileURLToPath(new URL('../../apps/server/server.js', import.meta.url));

// An empty setting takes its default, whatever the developer's shell or .env says.
const DEFAULT_SETTINGS = Object.fromEntries(Object.keys(httpSettings.shape).map((name) => [name, '']));

/** Runs the real server on a free loopback port. `exited` resolves to its exit code. */
export async function spawnServer(env) {
  const child = spawn(process.execPath, [SERVER_ENTRY], {
    env: { ...process.env, ...DEFAULT_SETTINGS, HOST: '127.0.0.1', PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const kill = () => child.kill();
  process.once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code;
  });

  const logs = [];
  const port = await new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        logs.push(line);
        if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
      });
    }
    exited.then(() => reject(new Error(`The server didn't start:\n${logs.join('\n')}`)), reject);
  });

  function stop() {
    kill();
    return exited;
  }
  return { url: `http://127.0.0.1:${port}`, logs, pid: child.pid, exited, stop };
}

/** The real server on a database of its own, which `stop` drops. `env` gives it other settings. */
export async function startCatalogServer({ catalogDir = STARTER_CATALOG_DIR, env } = {}) {
  const { databaseUrl, sql, drop } = await createCatalogDatabase(catalogDir);
  try {
    const server = await spawnServer({ ...env, DATABASE_URL: databaseUrl });
    return { ...server, databaseUrl, sql, stop: () => server.stop().then(drop) };
  } catch (error) {
    await drop();
    throw error;
  }
}
