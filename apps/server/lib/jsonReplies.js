import { gzipSync } from 'node:zlib';

// Anything shorter fits in one packet as it is.
const WORTH_COMPRESSING = 1024;

// A page of molds repeats within a few rows, so a small window loses little. Compressing it in
// line takes a fraction of the CPU that a stream and its trip to the thread pool would.
const quickGzip = (json) => (
  gzipSync(json, { level: 1, memLevel: 5, windowBits: 12, chunkSize: 1024 })
);

/** Sends JSON text, through `gzip` if the client takes that. */
export function sendJson(res, json, gzip = quickGzip) {
  res.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (json.length < WORTH_COMPRESSING) return res.send(json);
  res.vary('Accept-Encoding');
  if (!res.req.acceptsEncodings('gzip')) return res.send(json);
  return res.set('Content-Encoding', 'gzip').send(gzip(json));
}
