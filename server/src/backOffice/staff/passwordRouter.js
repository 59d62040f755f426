import { Router } from 'express';
import { createFormHandler } from '../http/forms.js';
import { renderPage } from '../http/views.js';
import { changeOwnPassword } from './staffService.js';

function showPasswordForm(request, response) {
  renderPage(response, 'staff/password');
}

/** Creates the routes on which staff change their own password. */
export function createPasswordRouter(pool, sessionService) {
  async function changePassword(context, request) {
    const { username } = context.actor;
    const outcome = await changeOwnPassword(context, request.body, password =>
      sessionService.verifyCredentials({ username, password }, request.ip),
    );
    // The change incremented the account's version. Only this session follows it.
    request.session.identity.credentialVersion += 1;
    return outcome;
  }

  return Router()
    .get('/', showPasswordForm)
    .post('/', createFormHandler(pool, showPasswordForm, changePassword));
}
