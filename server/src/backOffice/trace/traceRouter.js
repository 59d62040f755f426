import { Router } from 'express';
import { parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { getTrace, traceQuerySchema } from './traceService.js';

/** Creates the route of the Trace page. */
export function createTraceRouter(pool) {
  return Router().get('/', async (request, response) => {
    const query = parseParameters(traceQuerySchema, request.query);
    const trace = query.q ? await getTrace(pool, query) : {};
    const viewName = trace.subject ? 'trace/result' : 'trace/start';
    renderPage(response, viewName, { query, ...trace });
  });
}
