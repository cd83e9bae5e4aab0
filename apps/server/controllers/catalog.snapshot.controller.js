import { sendJson } from '../lib/jsonReplies.js';

export const sendSnapshot = (published) => (req, res) => {
  const { json, gzipped, etag } = published.current().snapshot;
  res.set({ ETag: etag, 'Cache-Control': 'no-cache' });
  sendJson(res, json, () => gzipped);
};
