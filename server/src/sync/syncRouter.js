import { Router } from 'express';
import { getChanges, getReference, pushOperations } from './syncService.js';

/** Creates the `/sync` routes, which expect an authenticated `request.account`. */
export function createSyncRouter(pool) {
  const router = Router();

  router.get('/reference', async (request, response) => {
    response.json(await getReference(pool, request.account));
  });

  router.post('/ops', async ({ account, body }, response) => {
    response.json(await pushOperations(pool, account.user, body));
  });

  router.get('/changes', async ({ account, query }, response) => {
    response.json(await getChanges(pool, account, query.since));
  });

  return router;
}
