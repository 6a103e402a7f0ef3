import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import type { Route } from './http/defineRoute.js';
import { createErrorHandler, rejectUnknownRoute } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { routes as apiRoutes } from './routes.js';

const MAX_JSON_BODY_BYTES = 100_000;
// Level 3 takes half the CPU time of the default. A body under the threshold is at most 3 packets.
const COMPRESSION_OPTIONS = { level: 3, threshold: 4000 };

export function createApp(dependencies: Dependencies, routes: Route[] = apiRoutes): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  // No cache may store a JSON response, so hashing each one would gain nothing.
  app.disable('etag');
  app.use(createRequestLogger(dependencies.logger));
  app.use(helmet());
  app.use(disableCaching);
  app.use(compression(COMPRESSION_OPTIONS));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES }));

  for (const { method, path, handleRequest } of routes) {
    app[method](path, (request, response) => handleRequest(request, response, dependencies));
  }

  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}

// A phone's HTTP cache would keep a user's data after sign-out. A handler can override the header.
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
