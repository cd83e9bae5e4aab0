import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { concurrently } from 'concurrently';

import { OperatorError, runCommand } from '../apps/server/lib/errors.js';
import { httpSettings, portSetting, readSettings } from '../apps/server/lib/settings.js';
import { prepareDevDatabase } from './database.js';

const HOST = '127.0.0.1';

// `node --watch` outlives a server that can't listen, so the clash would go unnoticed.
async function requireFreePort(setting, port) {
  const probe = net.createServer().listen(port, HOST);
  await once(probe, 'listening').catch((cause) => {
    throw new OperatorError(`Port ${port} is not free (${cause.code}); set ${setting} to another.`, { cause });
  });
  await once(probe.close(), 'close');
}

async function untilAnswering(url) {
  while (!await fetch(url, { method: 'HEAD' }).catch(() => null)) {
    await sleep(100, null, { ref: false });
  }
}

function announce({ appUrl, apiUrl, databaseUrl, catalog, importedFrom }) {
  const { protocol, host, pathname } = new URL(databaseUrl);
  const counts = Object.entries(catalog).map(([kind, rows]) => `${rows.length.toLocaleString('en')} ${kind}`);
  console.log(`
  App       ${appUrl}
  API       ${apiUrl}
  Database  ${protocol}//${host}${pathname}
  Catalog   ${counts.join(', ')} (${importedFrom ? `from ${importedFrom}` : 'already loaded'})
`);
}

await runCommand(async () => {
  const devSettings = httpSettings.extend({ WEB_PORT: portSetting.default(5173) });
  const { PORT, WEB_PORT } = readSettings(devSettings);
  const database = await prepareDevDatabase();
  await requireFreePort('PORT', PORT);
  await requireFreePort('WEB_PORT', WEB_PORT);

  const env = { DATABASE_URL: database.databaseUrl, HOST, PORT, WEB_PORT };
  const { result } = concurrently([
    { name: 'api', command: 'node --watch --watch-preserve-output apps/server/server.js', env },
    { name: 'app', command: 'vite --config dev/vite.config.js dev/web', env },
  ], { cwd: fileURLToPath(new URL('..', import.meta.url)), killOthersOn: ['success', 'failure'] });

  const [apiUrl, appUrl] = [PORT, WEB_PORT].map((port) => `http://${HOST}:${port}`);
  Promise.all([`${apiUrl}/health`, appUrl].map(untilAnswering))
    .then(() => announce({ appUrl, apiUrl, ...database }));

  // concurrently has already printed which command failed.
  process.exitCode = await result.then(() => 0, () => 1);
});
