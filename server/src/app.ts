import { fileURLToPath } from 'node:url';

import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import type { Dependencies } from './dependencies.ts';
import { MAX_REQUEST_BYTES } from './domain/limits.ts';
import { handleError, rejectUnknownRoute } from './http/errorHandler.ts';
import { routes } from './routes.ts';

const PUBLIC_DIRECTORY = fileURLToPath(new URL('../public', import.meta.url));

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.TRUST_PROXY);
  app.set('etag', false);

  app.use(pinoHttp({ logger }));
  // The set-password page loads only same-origin resources, and must also work over HTTP on a LAN.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(cors({ origin: config.CORS_ORIGIN ?? false }));
  app.use(express.json({ limit: MAX_REQUEST_BYTES }));

  for (const route of routes) {
    app[route.method](route.path, route.createHandler(dependencies));
  }
  // Webmail clients load the logo from their own origin.
  app.use('/logo.png', helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }));
  app.use(express.static(PUBLIC_DIRECTORY, { extensions: ['html'] }));

  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
