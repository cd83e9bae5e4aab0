export const sendSnapshot = (published) => (req, res) => {
  const { json, gzipped, etag } = published.current().snapshot;
  res.type('json').vary('Accept-Encoding').set({ ETag: etag, 'Cache-Control': 'no-cache' });
  if (req.acceptsEncodings('gzip')) res.set('Content-Encoding', 'gzip').send(gzipped);
  else res.send(json);
};
