import { Router, urlencoded } from 'express';
import { createAccountRouter } from './accounts/accountRouter.js';
import { createAuditRouter } from './audit/auditRouter.js';
import { createBinRouter } from './bins/binRouter.js';
import { createBinTypeRouter } from './binTypes/binTypeRouter.js';
import { createExportRouter } from './exports/exportRouter.js';
import { createFarmRouter } from './farms/farmRouter.js';
import { createAssetRouter } from './http/assets.js';
import { handleNotFound, handlePageError } from './http/errorHandler.js';
import { disableCaching, setSecurityHeaders } from './http/headers.js';
import { createNavigationLoader } from './http/navigation.js';
import { rejectMalformedInput } from './http/validation.js';
import { createViewMiddleware } from './http/views.js';
import { createIntakeRouter } from './intake/intakeRouter.js';
import { createRefusalRouter } from './refusals/refusalRouter.js';
import {
  createSessionMiddleware,
  requireCsrfToken,
  requireStaff,
} from './session/sessionMiddleware.js';
import { createSessionRouter } from './session/sessionRouter.js';
import { createSessionService } from './session/sessionService.js';
import { createPasswordRouter } from './staff/passwordRouter.js';
import { createStaffRouter } from './staff/staffRouter.js';
import { createSubmissionRouter } from './submissions/submissionRouter.js';
import { createTagConflictRouter } from './tagConflicts/tagConflictRouter.js';
import { createTraceRouter } from './trace/traceRouter.js';

// Express matches paths in any case, but the session cookie's path is case-sensitive.
function redirectToLowerCaseMount(request, response, next) {
  if (request.baseUrl === '/office') {
    next();
    return;
  }
  response.redirect(308, `/office${request.url}`);
}

/** Creates the router mounted at `/office`. */
export function createBackOfficeRouter({ pool, config, logger }) {
  const timeZone = config.processorTimeZone;
  const sessionService = createSessionService(pool);
  const router = Router();

  router.use(setSecurityHeaders, redirectToLowerCaseMount);
  router.use(createViewMiddleware(timeZone));
  router.use('/assets', createAssetRouter(), handleNotFound);
  router.use(disableCaching, urlencoded(), rejectMalformedInput);
  router.use(createSessionMiddleware({ pool, config, logger, sessionService }));
  router.use(createSessionRouter(sessionService));

  router.use(requireStaff, createNavigationLoader(pool), requireCsrfToken);
  router.get('/', (request, response) => response.redirect('/office/intake'));
  router.use('/intake', createIntakeRouter(pool, timeZone));
  router.use('/intake/submissions', createSubmissionRouter(pool));
  router.use('/intake/refusals', createRefusalRouter(pool));
  router.use('/trace', createTraceRouter(pool));
  router.use('/trace', createExportRouter(pool, timeZone));
  router.use('/bins', createBinRouter(pool));
  router.use('/tag-conflicts', createTagConflictRouter(pool));
  router.use('/farms', createFarmRouter(pool));
  router.use('/accounts', createAccountRouter(pool));
  router.use('/bin-types', createBinTypeRouter(pool));
  router.use('/staff', createStaffRouter(pool));
  router.use('/password', createPasswordRouter(pool, sessionService));
  router.use('/audit', createAuditRouter(pool));

  router.use(handleNotFound, handlePageError);
  return router;
}
