import { searchCatalog } from '@bagwright/discs';
import * as fc from 'fast-check';
import request from 'supertest';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startCatalogServer } from '../../../../test/support/server.js';
import { eventually } from '../support.js';

const EVENT = { event: 'search', appVersion: '1.0.0', at: '2027-01-31T18:30:00.000Z' };

let server;
let api;
let snapshot;
beforeAll(async () => {
  server = await startCatalogServer({ env: { LOG_LEVEL: 'debug', TRUSTED_PROXIES: '1' } });
  api = request(server.url);
  snapshot = (await api.get('/catalog/snapshot')).body;
});
afterAll(() => server.stop());

const search = (criteria) => api.get(`/search?${new URLSearchParams(criteria)}`);

describe('the catalog', () => {
  test("has the database's version in every call", async () => {
    const { rows: [{ version }] } = await server.sql('TABLE catalog_version');
    await api.get('/catalog/version').expect(200, { version });
    await api.get('/health').expect(200, { status: 'ok', version });
    expect(snapshot.version).toBe(version);
  });

  test.each([
    ['molds', 'id brandId name type speed glide turn fade plastics releasedOn updatedAt'],
    ['brands', 'id name active'],
    ['plastics', 'id brandId name family'],
  ])('snapshot holds all %s', async (table, fields) => {
    expect(snapshot[table]).toHaveLength((await server.sql(`TABLE ${table}`)).rowCount);
    expect(Object.keys(snapshot[table][0]).join(' ')).toBe(fields);
  });

  test('snapshot is not sent again to a client that has it', async () => {
    const { headers } = await api.get('/catalog/snapshot');
    await api.get('/catalog/snapshot').set('If-None-Match', headers.etag).expect(304);
    await api.get('/catalog/snapshot').set('If-None-Match', 'W/"older"').expect(200);
  });
});

test.each(['/catalog/snapshot', '/search'])('%s is gzipped only for clients that take it', async (path) => {
  const plain = await api.get(path).set('Accept-Encoding', 'identity');
  const gzipped = await api.get(path).set('Accept-Encoding', 'br, gzip');
  expect(plain.headers).not.toHaveProperty('content-encoding');
  expect(gzipped.headers).toMatchObject({ 'content-encoding': 'gzip', vary: 'Accept-Encoding' });
  expect(gzipped.body).toEqual(plain.body);
});

describe('GET /search', () => {
  test("gives the version, the total, the page and the page's brands", async () => {
    const { body } = await search({ q: 'innova destroyer' }).expect(200);
    expect(body).toEqual({
      version: snapshot.version,
      total: 1,
      molds: [expect.objectContaining({ name: 'Destroyer', speed: 12, turn: -1 })],
      brands: [{ id: body.molds[0].brandId, name: 'Innova', active: true }],
    });
  });

  test('pages through exactly the molds within inclusive ranges', async () => {
    const wanted = snapshot.molds.filter(({ speed, turn }) => speed >= 6.5 && turn <= 0);
    const found = [];
    for (let offset = 0; offset < wanted.length; offset += 50) {
      const { body } = await search({ speedMin: 6.5, turnMax: 0, offset });
      expect(body.total).toBe(wanted.length);
      found.push(...body.molds);
    }
    expect(wanted.length).toBeGreaterThan(50);
    expect(found.map(({ id }) => id).sort()).toEqual(wanted.map(({ id }) => id).sort());
  });

  test('takes a thousand brand ids', async () => {
    const unknown = Array.from({ length: 1000 }, (_, index) => `zzz${index}`);
    const { body } = await search({ brandIds: [...unknown, snapshot.brands[0].id] }).expect(200);
    expect(body.brands).toEqual([snapshot.brands[0]]);
  });

  test('gives the same molds, in the same order, as the offline search of the snapshot', async () => {
    const names = [snapshot.molds, snapshot.brands, snapshot.plastics]
      .map((records) => fc.constantFrom(...records.map(({ name }) => name)));
    const halves = (min, max) => fc.integer({ min: min * 2, max: max * 2 }).map((n) => n / 2);
    const parameters = {
      q: fc.oneof(
        ...names,
        names[0].map((name) => name.slice(0, 2)),
        names[0].map((name) => name.slice(0, 3) + name.slice(4)),
        fc.tuple(names[2], names[0]).map((words) => words.join(' ')),
        fc.constantFrom('', ' ', 'roc+', 'stål', '%', 'a&b=c', '#1'),
      ),
      brandIds: fc.subarray(snapshot.brands.map(({ id }) => id)),
      speedMin: halves(1, 7),
      speedMax: halves(7, 15),
      glideMin: halves(1, 4),
      glideMax: halves(4, 7),
      turnMin: halves(-5, 0),
      turnMax: halves(0, 2),
      fadeMin: halves(0, 1),
      fadeMax: halves(1, 6),
      type: fc.constantFrom('putter', 'midrange', 'fairway', 'distance'),
      stability: fc.constantFrom('understable', 'neutral', 'overstable'),
      mode: fc.constantFrom('name', 'brand', 'similar'),
      limit: fc.integer({ min: 1, max: 200 }),
      offset: fc.nat(20),
    };
    const someCriteria = fc.subarray(Object.keys(parameters), { maxLength: 4 }).chain((keys) => (
      fc.record(Object.fromEntries(['q', ...keys].map((key) => [key, parameters[key]])), { requiredKeys: keys })
    ));

    let withSeveralMolds = 0;
    await fc.assert(fc.asyncProperty(someCriteria, async (criteria) => {
      const { body } = await search(criteria);
      expect(body).toEqual({ version: snapshot.version, ...searchCatalog(snapshot, criteria) });
      if (body.molds.length > 1) withSeveralMolds += 1;
    }), { seed: 1, numRuns: 300 });
    expect(withSeveralMolds).toBeGreaterThan(75);
  });

  test.each([
    `q=${'x'.repeat(101)}`, 'q=a&q=b', 'q=%E0%A4%A', 'q=%00', 'brandIds=a&brandIds=b', "brandIds=a';--",
    'speedMin=fast', 'speedMin=', 'speedMin=1e1', 'speedMax=16', 'turnMin=NaN', 'fadeMax=Infinity',
    'glideMin=5&glideMax=4', 'speed[min]=1', 'type=driver', 'stability=stable', 'mode=', 'limit=0',
    'limit=201', 'limit=1.5', 'offset=-1', `offset=${'9'.repeat(400)}`, '__proto__=1',
  ])('refuses case %# with the name of the parameter', async (query) => {
    const { body } = await api.get(`/search?${query}`).expect(400);
    expect(Object.keys(body)).toEqual(['message']);
    expect(body.message.split(' ')[0]).toBe(query.split('=')[0]);
  });

  test('refuses an oversized URL', () => search({ q: 'x'.repeat(20_000) }).expect(431));

  test('answers any text in any parameter with 200 or 400', () => {
    const key = fc.constantFrom('q', 'q', 'brandIds', 'turnMin', 'type', 'limit');
    const value = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ maxLength: 100 }));
    const pairs = fc.array(fc.tuple(key, value), { minLength: 1, maxLength: 2 });
    return fc.assert(fc.asyncProperty(pairs, async (query) => {
      expect([200, 400]).toContain((await search(query)).status);
    }), { seed: 1, numRuns: 200 });
  });
});

