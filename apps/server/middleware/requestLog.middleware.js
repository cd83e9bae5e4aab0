/** One line a request. It names the route, never the URL, which holds the search text. */
export const logRequests = (logger) => (req, res, next) => {
  const start = performance.now();
  res.on('finish', () => logger.debug({
    method: req.method,
    route: req.route?.path,
    status: res.statusCode,
    ms: Math.round(performance.now() - start),
  }, 'request'));
  next();
};
