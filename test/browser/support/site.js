import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { preview } from 'vite';

import { proxyTo } from '../../../dev/vite.config.js';
import { startCatalogServer } from '../../support/server.js';

const inDev = (path) => fileURLToPath(new URL(`../../../dev/${path}`, import.meta.url));

export const WEB_APP = { configFile: inDev('vite.config.js'), root: inDev('web'), logLevel: 'warn' };
export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export function launchOptions() {
  const executablePath = process.env.CHROMIUM_PATH || process.env.PATH.split(delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser', 'google-chrome'].map((name) => join(folder, name)))
    .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return { executablePath };
}

/** The production build in front of a real server with a database of its own. */
export async function startSite(options) {
  const server = await startCatalogServer(options);
  const web = await preview({ ...WEB_APP, preview: { port: 0, proxy: proxyTo(server.url) } });
  return {
    server,
    url: web.resolvedUrls.local[0],
    snapshot: await (await fetch(`${server.url}/catalog/snapshot`)).json(),
    stop: () => web.close().then(server.stop),
  };
}
