import { defineConfig } from '@playwright/test';

import { PHONE, launchOptions } from './test/browser/support/site.js';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.js',
  globalSetup: './test/browser/support/buildApp.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
