import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { guardAccess } from './http/access.js';
import { drainOnClose } from './http/draining.js';
import { replyWithError } from './http/errorReplies.js';
import { checkInput } from './http/input.js';
import { loggerOptions } from './http/logging.js';
import { describeApi } from './http/openApi.js';
import { limitActions, limitAllRequests } from './http/rateLimits.js';
import { shapeReplies } from './http/replies.js';
import { securityHeaders } from './http/securityHeaders.js';
import { webApp } from './http/webApp.js';
import accountRoutes from './routes/accounts.js';
import claimRoutes from './routes/claims.js';
import metaRoutes from './routes/meta.js';
import moderationRoutes from './routes/moderation.js';
import placeRoutes from './routes/places.js';
import reportRoutes from './routes/reports.js';
import restaurantRoutes from './routes/restaurants.js';
import searchRoutes from './routes/search.js';

const ROUTES = [
  metaRoutes,
  accountRoutes,
  placeRoutes,
  searchRoutes,
  restaurantRoutes,
  reportRoutes,
  claimRoutes,
  moderationRoutes,
];

const LARGEST_BODY_BYTES = 32 * 1024;
const SLOWEST_REQUEST_MS = 30_000;

/** The API under /api and the web app around it. `now()` is the only clock that they read. */
export function buildApp({ db, settings, gazetteer, startPlace, now = () => new Date() }) {
  const app = Fastify({
    logger: loggerOptions(settings),
    trustProxy: settings.trustProxy,
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: SLOWEST_REQUEST_MS,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  drainOnClose(app);

  app.register(helmet, securityHeaders(settings));
  app.register(compress, { globalDecompression: false });
  app.register(async (site) => {
    if (settings.rateLimits) await limitAllRequests(site);
    site.register(api, { prefix: '/api', settings, context: { db, now, gazetteer } });
    site.register(webApp, { webDir: settings.webDir, startPlace });
  });
  return app;
}

async function api(app, { settings, context }) {
  shapeReplies(app);
  guardAccess(app, context);
  checkInput(app);
  await describeApi(app);
  if (settings.rateLimits) limitActions(app, context);
  for (const routes of ROUTES) app.register(routes, context);
}
