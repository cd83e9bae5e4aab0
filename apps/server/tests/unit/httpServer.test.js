import { once } from 'node:events';
import http from 'node:http';
import { buffer } from 'node:stream/consumers';

import express from 'express';
import { expect, test } from 'vitest';

import { listen } from '../../lib/httpServer.js';

const LOOPBACK = { HOST: '127.0.0.1', PORT: 0 };

test('closing waits for a reply that a slow client has yet to read', async () => {
  const moreThanSocketsBuffer = Buffer.alloc(32_000_000);
  const server = await listen(express().get('/', (req, res) => res.end(moreThanSocketsBuffer)), LOOPBACK);
  const [reply] = await once(http.get(`http://127.0.0.1:${server.port}`), 'response');

  const closed = server.close();
  expect((await buffer(reply)).length).toBe(moreThanSocketsBuffer.length);
  await closed;
});

test('a port in use is named', async () => {
  const { port, close } = await listen(express(), LOOPBACK);
  await expect(listen(express(), { ...LOOPBACK, PORT: port })).rejects
    .toThrow(`Can't listen on 127.0.0.1:${port} (EADDRINUSE)`);
  await close();
});
