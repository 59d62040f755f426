import { Router } from 'express';
import { z } from 'zod';
import { addActionRoute, createFormHandler } from '../http/forms.js';
import { parseParameters } from '../http/validation.js';
import { renderPage } from '../http/views.js';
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

/** Creates the routes under `/office/intake/submissions`. */
export function createSubmissionRouter(pool) {
  async function showSubmission(request, response) {
    const details = await getSubmissionDetails(pool, getSubmissionId(request));
    renderPage(response, 'submission/show', {
      ...details,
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

  const router = Router()
    .get('/:id', showSubmission)
    .get('/:id/manifest', showPrintableManifest);
  addActionRoute(router, '/:id/accept', createChangeHandler(acceptSubmission));
  addActionRoute(router, '/:id/reject', createChangeHandler(rejectSubmission));
  addActionRoute(
    router,
    '/:id/return',
    createChangeHandler(returnSubmissionBins),
  );
  return router;
}
