import { Router } from 'express';
import { listQuerySchema, parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { listAuditEntries } from './auditRepository.js';

/** Creates the routes under `/office/audit`. */
export function createAuditRouter(pool) {
  return Router().get('/', async (request, response) => {
    const query = parseParameters(listQuerySchema, request.query);
    renderPage(response, 'audit', {
      page: await listAuditEntries(pool, query),
    });
  });
}
