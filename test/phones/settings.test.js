import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import { appRequire, reactNativeCli } from './mobileApp.js';

describe('the build settings', () => {
  function configureBabel(envName, { API_URL, RETAILER_SEARCH_URL }) {
    vi.stubEnv('API_URL', API_URL);
    vi.stubEnv('RETAILER_SEARCH_URL', RETAILER_SEARCH_URL);
    return appRequire('./babel.config.js')({ env: (name) => name === envName });
  }

  afterEach(() => vi.unstubAllEnvs());

  test.each([
    undefined, '', 'http://api.example.com', 'api.example.com', 'https://', 'https://api.example.com ',
    'https://api.example.com:port', 'https://api.example.com?key=1',
  ])('a release refuses API_URL %j', (API_URL) => {
    expect(() => configureBabel('production', { API_URL })).toThrow('A release build needs API_URL');
  });

  test.each([
    ['production', 'https://example.com:8443/api'],
    ['development', 'http://localhost:9000'],
    ['development', undefined],
    ['test', undefined],
  ])('a %s build takes API_URL %j', (envName, API_URL) => {
    expect(() => configureBabel(envName, { API_URL })).not.toThrow();
  });

  test.each([
    'https://shop.example.com/search', 'shop.example.com/?s={q}',
  ])('any build refuses RETAILER_SEARCH_URL %j', (RETAILER_SEARCH_URL) => {
    expect(() => configureBabel('development', { RETAILER_SEARCH_URL })).toThrow('RETAILER_SEARCH_URL must');
  });
});

test('release bundles that share a Metro cache each get their own settings, or stop', { timeout: 180_000 }, async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'bagwright-bundle-'));
  onTestFinished(() => rm(folder, { recursive: true }));

  async function bundleWith(settings) {
    const output = path.join(folder, 'settings.bundle');
    await reactNativeCli([
      'bundle', '--platform', 'android', '--dev', 'false', '--max-workers', '1',
      '--entry-file', 'src/config/environment.js', '--bundle-output', output,
    ], { ...settings, TMPDIR: folder });
    return readFile(output, 'utf8');
  }

  const RETAILER_SEARCH_URL = 'https://shop.example.com/?s={q}';
  const first = await bundleWith({ API_URL: 'https://first.example.com', RETAILER_SEARCH_URL });
  expect(first).toContain('https://first.example.com');
  expect(first).toContain(RETAILER_SEARCH_URL);
  expect(first).not.toContain('localhost');

  const second = await bundleWith({ API_URL: 'https://second.example.com', RETAILER_SEARCH_URL });
  expect(second).toContain('https://second.example.com');
  expect(second).not.toContain('first.example.com');

  await expect(bundleWith({ API_URL: undefined, RETAILER_SEARCH_URL }))
    .rejects.toThrow('A release build needs API_URL');
});
