import { promisify } from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import { csrfSync } from 'csrf-sync';
import session from 'express-session';

const IDLE_TIMEOUT_MS = 12 * 60 * 60 * 1000;

const PostgresStore = connectPgSimple(session);

/** Middleware that refuses a POST without the session's token. */
export const requireCsrfToken = csrfSync({
  getTokenFromRequest: request => request.body.csrfToken,
  size: 32,
}).csrfSynchronisedProtection;

/**
 * Calls one of the session's callback-style methods.
 * @param {import('express').Request} request
 * @param {'save' | 'regenerate' | 'destroy'} methodName
 */
export function callSession(request, methodName) {
  return promisify(request.session[methodName]).call(request.session);
}

/** Creates middleware that loads the session and sets `response.locals.staff`. */
export function createSessionMiddleware({
  pool,
  config,
  logger,
  sessionService,
}) {
  const loadSession = session({
    name: 'cassis.office',
    secret: config.sessionSecret,
    store: new PostgresStore({
      pool,
      tableName: 'staff_sessions',
      errorLog: (message, err) => logger.warn({ err }, message),
    }),
    cookie: {
      path: '/office',
      secure: true,
      httpOnly: true,
      sameSite: 'lax',
      maxAge: IDLE_TIMEOUT_MS,
    },
    rolling: true,
    resave: false,
    saveUninitialized: false,
  });
  const loadStaff = async (request, response, next) => {
    const { identity } = request.session;
    response.locals.staff =
      identity && (await sessionService.findStaff(identity));
    next();
  };
  return [loadSession, loadStaff];
}

/** Middleware that sends a signed-out user to sign in, and then back to the page. */
export function requireStaff(request, response, next) {
  if (response.locals.staff) {
    next();
    return;
  }
  const query = new URLSearchParams({ next: request.originalUrl });
  if (request.method === 'POST') {
    query.set('unsaved', 'true');
  }
  response.redirect(303, `/office/sign-in?${query}`);
}
