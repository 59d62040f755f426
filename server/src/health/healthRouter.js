import { Router } from 'express';
import { withDeadline } from '../database/deadline.js';
import { ApiError } from '../errors.js';

const HEALTH_TIMEOUT_MS = 3000;

// query_timeout discards a silent connection; the deadline also covers connecting.
function pingDatabase(pool) {
  return withDeadline(
    pool.query({ text: 'SELECT 1', query_timeout: HEALTH_TIMEOUT_MS }),
    HEALTH_TIMEOUT_MS,
  );
}

/** Creates the `/health` route, which responds 503 without a database. */
export function createHealthRouter(pool) {
  return Router().get('/', async (request, response) => {
    await pingDatabase(pool).catch(cause => {
      throw new ApiError('database_unavailable', { cause });
    });
    response.json({ status: 'ok' });
  });
}
