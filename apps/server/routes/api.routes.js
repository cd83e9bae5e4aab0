import express from 'express';

import { sendSnapshot } from '../controllers/catalog.snapshot.controller.js';
import { sendVersion } from '../controllers/catalog.version.controller.js';
import { recordEvent } from '../controllers/events.record.controller.js';
import { sendHealth } from '../controllers/health.check.controller.js';
import { searchMolds } from '../controllers/molds.search.controller.js';
import { searchQuerySchema, usageEventSchema } from '../lib/requestSchemas.js';
import { smallJsonBody } from '../middleware/jsonBody.middleware.js';
import { validate } from '../middleware/validate.middleware.js';

export function apiRoutes({ published, logger }) {
  const router = express.Router();

  router.get('/search', validate('query', searchQuerySchema), searchMolds(published));
  router.get('/catalog/version', sendVersion(published));
  router.get('/catalog/snapshot', sendSnapshot(published));
  router.post('/events', smallJsonBody, validate('body', usageEventSchema), recordEvent(logger));
  router.get('/health', sendHealth(published));

  return router;
}
