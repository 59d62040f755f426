import { Router } from 'express';
import { addActionRoute, createFormHandler } from '../http/forms.js';
import { listQuerySchema, parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { parseRefusalKey } from '../refusals/refusalService.js';
import {
  BIN_LOCATION_FIELDS,
  dismissTagConflict,
  moveConflictBin,
  retireConflictBin,
} from './resolutionService.js';
import { getTagConflict, getTagConflictPage } from './tagConflictService.js';

/** Creates the routes under `/office/tag-conflicts`. */
export function createTagConflictRouter(pool) {
  async function showList(request, response) {
    const query = parseParameters(listQuerySchema, request.query);
    const page = await getTagConflictPage(pool, query);
    renderPage(response, 'tagConflicts/list', { page });
  }

  async function showConflict(request, response) {
    const conflict = await getTagConflict(
      pool,
      parseRefusalKey(request.params),
    );
    renderPage(response, 'tagConflicts/show', {
      conflict,
      binLocationFields: BIN_LOCATION_FIELDS,
    });
  }

  const router = Router().get('/', showList).get('/:farmId/:id', showConflict);

  function addResolutionRoute(action, resolveConflict) {
    const handler = createFormHandler(
      pool,
      showConflict,
      (context, { params, body }) =>
        resolveConflict(context, parseRefusalKey(params), body),
    );
    addActionRoute(router, `/:farmId/:id/${action}`, handler);
  }

  addResolutionRoute('move', moveConflictBin);
  addResolutionRoute('retire', retireConflictBin);
  addResolutionRoute('dismiss', dismissTagConflict);
  return router;
}
