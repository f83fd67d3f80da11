import { constants } from 'node:zlib';
import compression from 'compression';
import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { AppContext } from './context.js';
import { ApiError } from './http/api-error.js';
import { createErrorHandler } from './http/error-handler.js';
import { createRequestLogger } from './http/request-logger.js';
import { routes } from './routes.js';

const CORS_EXPOSED_HEADERS = [
  'Date',
  'ETag',
  'Retry-After',
  'Content-Disposition',
];
const CORS_MAX_AGE_SECONDS = 7200;
/** The fastest levels halve the time of the defaults, for a snapshot that is up to a fifth larger. */
const COMPRESSION_OPTIONS = {
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(context: AppContext): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.TRUSTED_PROXIES);
  app.set('etag', false);

  app.use(
    createRequestLogger(logger),
    helmet(),
    compression(COMPRESSION_OPTIONS),
  );
  if (config.CORS_ORIGINS.length > 0) {
    app.use(
      cors({
        origin: config.CORS_ORIGINS,
        exposedHeaders: CORS_EXPOSED_HEADERS,
        maxAge: CORS_MAX_AGE_SECONDS,
      }),
    );
  }

  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    app[route.method](expressPath, (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      return route.handleRequest(context, request, response);
    });
  }

  app.use(request => {
    throw new ApiError(
      'not_found',
      `no route matches ${request.method} ${request.path}`,
      { details: { resource: 'route' } },
    );
  });
  app.use(createErrorHandler(logger));
  return app;
}
