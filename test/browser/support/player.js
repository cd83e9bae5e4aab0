import { expect } from '@playwright/test';

import storedBags from './storedBags.js';

const API = /\/(catalog\/|search|events)/;

// Runs in the page, on the database that AsyncStorage keeps there.
const useStorage = ([method, ...args]) => new Promise((resolve) => {
  const opening = indexedDB.open('bagwright', 1);
  opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
  opening.onsuccess = () => {
    const transaction = opening.result.transaction('entries', 'readwrite');
    const request = transaction.objectStore('entries')[method](...args);
    transaction.oncomplete = () => resolve(request.result);
  };
});

/** What a player can see and do, by the names a screen reader would give. */
export default function createPlayer(page, site) {
  const control = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const visible = (locator) => locator.filter({ visible: true });

  const player = {
    control,
    button: (name) => control('button', name),
    field: (name) => control('textbox', name),
    text: (text) => visible(page.getByText(text, { exact: true })),
    items: (testId) => visible(page.getByTestId(testId)),
    results: () => player.items('mold-row'),
    entries: () => player.items('entry-row'),
    tap: (name) => player.button(name).tap(),
    choose: (name) => control('radio', name).tap(),
    openTab: (name) => control('tab', name).tap(),
    storage: (...call) => page.evaluate(useStorage, call),
    inventory: async () => JSON.parse(await player.storage('get', 'bags')).inventory,
    goOffline: () => page.route(API, (route) => route.abort('internetdisconnected')),
    goOnline: () => page.unroute(API),
    restart: () => page.goto(site.url),
    catalogSaved: () => expect.poll(() => player.storage('count', 'snapshot')).toBe(1),

    /** Starts the app with `bags` (see storedBags), or with raw `stored` values by key. */
    async launch(bags, stored = bags && { bags: storedBags(site.snapshot, bags) }) {
      if (stored) {
        await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
        await page.goto(`${site.url}blank`);
        for (const [key, value] of Object.entries(stored)) await player.storage('put', value, key);
      }
      await player.restart();
    },

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await player.field(name).fill(value);
    },

    search: (text) => player.fill({ 'Search molds or brands': text }),

    async openBag(name) {
      await player.openTab('Bags');
      await player.tap(new RegExp(`^${name}, \\d+ disc`));
    },

    async openMold(fullName) {
      await player.search(fullName);
      await page.getByRole('button', { name: `${fullName}, ` }).tap();
    },

    async addMold(fullName) {
      await player.search(fullName);
      await player.tap(`Add ${fullName}`);
    },

    /** Real touch input: a finger lands on `locator`, `across` of its width in, and moves. */
    async drag(locator, { dx = 0, dy = 0, across = 0.5, holdMs = 0 }) {
      await locator.tap({ trial: true });
      const box = await locator.boundingBox();
      const session = await page.context().newCDPSession(page);
      const touch = (type, part) => session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: type === 'touchEnd' ? [] : [
          { x: box.x + box.width * across + dx * part, y: box.y + box.height / 2 + dy * part },
        ],
      });
      await touch('touchStart', 0);
      await page.waitForTimeout(holdMs);
      for (let step = 1; step <= 16; step += 1) await touch('touchMove', step / 16);
      // A finger that lifts while moving starts a fling, and Chromium spends the next tap on it.
      await page.waitForTimeout(200);
      await touch('touchEnd');
      await session.detach();
    },

    swipe: (row) => player.drag(row, { dx: -200, across: 0.8 }),

    scrollTo: (row) => expect(async () => {
      await page.mouse.move(200, 500);
      await page.mouse.wheel(0, 600);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 }),

    async sortBy(...choices) {
      await player.tap(/^Sort/);
      for (const choice of choices) await player.choose(choice);
      await player.tap('Done');
    },

    /** Makes every write fail until the returned function is called. */
    async fillUpThePhone() {
      await page.evaluate(() => {
        const { put } = IDBObjectStore.prototype;
        window.makeRoom = () => { IDBObjectStore.prototype.put = put; };
        IDBObjectStore.prototype.put = () => { throw new DOMException('Full', 'QuotaExceededError'); };
      });
      return () => page.evaluate(() => window.makeRoom());
    },

    async slide(name, value) {
      const slider = control('slider', name);
      const [min, max, now] = await Promise.all(
        ['min', 'max', 'now'].map((end) => slider.getAttribute(`aria-value${end}`).then(Number)),
      );
      await slider.tap({ trial: true });
      const { width } = await slider.boundingBox();
      const thumb = 20;
      const xOf = (at) => thumb / 2 + ((at - min) / (max - min)) * (width - thumb);
      await player.drag(slider, { across: xOf(now) / width, dx: xOf(value) - xOf(now) });
    },

    /** The flight numbers shown on each of `rows`. */
    flightsOf: (rows) => rows.evaluateAll((elements) => elements.map((row) => {
      const [speed, glide, turn, fade] = /S\s([\d.]+)G\s([\d.]+)T\s(-?[\d.]+)F\s([\d.]+)/
        .exec(row.textContent.replace('−', '-')).slice(1).map(Number);
      return { speed, glide, turn, fade };
    })),
  };
  return player;
}
