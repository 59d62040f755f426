import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createRequestValidator } from './apiContract.js';
import { createAuthRouter } from './auth/authRouter.js';
import { createAuthService } from './auth/authService.js';
import { createBackOfficeRouter } from './backOffice/router.js';
import { createHealthRouter } from './health/healthRouter.js';
import { createRequestLogger } from './logger.js';
import { setApiHeaders } from './middleware/apiHeaders.js';
import { requireAccount } from './middleware/authentication.js';
import { handleApiError } from './middleware/errorHandler.js';
import { createSyncRouter } from './sync/syncRouter.js';

const API_COMPRESSION_OPTIONS = {
  // Holds a whole page of changes, which then needs one thread pool round trip.
  chunkSize: 96 * 1024,
  // On a rural link, the bytes saved take several times longer than the extra work.
  level: zlibConstants.Z_BEST_COMPRESSION,
  // Skips short chance matches in random IDs, which cost more than their literals.
  strategy: zlibConstants.Z_FILTERED,
};

/** Creates the Express application: the back office and the JSON API. */
export function createApp({ pool, config, logger }) {
  const authService = createAuthService({ pool, config });
  const app = express();
  app.disable('etag');
  app.disable('x-powered-by');
  app.set('trust proxy', config.trustedProxyCount);

  app.use(createRequestLogger(logger));
  app.use(helmet.strictTransportSecurity({ includeSubDomains: false }));

  // Mounted first: the request validator responds 404 to undocumented paths.
  app.use(
    '/office',
    compression(),
    createBackOfficeRouter({ pool, config, logger }),
  );

  app.use(setApiHeaders, compression(API_COMPRESSION_OPTIONS));
  app.use('/auth', express.json({ limit: '4kb' }));
  // Authentication precedes parsing, so an anonymous body is never inflated.
  app.use('/sync', requireAccount(authService), express.json({ limit: '2mb' }));
  app.use(createRequestValidator());

  app.use('/auth', createAuthRouter(authService));
  app.use('/sync', createSyncRouter(pool));
  app.use('/health', createHealthRouter(pool));
  app.use(handleApiError);
  return app;
}
