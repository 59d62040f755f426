import { Router } from 'express';
import { addActionRoute, createFormHandler } from '../http/forms.js';
import { renderPage } from '../http/views.js';
import {
  dismissRefusal,
  getRefusal,
  parseRefusalKey,
} from './refusalService.js';

/** Creates the routes under `/office/intake/refusals`. */
export function createRefusalRouter(pool) {
  async function showRefusal(request, response) {
    const refusal = await getRefusal(pool, parseRefusalKey(request.params));
    renderPage(response, 'intake/refusal', { refusal });
  }

  const handleDismiss = createFormHandler(
    pool,
    showRefusal,
    (context, { params }) => dismissRefusal(context, parseRefusalKey(params)),
  );

  const router = Router().get('/:farmId/:id', showRefusal);
  addActionRoute(router, '/:farmId/:id/dismiss', handleDismiss);
  return router;
}
