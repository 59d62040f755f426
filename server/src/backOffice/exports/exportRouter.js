import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { applyFormError } from '../http/forms.js';
import { parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { traceQuerySchema } from '../trace/traceService.js';
import { formatCsv } from './csvFormat.js';
import { createDispatchExport, createTraceExport } from './exportService.js';

/** Creates the routes of the CSV downloads. */
export function createExportRouter(pool, timeZone) {
  async function sendCsv(response, { fileName, binTripPages }) {
    try {
      await pipeline(
        formatCsv(binTripPages, timeZone),
        response.attachment(fileName),
      );
    } catch (error) {
      const isCancelledByClient = error.code === 'ERR_STREAM_PREMATURE_CLOSE';
      if (!isCancelledByClient) {
        throw error;
      }
    }
  }

  async function downloadTrace(request, response) {
    const query = parseParameters(traceQuerySchema, request.query);
    await sendCsv(response, await createTraceExport(pool, timeZone, query));
  }

  async function downloadDispatches(request, response) {
    try {
      await sendCsv(
        response,
        createDispatchExport(pool, timeZone, request.query),
      );
    } catch (error) {
      applyFormError(response, error, request.query);
      renderPage(response, 'trace/start', { query: { q: '' } });
    }
  }

  return Router()
    .get('/trips.csv', downloadTrace)
    .get('/dispatches.csv', downloadDispatches);
}
