import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const appPath = (...parts) => path.resolve(import.meta.dirname, '../../apps/mobile', ...parts);

export const readAppFile = (...parts) => readFileSync(appPath(...parts), 'utf8');

export const appRequire = createRequire(appPath('package.json'));

export const reactNativeCli = (args, env) => promisify(execFile)(
  process.execPath,
  [appRequire.resolve('react-native/cli.js'), ...args],
  { cwd: appPath(), env: { ...process.env, ...env } },
);
