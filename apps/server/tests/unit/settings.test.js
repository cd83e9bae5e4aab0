import { expect, test } from 'vitest';

import { databaseSettings, httpSettings, readSettings } from '../../lib/settings.js';

test('an empty setting takes its default', () => {
  expect(readSettings(httpSettings, { PORT: ' ' })).toMatchObject({ PORT: 8080, TRUSTED_PROXIES: 0 });
});

test.each([
  [{ PORT: '80a' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must be a whole number from 0 to 10.'],
  [{ RATE_LIMIT_PER_MINUTE: '0' }, 'RATE_LIMIT_PER_MINUTE must be a whole number from 1'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of debug, info'],
])('%j is refused by name', (env, message) => {
  expect(() => readSettings(httpSettings, env)).toThrow(message);
});

test.each([{}, { DATABASE_URL: 'localhost:5432' }, { DATABASE_URL: 'mysql://localhost/discs' }])(
  '%j names no database',
  (env) => expect(() => readSettings(databaseSettings, env)).toThrow(/^DATABASE_URL must be set[^\n]+$/),
);
