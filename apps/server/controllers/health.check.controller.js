// Still 200 without the database: the server can answer every call, so it should stay in service.
export const sendHealth = (published) => (req, res) => {
  res.json({ status: published.isStale() ? 'stale' : 'ok', version: published.current().version });
};
