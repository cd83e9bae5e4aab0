import pino from 'pino';

import { createApp } from './app.js';
import { openPool } from './lib/database.js';
import { runCommand } from './lib/errors.js';
import { listen } from './lib/httpServer.js';
import { databaseSettings, httpSettings, readSettings } from './lib/settings.js';

await runCommand(async () => {
  const { DATABASE_URL } = readSettings(databaseSettings);
  const settings = readSettings(httpSettings);
  const logger = pino({ level: settings.LOG_LEVEL, base: null });

  // The timeout frees the catalog check from a connection that died without a word.
  const pool = await openPool(DATABASE_URL, { application_name: 'bagwright-server', query_timeout: 5000 });
  const { app, stopWatching } = await createApp({ pool, settings, logger });
  const server = await listen(app, settings);

  const stopSignal = new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
  logger.info({ port: server.port }, 'listening');

  logger.info({ signal: await stopSignal }, 'stopping');
  stopWatching();
  await server.close();
  await pool.end();
});
