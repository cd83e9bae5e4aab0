import express from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';

import { sendJson } from '../lib/jsonReplies.js';
import { handleErrors, notFound } from './errors.middleware.js';
import { logRequests } from './requestLog.middleware.js';

// A cache on the way would hide a publish, and would keep what players searched for.
function forbidCaching(req, res, next) {
  res.setHeader('Cache-Control', 'no-store');
  next();
}

/** An Express app that serves `routes` inside the middleware that every call shares. */
export function withMiddleware(routes, { settings, logger }) {
  const app = express();
  app.set('trust proxy', settings.TRUSTED_PROXIES || false);
  // Only the snapshot is worth revalidating, and it brings its own ETag.
  app.disable('etag');
  app.disable('x-powered-by');
  app.response.json = function compressedJson(value) {
    return sendJson(this, JSON.stringify(value));
  };

  if (logger.isLevelEnabled('debug')) app.use(logRequests(logger));
  app.use(helmet(), forbidCaching);
  app.use(rateLimit({
    windowMs: 60_000,
    limit: settings.RATE_LIMIT_PER_MINUTE,
    skip: (req) => req.path === '/health',
    message: { message: 'Too many requests. Try again in a minute.' },
    logger,
    // This check's warning quotes the client's address.
    validate: { ip: false },
  }));

  return app.use(routes, notFound, handleErrors(logger));
}
