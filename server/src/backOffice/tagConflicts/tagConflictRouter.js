import { Router } from 'express';
import { createFormHandler } from '../http/forms.js';
import { listQuerySchema, parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { parseRefusalKey } from '../refusals/refusalService.js';
import {
  dismissTagConflict,
  getTagConflict,
  getTagConflictPage,
  moveConflictBin,
  retireConflictBin,
} from './tagConflictService.js';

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
    renderPage(response, 'tagConflicts/show', { conflict });
  }

  function createResolutionHandler(resolveConflict) {
    return createFormHandler(pool, showConflict, (context, { params, body }) =>
      resolveConflict(context, parseRefusalKey(params), body.binId),
    );
  }

  return Router()
    .get('/', showList)
    .get('/:farmId/:id', showConflict)
    .post('/:farmId/:id/move', createResolutionHandler(moveConflictBin))
    .post('/:farmId/:id/retire', createResolutionHandler(retireConflictBin))
    .post('/:farmId/:id/dismiss', createResolutionHandler(dismissTagConflict));
}