describe('POST /events', () => {
  test.each(['search', 'add_to_bag', 'buy_tap', 'gap_view'])('logs %s as one line of its three fields', async (event) => {
    await api.post('/events').send({ ...EVENT, event }).expect(204);
    await eventually(() => expect(
      server.logs.map((line) => JSON.parse(line)).filter((line) => line.event === event),
    ).toEqual([{ ...EVENT, event, level: 30, time: expect.any(Number), msg: 'usage event' }]));
  });

  test.each([
    ['an identifier', { ...EVENT, deviceId: 'abc' }, {}, 400, /^deviceId is not accepted/],
    ['an unknown event', { ...EVENT, event: 'login' }, {}, 400, /^event must be one of/],
    ['free text as a version', { ...EVENT, appVersion: 'sam@example.com' }, {}, 400, /^appVersion must/],
    ['a missing time', { ...EVENT, at: undefined }, {}, 400, /^at must/],
    ['a list', [EVENT], {}, 400, /^The body must be a JSON object/],
    ['broken JSON', '{"event":', {}, 400, /^The body must be a valid JSON object/],
    ['another content type', 'event=search', { 'Content-Type': 'text/plain' }, 400, /^The body must be/],
    ['an oversized body', { ...EVENT, at: 'x'.repeat(50_000) }, {}, 413, /too large/],
    ['a huge body before it arrives', '{', { 'Content-Length': '500000000' }, 413, /too large/],
    ['a compressed body', EVENT, { 'Content-Encoding': 'gzip' }, 415, /^Unsupported/],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=utf-99' }, 415, /^Unsupported/],
  ])('refuses %s', async (_, body, headers, status, message) => {
    const reply = await api.post('/events').type('json').set(headers).send(body);
    expect(reply.status).toBe(status);
    expect(reply.body).toEqual({ message: expect.stringMatching(message) });
  });

  test('refuses an oversized body of undeclared length', async () => {
    const chunked = api.post('/events').type('json');
    chunked.write(' '.repeat(5000));
    await chunked.expect(413);
  });
});

test.each(['/', '/events', '/%E0%A4%A'])('GET %s is a 404 in JSON', (path) => (
  api.get(path).expect(404, { message: 'There is no such call.' })
));

test('the fullest log holds no client address or search text', async () => {
  const from = { 'X-Forwarded-For': '192.0.2.7' };
  for (const path of ['/search?q=secret', '/search?q=secret&limit=0', '/secret']) await api.get(path).set(from);
  await api.post('/events').set(from).type('json').send('{secret');
  await api.post('/events').set(from).send({ ...EVENT, appVersion: '9.9.9' });

  await eventually(() => expect(server.logs.join()).toContain('9.9.9'));
  expect(server.logs.join()).toContain('"route":"/search","status":200');
  expect(server.logs.join()).not.toMatch(/secret|192\.0\.2\.7|127\.0\.0\.1/);
});
