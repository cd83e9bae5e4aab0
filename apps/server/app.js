import { withMiddleware } from './middleware/stack.middleware.js';
import { apiRoutes } from './routes/api.routes.js';
import { watchCatalog } from './services/catalog.watch.service.js';

/** Reads the catalog and builds the API on it. Call `stopWatching` before ending the pool. */
export async function createApp({ pool, settings, logger }) {
  const published = await watchCatalog(pool, logger);
  const app = withMiddleware(apiRoutes({ published, logger }), { settings, logger });
  return { app, stopWatching: published.stop };
}
