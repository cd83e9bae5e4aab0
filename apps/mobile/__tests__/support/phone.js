import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import createCatalogStandIn from '../../../../test/catalogStandIn';
import refreshCatalog from '../../src/store/catalog/refreshCatalog';
import createAppStore from '../../src/store/createAppStore';

export const FORMAT_1 = readFileSync(join(__dirname, '../fixtures/bags-format-1.json'), 'utf8');

export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** What outlives the app on a phone: its storage, and the service it talks to. */
export function createPhone(stored = {}) {
  const disk = { ...stored };
  const storage = {
    getItem: jest.fn(async (key) => disk[key] ?? null),
    setItem: jest.fn(async (key, value) => { disk[key] = value; }),
  };
  return { disk, storage, catalog: createCatalogStandIn() };
}

/** A launch without the screens. */
export async function launchStore(phone) {
  const store = createAppStore(phone);
  store.dispatch(refreshCatalog());
  await pass(50);
  return store;
}
