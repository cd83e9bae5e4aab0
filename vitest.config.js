import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages/discs/tests,apps/server/tests,test}/**/*.test.js'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
