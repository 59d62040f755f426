import { posix } from 'node:path';
import { z } from 'zod';
import { findAuditEntryByFormId } from '../audit/auditRepository.js';
import { callSession } from '../session/sessionMiddleware.js';
import { FormError } from './errors.js';
import { parseParameters, uuidSchema } from './validation.js';
import { renderPage } from './views.js';

const REPEATED_FORM_NOTICE =
  'That form has already been saved, so nothing more was changed.';

const formIdSchema = z.object({ formId: uuidSchema });

/**
 * @typedef {object} FormOutcome
 * @property {string} path The page to open next.
 * @property {string} notice Shown once on that page.
 * @property {{username: string, displayName: string, password: string}} [credentials]
 *   Shown in the response itself, so that the password is never stored.
 */

async function sendOutcome(request, response, { path, notice, credentials }) {
  if (credentials) {
    renderPage(response, 'credentials', {
      notice,
      credentials,
      listPath: request.baseUrl,
    });
    return;
  }
  request.session.notice = notice;
  // A browser follows a redirect before express-session's own save completes.
  await callSession(request, 'save');
  response.redirect(303, path);
}

/** Prepares a response to show a form again with its values. Rethrows other errors. */
export function applyFormError(response, error, submittedValues) {
  if (!(error instanceof FormError)) {
    throw error;
  }
  const { status, message, fieldErrors, values = submittedValues } = error;
  response.status(status);
  Object.assign(response.locals, { values, fieldErrors, alert: message });
}

/**
 * Creates the POST handler of a form that makes one audited change, however
 * many times it is sent.
 *
 * @param {import('pg').Pool} pool
 * @param {import('express').RequestHandler} showForm Shows a refused form again.
 * @param {(context: object, request: import('express').Request) => Promise<FormOutcome>} applyChange
 */
export function createFormHandler(pool, showForm, applyChange) {
  return async (request, response) => {
    const { formId } = parseParameters(formIdSchema, request.body);
    const context = { pool, formId, actor: response.locals.staff };
    let outcome;
    try {
      outcome = await applyChange(context, request);
    } catch (error) {
      // A repeat always fails: on a rule, or else on the audit entry's unique form_id.
      const auditEntry = await findAuditEntryByFormId(pool, formId);
      if (!auditEntry) {
        applyFormError(response, error, request.body);
        return showForm(request, response);
      }
      outcome = { path: auditEntry.path, notice: REPEATED_FORM_NOTICE };
    }
    return sendOutcome(request, response, outcome);
  };
}

/**
 * Adds the POST route of an action whose `path` is its page's plus one segment.
 * A GET, which follows a refused form or a sign-in, redirects to that page.
 */
export function addActionRoute(router, path, handler) {
  router.post(path, handler);
  router.get(path, (request, response) =>
    response.redirect(303, posix.dirname(request.baseUrl + request.path)),
  );
}
