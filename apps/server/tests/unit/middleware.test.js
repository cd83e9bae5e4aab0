import { Router } from 'express';
import request from 'supertest';
import { describe, expect, test } from 'vitest';

import { httpSettings, readSettings } from '../../lib/settings.js';
import { withMiddleware } from '../../middleware/stack.middleware.js';
import { recordingLogger } from '../support.js';

const routes = Router()
  .get(['/ok', '/health'], (req, res) => res.json({}))
  .get('/broken', (req) => {
    throw new TypeError(`Can't search for ${req.query.q} from ${req.ip}`);
  });

function build(env = {}) {
  const { lines, logger } = recordingLogger();
  const app = withMiddleware(routes, { settings: readSettings(httpSettings, env), logger });
  async function statusesFor(forwardedFor) {
    const statuses = [];
    for (const address of forwardedFor) {
      statuses.push((await request(app).get('/ok').set('X-Forwarded-For', address)).status);
    }
    return statuses;
  }
  return { app, lines, statusesFor };
}

describe('the rate limit', () => {
  test('by default allows 30 players a search every 300 ms', async () => {
    const { headers } = await request(build().app).get('/ok');
    expect(Number(headers['x-ratelimit-limit'])).toBe(30 * (60_000 / 300));
  });

  test('refuses with the time to wait, and spares /health', async () => {
    const { app } = build({ RATE_LIMIT_PER_MINUTE: '1' });
    await request(app).get('/ok').expect(200);
    const { body, headers } = await request(app).get('/ok').expect(429);
    expect(body).toEqual({ message: 'Too many requests. Try again in a minute.' });
    expect(Number(headers['retry-after'])).toBeGreaterThan(0);
    await request(app).get('/health').expect(200);
  });

  test('behind a proxy counts the address that the proxy saw', async () => {
    const { statusesFor } = build({ RATE_LIMIT_PER_MINUTE: '1', TRUSTED_PROXIES: '1' });
    expect(await statusesFor(['192.0.2.1', '192.0.2.2', '192.0.2.1', '192.0.2.9, 192.0.2.1']))
      .toEqual([200, 200, 429, 429]);
  });

  test('with no proxy ignores a claimed address', async () => {
    const { statusesFor } = build({ RATE_LIMIT_PER_MINUTE: '1' });
    expect(await statusesFor(['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
  });

  test.each(['0', '1'])('logs no forwarded address, even a malformed one (%s proxies)', async (proxies) => {
    const { statusesFor, lines } = build({ TRUSTED_PROXIES: proxies });
    expect(await statusesFor(['192.0.2.1:5000', '::ffff:192.0.2.1', '2001:db8::1%x'])).toEqual([200, 200, 200]);
    expect(lines.join()).not.toMatch(/192\.0\.2|db8/);
  });
});

test('a fault gives a bare 500, and a log line with its place but nothing of the request', async () => {
  const { app, lines } = build();
  await request(app).get('/broken').query({ q: 'secret\n    at secret' })
    .expect(500, { message: 'Internal Server Error.' });
  const { route, error } = JSON.parse(lines[0]);
  expect([route, error.type]).toEqual(['/broken', 'TypeError']);
  expect(error.frames[0]).toContain('middleware.test.js');
  expect(lines.join()).not.toMatch(/secret|127\.0\.0\.1/);
});

test('replies carry security headers and may not be cached', async () => {
  const { headers } = await request(build().app).get('/ok');
  expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'cache-control': 'no-store' });
  expect(headers).not.toHaveProperty('x-powered-by');
});
