import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { administer, prepareDevDatabase } from '../../../../dev/database.js';
import { createEmptyDatabase } from '../../../../test/support/database.js';
import { MOLD_HEADER, SAMPLE_DIR, folderWith, runScript } from '../support.js';

const MIGRATE = 'apps/server/scripts/migrate.js';
const IMPORT = 'apps/server/scripts/import.js';
const SERVER = 'apps/server/server.js';

const failure = (message) => ({ code: 1, stdout: '', stderr: expect.stringMatching(message) });
const success = (output) => ({ code: 0, stdout: expect.stringMatching(output), stderr: '' });

test("the operator's commands set up a database, and can be repeated", async () => {
  const { databaseUrl, drop } = await createEmptyDatabase();
  onTestFinished(drop);
  const env = { DATABASE_URL: databaseUrl, INIT_CWD: path.dirname(SAMPLE_DIR) };
  const run = (...command) => runScript(command, env);

  expect(await run(SERVER)).toEqual(failure(/^[^\n]+run "npm run db:migrate" first\.\n$/));
  expect(await run(MIGRATE)).toEqual(success(/^Applied 001_catalog/));
  expect(await run(MIGRATE)).toEqual(success(/up to date/));
  expect(await run(IMPORT, 'catalog')).toEqual(success(/molds: 6 added, 0 updated, 0 unchanged.*Published version/s));
  expect(await run(IMPORT, 'catalog')).toEqual(success(/molds: 0 added, 0 updated, 6 unchanged.*Nothing changed/s));
  expect(await run(IMPORT, 'nowhere')).toEqual(failure(/^Can't read .*nowhere \(ENOENT\)[^\n]+\n$/));
  expect(await run(IMPORT)).toEqual(failure(/^Usage:/));
});

test('the server has no default database', async () => {
  expect(await runScript([SERVER], { DATABASE_URL: '' })).toEqual(failure(/^DATABASE_URL must be set[^\n]+\n$/));
});

test.each([[SERVER], [MIGRATE], [IMPORT, SAMPLE_DIR], ['dev/start.js']])(
  '%s says in one sentence, without the password, that PostgreSQL is out of reach',
  async (...command) => {
    const hangsUp = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
    onTestFinished(() => hangsUp.close());
    await once(hangsUp, 'listening');

    const result = await runScript(command, { DATABASE_URL: `postgres://sam:hunter2@127.0.0.1:${hangsUp.address().port}/discs` });
    expect(result).toEqual(failure(/^Can't reach PostgreSQL at [^\n]+set DATABASE_URL[^\n.]+\.\n$/));
    expect(result.stderr).not.toContain('hunter2');
  },
);

test('the development database is created and filled, and later imports only when asked', async () => {
  const { name, databaseUrl, drop } = await createEmptyDatabase();
  await drop();
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    await administer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
  });
  async function moldsAfterStart(catalogDir) {
    vi.stubEnv('DATABASE_URL', databaseUrl).stubEnv('CATALOG_DIR', catalogDir);
    return (await prepareDevDatabase()).catalog.molds;
  }

  expect(await moldsAfterStart(SAMPLE_DIR)).toHaveLength(6);
  expect(await moldsAfterStart('')).toHaveLength(6);
  expect(await moldsAfterStart(folderWith({ 'molds.csv': `${MOLD_HEADER}\nCedar,Lark,putter,2,3,0,1` }))).toHaveLength(7);
});
