import { Router } from 'express';
import { ApiError } from '../errors.js';

/** Creates the `/health` route, which responds 503 without a database. */
export function createHealthRouter(pool) {
  return Router().get('/', async (request, response) => {
    await pool.query('SELECT 1').catch(cause => {
      throw new ApiError('database_unavailable', { cause });
    });
    response.json({ status: 'ok' });
  });
}
