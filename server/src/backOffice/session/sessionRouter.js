import { Router } from 'express';
import { FormError } from '../http/errors.js';
import { addActionRoute, applyFormError } from '../http/forms.js';
import { renderPage } from '../http/views.js';
import { callSession, requireCsrfToken } from './sessionMiddleware.js';

const UNSAVED_FORM_ALERT =
  'You were signed out. Nothing was saved. Sign in to go back and try again.';

function getDestination({ query }) {
  return query.next?.startsWith('/office/') ? query.next : '/office/intake';
}

function showSignIn(request, response) {
  if (response.locals.staff && !response.locals.alert) {
    response.redirect(303, getDestination(request));
    return;
  }
  if (request.query.unsaved) {
    response.locals.alert ??= UNSAVED_FORM_ALERT;
  }
  renderPage(response, 'signIn');
}

function handleSignInError(error, request, response, next) {
  const refusal =
    error.code === 'EBADCSRFTOKEN'
      ? new FormError(403, 'This page had expired. Enter your password again.')
      : error;
  applyFormError(response, refusal, request.body);
  next();
}

// An expired session has no token to compare, and nothing left to protect.
function requireCsrfTokenIfSignedIn(request, response, next) {
  return response.locals.staff
    ? requireCsrfToken(request, response, next)
    : next();
}

async function signOut(request, response) {
  await callSession(request, 'destroy');
  response.redirect(303, '/office/sign-in');
}

/** Creates the sign-in and sign-out routes. */
export function createSessionRouter(sessionService) {
  async function signIn(request, response) {
    const identity = await sessionService.signIn(request.body, request.ip);
    await callSession(request, 'regenerate');
    request.session.identity = identity;
    await callSession(request, 'save');
    response.redirect(303, getDestination(request));
  }

  const router = Router()
    .get('/sign-in', requireCsrfToken, showSignIn)
    .post('/sign-in', requireCsrfToken, signIn, handleSignInError, showSignIn);
  addActionRoute(router, '/sign-out', [requireCsrfTokenIfSignedIn, signOut]);
  return router;
}
