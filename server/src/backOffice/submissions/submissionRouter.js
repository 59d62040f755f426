import { Router } from 'express';
import { z } from 'zod';
import { createFormHandler } from '../http/forms.js';
import { listQuerySchema, parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
import { parseBinCode, toSearchKey } from '../queries/searchText.js';
import {
  REJECTION_CATEGORIES,
  acceptSubmission,
  rejectSubmission,
} from './decisionService.js';
import { returnSubmissionBins } from './returnService.js';
import { getSubmissionDetails } from './submissionService.js';

const pathSchema = z.object({ id: z.coerce.number().pipe(z.int32()) });

function getSubmissionId(request) {
  return parseParameters(pathSchema, request.params).id;
}

function filterManifestLines(lines, searchText) {
  const code = parseBinCode(searchText);
  const tagPrefix = toSearchKey(searchText);
  return lines.filter(
    line =>
      line.code === code ||
      [line.tagA, line.tagB].some(tagId => tagId.startsWith(tagPrefix)),
  );
}

/** Creates the routes under `/office/intake/submissions`. */
export function createSubmissionRouter(pool) {
  async function showSubmission(request, response) {
    const query = parseParameters(listQuerySchema, request.query);
    const details = await getSubmissionDetails(pool, getSubmissionId(request));
    renderPage(response, 'submission/show', {
      ...details,
      query,
      matchingLines: filterManifestLines(details.lines, query.q),
      rejectionCategories: REJECTION_CATEGORIES,
    });
  }

  async function showPrintableManifest(request, response) {
    const details = await getSubmissionDetails(pool, getSubmissionId(request));
    renderPage(response, 'submission/print', details);
  }

  function createChangeHandler(changeSubmission) {
    return createFormHandler(pool, showSubmission, (context, request) =>
      changeSubmission(context, getSubmissionId(request), request.body),
    );
  }

  return Router()
    .get('/:id', showSubmission)
    .get('/:id/manifest', showPrintableManifest)
    .post('/:id/accept', createChangeHandler(acceptSubmission))
    .post('/:id/reject', createChangeHandler(rejectSubmission))
    .post('/:id/return', createChangeHandler(returnSubmissionBins));
}
