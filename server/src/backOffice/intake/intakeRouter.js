import { Router } from 'express';
import { z } from 'zod';
import { listQuerySchema, parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { getIntake, searchIntake } from './intakeService.js';

const querySchema = listQuerySchema.extend({
  tab: z
    .enum(['all', 'submitted', 'accepted', 'rejected', 'bins-out', 'refused'])
    .default('all'),
});

/** Creates the route of the Intake page. */
export function createIntakeRouter(pool, timeZone) {
  return Router().get('/', async (request, response) => {
    const query = parseParameters(querySchema, request.query);
    if (query.q) {
      const results = await searchIntake(pool, query);
      renderPage(response, 'intake/search', { query, ...results });
    } else {
      const intake = await getIntake(pool, timeZone, query);
      renderPage(response, 'intake/queue', { query, ...intake });
    }
  });
}
