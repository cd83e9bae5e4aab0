import { test as base, expect } from '@playwright/test';

import createPlayer from './player.js';
import { startSite } from './site.js';

// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
async function runSite({}, provide) {
  const site = await startSite();
  await provide(site);
  await site.stop();
}

export const test = base.extend({
  sharedSite: [runSite, { scope: 'worker' }],
  site: ({ sharedSite }, provide) => provide(sharedSite),

  // Every test also holds the console clean, apart from the requests that it makes fail.
  async player({ page, site }, provide) {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.stack));
    page.on('console', (message) => {
      if (!message.text().startsWith('Failed to load resource')) complaints.push(message.text());
    });
    await provide(createPlayer(page, site));
    expect(complaints).toEqual([]);
  },
});

/** For tests that change the catalog or read the server's log. */
export const testAlone = test.extend({ site: runSite });

export { expect };
