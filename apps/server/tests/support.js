import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';

import { createCatalogDatabase } from '../../../test/support/database.js';

export const fromRoot = (file) => fileURLToPath(new URL(`../../../${file}`, import.meta.url));

export const SAMPLE_DIR = fromRoot('apps/server/tests/fixtures/catalog');
export const sampleText = (file) => readFileSync(path.join(SAMPLE_DIR, file), 'utf8');
export const MOLD_HEADER = 'brand,name,type,speed,glide,turn,fade';

export const eventually = (check) => vi.waitFor(check, { timeout: 15_000, interval: 25 });

/** A folder with these files, removed after the test. */
export function folderWith(files) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'bagwright-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [name, text] of Object.entries(files)) writeFileSync(path.join(folder, name), text);
  return folder;
}

/** A migrated database, dropped after the test. */
export async function databaseWith(catalogDir) {
  const database = await createCatalogDatabase(catalogDir);
  onTestFinished(database.drop);
  return database;
}

export function recordingLogger() {
  const lines = [];
  return { lines, logger: pino({ level: 'debug' }, { write: (line) => lines.push(line) }) };
}

export const runScript = ([script, ...args], env) => new Promise((resolve) => {
  const options = { env: { ...process.env, ...env } };
  execFile(process.execPath, [fromRoot(script), ...args], options, (error, stdout, stderr) => {
    resolve({ code: error?.code ?? 0, stdout, stderr });
  });
});
